import { act, screen, waitFor } from "@testing-library/react-native";
import { startVisit } from "../../../../test/helpers/fieldActions";
import { renderApp } from "../../../../test/helpers/renderApp";
import { pressButton } from "../../../../test/helpers/userActions";
import { addDays, getToday } from "../../../Domain/dates";

test("offline, the user's own day shows the work that is still queued", async () => {
    await renderApp({ route: "Attendance", prepare: startVisit });

    expect(await screen.findByText("Balaji Stores")).toBeOnTheScreen();
    expect(screen.getByText("Queued")).toBeOnTheScreen();
});

test("offline, a date outside the cache is an error and not an empty day", async () => {
    await renderApp({ route: "Attendance", params: { date: addDays(getToday(), -8) } });

    expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
});

test("offline, a member's day never shows the head's own records", async () => {
    await renderApp({
        route: "Attendance",
        params: { userId: "user-2" },
        user: { role: "HEAD" },
        prepare: startVisit,
    });

    expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
});

describe("after a failed load", () => {
    let account;
    const replyNever = jest.fn(() => new Promise(() => {}));

    beforeEach(async () => {
        const params = { date: addDays(getToday(), -8) };
        const context = await renderApp({ route: "Attendance", params });
        account = context.account;
        await screen.findByText("Couldn't load this");
        context.stubApi.routes["GET /attendance"] = replyNever.mockClear();
    });

    test("the error stays on screen while a returning connection refetches the day", async () => {
        await act(() => account.api.fetchHealth());
        await waitFor(() => expect(replyNever).toHaveBeenCalled());

        expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
    });

    test("Retry replaces the error with the skeleton", async () => {
        await pressButton("Retry");

        expect(await screen.findByLabelText("Loading")).toBeOnTheScreen();
    });
});
