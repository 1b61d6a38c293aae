import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { pressAndroidBack } from "../../../../test/helpers/deviceEvents";
import { renderApp } from "../../../../test/helpers/renderApp";
import { replyWithError } from "../../../../test/helpers/stubApi";
import { MINUTE_MS } from "../../../Config/constants";

const buildLiveView = ({ serverTime = Date.now(), ageMs = 0, lat = 12.97 } = {}) => {
    const shared = { userId: "user-2", lastSeenAt: new Date(serverTime - ageMs).toISOString() };
    return {
        serverTime: new Date(serverTime).toISOString(),
        members: [{ ...shared, lat, lng: 77.59, isStale: false, isLocationOff: false }],
        roster: [
            {
                ...shared,
                name: "Arjun Shetty",
                status: "ON_DUTY",
                startAt: shared.lastSeenAt,
                battery: 64,
                visitCount: 0,
                plannedStopCount: 0,
                visitedStopCount: 0,
                orderCount: 0,
                orderValue: "0.00",
            },
        ],
    };
};

const renderTeamMap = reply =>
    renderApp({
        route: "TeamMap",
        user: { role: "HEAD" },
        routes: { "GET /team/live": reply },
        platform: { MapView: null },
    });

const getOpenSocket = (platform, index) =>
    waitFor(
        () => {
            expect(platform.liveSocket.sockets[index]).toBeDefined();
            return platform.liveSocket.sockets[index];
        },
        { timeout: 10_000 },
    );

afterEach(() => jest.restoreAllMocks());

test("a position turns stale while the head is offline", async () => {
    const { platform } = await renderTeamMap(buildLiveView());
    await screen.findByText("Seen just now");

    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 11 * MINUTE_MS);
    act(() => platform.connectivity.setConnected(false));

    expect(await screen.findByText(/^Last seen/)).toBeOnTheScreen();
});

test("ages follow the server's clock when the phone's clock is wrong", async () => {
    await renderTeamMap(
        buildLiveView({ serverTime: Date.now() - 90 * MINUTE_MS, ageMs: 2 * MINUTE_MS }),
    );

    expect(await screen.findByText("Seen 2 min ago")).toBeOnTheScreen();
});

test("a closed socket reconnects with a renewed token", async () => {
    const { platform, stubApi } = await renderTeamMap(buildLiveView());
    await screen.findByText("12.97000, 77.59000");
    const replies = [replyWithError(401, "invalid_token")];
    stubApi.routes["GET /team/live"] = () => replies.shift() ?? buildLiveView();
    stubApi.routes["POST /auth/refresh"] = { accessToken: "renewed", refreshToken: "refresh" };

    const firstSocket = await getOpenSocket(platform, 0);
    act(() => firstSocket.onClose());

    expect((await getOpenSocket(platform, 1)).accessToken).toBe("renewed");
});

test("an older view does not replace a newer one", async () => {
    const { platform } = await renderTeamMap(buildLiveView());
    await screen.findByText("12.97000, 77.59000");
    const socket = await getOpenSocket(platform, 0);

    act(() => {
        socket.onMessage(
            JSON.stringify(buildLiveView({ serverTime: Date.now() + 2000, lat: 12.99 })),
        );
        socket.onMessage(
            JSON.stringify(buildLiveView({ serverTime: Date.now() + 1000, lat: 12.98 })),
        );
    });

    expect(await screen.findByText("12.99000, 77.59000")).toBeOnTheScreen();
});

if (Platform.OS === "android") {
    test("the back button returns from a member to the roster", async () => {
        await renderTeamMap(buildLiveView());
        fireEvent.press(await screen.findByText("Arjun Shetty"));
        await screen.findByText("Full day");

        pressAndroidBack();

        expect(screen.queryByText("Full day")).toBeNull();
        expect(screen.getByText("Team map")).toBeOnTheScreen();
    });
}
