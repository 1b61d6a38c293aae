import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildOrder, buildPosition } from "../../../../test/helpers/factories";
import { startVisit } from "../../../../test/helpers/fieldActions";
import { renderApp } from "../../../../test/helpers/renderApp";
import { pressButton } from "../../../../test/helpers/userActions";

const VISIT_ROUTE = { route: "Visit", params: { customerId: "customer-1" } };

const getCheckInBody = account =>
    account.uploadQueue.getEntries().find(({ kind }) => kind === "checkIn")?.body;

test("a position at the pin checks in without a further tap", async () => {
    const { account, platform } = await renderApp({
        ...VISIT_ROUTE,
        prepare: ({ duty }) => duty.startDay(),
    });

    await act(async () => platform.location.emitPosition(buildPosition()));

    expect(await screen.findByText("At the shop")).toBeOnTheScreen();
    expect(getCheckInBody(account)).toMatchObject({ checkInLat: 12.97, offSiteReason: null });
});

test("a check-in without a position takes a reason and has no coordinates", async () => {
    const { account } = await renderApp({
        ...VISIT_ROUTE,
        prepare: ({ duty, positionSource }) => {
            jest.spyOn(positionSource, "findPosition").mockResolvedValue(null);
            return duty.startDay();
        },
    });

    await pressButton("Give a reason");
    fireEvent.press(screen.getByRole("radio", { name: "No GPS indoors" }));
    fireEvent.press(screen.getByRole("button", { name: "Check in" }));

    expect(await screen.findByText("No position")).toBeOnTheScreen();
    expect(getCheckInBody(account)).toMatchObject({
        checkInLat: null,
        checkInLng: null,
        offSiteReason: "No GPS indoors",
    });
});

test("the screen does not check in again after duty has ended around it", async () => {
    const { account } = await renderApp({ ...VISIT_ROUTE, prepare: startVisit });

    await act(() => account.duty.endDay());

    expect(await screen.findByText("This visit has ended")).toBeOnTheScreen();
});

test("the usual order leaves out a cancelled order", async () => {
    const lines = [{ itemId: "item-1", qty: 12 }];
    const orders = [buildOrder({ id: "cancelled", status: "CANCELLED", lines })];
    const histories = [
        { bucket: 0, customers: [{ customerId: "customer-1", orders, visits: [] }] },
    ];

    await renderApp({ ...VISIT_ROUTE, sync: { histories }, prepare: startVisit });

    expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Add (usual|these) items/ })).toBeNull();
});
