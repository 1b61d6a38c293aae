import { fireEvent, screen } from "@testing-library/react-native";
import { buildItem } from "../../../../test/helpers/factories";
import { placeOrder, startVisit } from "../../../../test/helpers/fieldActions";
import { renderApp } from "../../../../test/helpers/renderApp";
import { replyWithError } from "../../../../test/helpers/stubApi";
import { pressButton } from "../../../../test/helpers/userActions";
import { getToday, toMonth } from "../../../Domain/dates";
import { getDraftKey } from "../../../Services/records/fieldRecords";

test("a failed first sync shows Retry instead of zeros", async () => {
    await renderApp({ routes: { "GET /sync": replyWithError(500, "internal_error") } });

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
    expect(screen.queryByText("Order value")).toBeNull();
});

test("a month without a target says so", async () => {
    await renderApp();

    expect(await screen.findByText("No target set")).toBeOnTheScreen();
});

test("queued value shows beside the achievement and is not part of it", async () => {
    const month = toMonth(getToday());
    await renderApp({
        sync: {
            targets: [{ id: "target-1", month, valueTarget: "10000.00", visitTarget: 0 }],
            summaries: [{ month, orderValue: "2500.00", visitCount: 0 }],
        },
        prepare: async account => {
            await startVisit(account);
            await placeOrder(account, buildItem({ price: "100.00" }), 10);
        },
    });

    expect(await screen.findByText("+ ₹1,000 to upload")).toBeOnTheScreen();
    expect(screen.getByText("25%")).toBeOnTheScreen();
});

test("End day only ends duty when the date already has a report", async () => {
    const report = { id: "report-1", date: getToday(), kind: "EOD", isSuperseded: false };
    await renderApp({ sync: { reports: [report] }, prepare: account => account.duty.startDay() });

    await pressButton("End day");
    await screen.findByText("End your day?");
    fireEvent.press(screen.getAllByRole("button", { name: "End day" }).at(-1));

    expect(await screen.findByText("Day ended")).toBeOnTheScreen();
});

test("an issued password prompts the user to choose their own", async () => {
    await renderApp({ user: { mustChangePassword: true } });

    expect(await screen.findByText(/Choose your own/)).toBeOnTheScreen();
});

test("an unfinished form is announced, and Continue restores it", async () => {
    const values = {
        customerId: null,
        itemId: null,
        kind: "FEEDBACK",
        text: "Torn",
        photoUrls: [],
    };
    const draft = { kind: "feedback", recordId: "feedback-1", values };
    await renderApp({ prepare: account => account.drafts.save(getDraftKey(draft), draft) });

    await screen.findByText("Unfinished product feedback");
    await pressButton("Continue");

    expect(await screen.findByDisplayValue("Torn")).toBeOnTheScreen();
});
