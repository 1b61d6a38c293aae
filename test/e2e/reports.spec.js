const { getCompanyDate } = require("../support/companyDates");
const { createYesterdaysSession } = require("../support/companyRecords");
const { expect, getVisibleText, pressButton, test } = require("./support");

const submitNonVisitReport = async (page, reason) => {
    await pressButton(page, "Report a day without visits");
    await page.getByRole("radio", { name: reason }).click();
    await pressButton(page, "Send report");
};

test("acceptance 9: a non-visit report is saved, and a second one for the date is refused", async ({
    company,
    openApp,
}) => {
    const page = await openApp(company.executive);
    await pressButton(page, "Day reports");

    await submitNonVisitReport(page, "Training");
    await expect(page.getByRole("button", { name: /Training.*Sent/ })).toBeVisible();
    await submitNonVisitReport(page, "Office work");

    await expect(getVisibleText(page, "There is already a report for that date.")).toBeVisible();
    expect((await company.executive.api.get("/reports")).items).toMatchObject([
        { date: getCompanyDate(), kind: "NON_VISIT", nonVisitReason: "TRAINING" },
    ]);
});

test("a worked date without a report leads to its end-of-day report", async ({
    company,
    openApp,
}) => {
    const { api } = company.executive;
    await createYesterdaysSession(company.executive);
    const page = await openApp(company.executive);
    await pressButton(page, "Day reports");

    await pressButton(page, /^Write the report for/);
    await pressButton(page, "Submit report");

    await expect
        .poll(async () => (await api.get("/reports")).items)
        .toMatchObject([{ date: getCompanyDate(-1), kind: "EOD" }]);
});
