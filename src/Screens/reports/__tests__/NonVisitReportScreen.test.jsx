import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildVisit } from "../../../../test/helpers/factories";
import { renderApp } from "../../../../test/helpers/renderApp";
import { pressButton, selectDate } from "../../../../test/helpers/userActions";
import { addDays, getToday } from "../../../Domain/dates";

const getReason = name => screen.getByRole("radio", { name });

const changeDate = async date => {
    await pressButton(/^Date/);
    await selectDate(date);
};

const renderWithLeaveToday = async () => {
    const leaveRequests = [{ id: "leave-1", status: "APPROVED", from: getToday(), to: getToday() }];
    await renderApp({ route: "NonVisitReport", sync: { leaveRequests } });
    await waitFor(() => expect(getReason("Leave")).toBeChecked());
};

test("the Leave reason is pre-filled only on a date with approved leave", async () => {
    await renderWithLeaveToday();

    await changeDate(addDays(getToday(), -1));

    await waitFor(() => expect(getReason("Leave")).not.toBeChecked());
});

test("a chosen reason survives a change of date", async () => {
    await renderWithLeaveToday();
    fireEvent.press(getReason("Training"));

    await changeDate(addDays(getToday(), -1));

    await waitFor(() => expect(screen.queryByText(/approved leave/)).toBeNull());
    expect(getReason("Training")).toBeChecked();
});

test("a date with visits is refused on the phone", async () => {
    await renderApp({ route: "NonVisitReport", sync: { visits: [buildVisit()] } });

    expect(await screen.findByText(/You made visits on that date/)).toBeOnTheScreen();
});
