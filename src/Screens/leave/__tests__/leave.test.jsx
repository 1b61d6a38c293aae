import { act, screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../../../../test/helpers/renderApp";
import { replyWithError } from "../../../../test/helpers/stubApi";
import { pressButton, selectDate } from "../../../../test/helpers/userActions";

const PENDING_REQUEST = {
    id: "leave-1",
    userName: "Kavya Rao",
    approverName: "Ravi Menon",
    from: "2099-03-02",
    to: "2099-03-03",
    type: "CASUAL",
    reason: "Wedding",
    status: "PENDING",
    comment: null,
    decidedAt: null,
    createdAt: "2027-01-10T05:00:00Z",
};
const APPROVED_REQUEST = {
    ...PENDING_REQUEST,
    status: "APPROVED",
    comment: "Enjoy",
    decidedAt: "2027-01-11T05:00:00Z",
};

const cancelRequest = async () => {
    await pressButton(/^Cancel request/);
    await pressButton("Yes, cancel it");
};

test("the form names the first date that overlaps", async () => {
    await renderApp({ route: "LeaveForm", sync: { leaveRequests: [PENDING_REQUEST] } });

    await pressButton(/^First day/);
    await selectDate("2099-03-03");

    expect(await screen.findByText(/You already have leave on Tue 3 Mar 2099/)).toBeOnTheScreen();
});

test("a cancellation is queued while the server is unreachable", async () => {
    await renderApp({ route: "LeaveList", sync: { leaveRequests: [PENDING_REQUEST] } });

    await cancelRequest();

    expect(
        await screen.findByText("Your cancellation uploads when you have a signal"),
    ).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Cancel request/ })).toBeNull();
});

test("a refused cancellation leaves the approval visible", async () => {
    const { account, stubApi } = await renderApp({
        route: "LeaveList",
        sync: { leaveRequests: [PENDING_REQUEST] },
        routes: { "POST /leave/leave-1/cancel": replyWithError(409, "leave_not_pending") },
    });
    stubApi.routes["GET /sync"] = { since: "version-2", leaveRequests: [APPROVED_REQUEST] };

    await cancelRequest();
    await screen.findByText("Your cancellation wasn't accepted.");
    await act(() => account.sync.synchronize());

    expect(screen.getByText("Approved")).toBeOnTheScreen();
});

test("a decision raises one notification at the next sync", async () => {
    const { account, platform, stubApi } = await renderApp({
        route: "LeaveList",
        sync: { leaveRequests: [PENDING_REQUEST] },
    });
    stubApi.routes["GET /sync"] = { since: "version-2", leaveRequests: [APPROVED_REQUEST] };

    await act(() => account.sync.synchronize());
    await act(() => account.sync.synchronize());

    expect(platform.notifications.shown).toEqual([
        { id: "leave-1", title: "Leave approved", body: "2–3 Mar: Enjoy" },
    ]);
});

test("approving a request that was just cancelled says so and drops it", async () => {
    const { stubApi } = await renderApp({
        route: "Approvals",
        user: { role: "HEAD" },
        routes: {
            "GET /leave/approvals": { items: [PENDING_REQUEST], nextCursor: null },
            "POST /leave/leave-1/decision": replyWithError(409, "leave_not_pending"),
        },
    });
    await screen.findByText("Wedding");
    stubApi.routes["GET /leave/approvals"] = { items: [], nextCursor: null };
    await waitFor(() => expect(screen.getByRole("button", { name: /^Approve/ })).toBeEnabled());

    await pressButton(/^Approve/);

    expect(
        await screen.findByText("This leave request has already been decided or cancelled."),
    ).toBeOnTheScreen();
    expect(await screen.findByText("Nothing to approve")).toBeOnTheScreen();
});
