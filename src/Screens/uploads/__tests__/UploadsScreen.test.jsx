import { screen } from "@testing-library/react-native";
import { buildItem } from "../../../../test/helpers/factories";
import { placeOrder, startVisit } from "../../../../test/helpers/fieldActions";
import { renderApp } from "../../../../test/helpers/renderApp";
import { replyWithError } from "../../../../test/helpers/stubApi";
import { pressButton } from "../../../../test/helpers/userActions";

const queueOrder = async account => {
    await startVisit(account);
    await placeOrder(account, buildItem({ price: "100.00" }), 3);
};

const renderRefusedCheckIn = () =>
    renderApp({
        route: "Uploads",
        routes: {
            "POST /duty-sessions": ({ body }) => body,
            "POST /visits": replyWithError(409, "visit_already_open"),
        },
        prepare: queueOrder,
    });

test("a waiting entry cannot be discarded", async () => {
    await renderApp({ route: "Uploads", prepare: queueOrder });

    expect(await screen.findByText("Order · ₹300.00")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Discard" })).toBeNull();
});

test("a refused entry shows its cause in the user's words", async () => {
    await renderRefusedCheckIn();

    expect(await screen.findByText(/Another visit is still open/)).toBeOnTheScreen();
});

test("the confirmation to discard names the entry's dependants", async () => {
    await renderRefusedCheckIn();

    await pressButton("Discard");

    expect(await screen.findByText(/deleted too:\s+• Order · ₹300/)).toBeOnTheScreen();
});

test("refused leave names the date that overlaps", async () => {
    const body = { id: "leave-2", from: "2027-03-01", to: "2027-03-03" };
    await renderApp({
        route: "Uploads",
        sync: {
            leaveRequests: [
                { id: "leave-1", from: "2027-03-02", to: "2027-03-02", status: "APPROVED" },
            ],
        },
        routes: { "POST /leave": replyWithError(409, "leave_overlap") },
        prepare: ({ uploadQueue }) =>
            uploadQueue.enqueue({ kind: "leave", recordId: body.id, body, record: body }),
    });

    expect(await screen.findByText(/You already have leave on Tue 2 Mar/)).toBeOnTheScreen();
});
