const { expect, getVisibleText, pickDate, pressButton, test } = require("../e2e/support");
const { checkIn, placeOrder, returnHome, startDay } = require("../e2e/support/fieldSteps");
const { getCompanyDay } = require("../support/companyDates");
const { captureScreen } = require("./capture");

const chooseDate = async (page, date) => {
    await pressButton(page, "Choose a date");
    await pickDate(page, date.format("YYYY-MM-DD"));
};

/** The demo executive has a tracking gap on the most recent past Monday. */
const getPastMonday = () => getCompanyDay(-1).isoWeekday(1);

test("attendance", async ({ demo, openApp }) => {
    const page = await openApp(demo.executive);
    await pressButton(page, "Attendance");
    await captureScreen(page, "attendance-empty");

    await page.preview.setNetworkMode("slow");
    await chooseDate(page, getCompanyDay(-20));
    await captureScreen(page, "attendance-loading");
    await page.preview.setNetworkMode("online");
    await chooseDate(page, getPastMonday());
    await expect(getVisibleText(page, /^No location for/)).toBeVisible();
    await captureScreen(page, "attendance");
    await page
        .getByRole("button", { name: /after \d/ })
        .first()
        .click();
    await captureScreen(page, "attendance-visit");
    await pressButton(page, "Close");
    await getVisibleText(page, "End-of-day report").scrollIntoViewIfNeeded();
    await captureScreen(page, "attendance-records");

    await page.preview.setNetworkMode("offline");
    await chooseDate(page, getCompanyDay(-30));
    await expect(getVisibleText(page, "Couldn't load this")).toBeVisible();
    await captureScreen(page, "attendance-error");
});

test("attendance offline with queued work", async ({ company, openApp }) => {
    const page = await openApp(company.executive);
    await page.preview.setNetworkMode("offline");
    await startDay(page);
    await checkIn(page, company.customers[0].name);
    await placeOrder(page, company.items[0], 3);
    await returnHome(page);
    await pressButton(page, "Attendance");
    await expect(getVisibleText(page, "Day started")).toBeVisible();
    await expect(getVisibleText(page, /^Order saved/)).toBeHidden();
    await captureScreen(page, "attendance-offline");
});

test("my performance", async ({ demo, openApp }) => {
    const page = await openApp(demo.executive);
    await pressButton(page, "My performance");
    await expect(getVisibleText(page, "Strike rate")).toBeVisible();
    await captureScreen(page, "performance-own");
    await page.getByRole("tab", { name: "Day" }).click();
    await expect(getVisibleText(page, "Strike rate")).toBeVisible();
    await page.getByLabel(/^Order value by day/).click();
    await expect(getVisibleText(page, /^\w{3} \d+ \w{3}.* · ₹/)).toBeVisible();
    await captureScreen(page, "performance-own-day");
});
