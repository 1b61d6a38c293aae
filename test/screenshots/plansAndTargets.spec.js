const { expect, getVisibleText, pressButton, test } = require("../e2e/support");
const { getCompanyDay } = require("../support/companyDates");
const { captureLoadStates, captureScreen } = require("./capture");

test("plan editor", async ({ demo, openApp }) => {
    const page = await openApp(demo.head);
    await captureLoadStates(page, "plans", "Plans");
    await page.getByRole("tab", { name: /^Tue/ }).click();
    await captureScreen(page, "plans");
    await pressButton(page, /^Plan for/);
    await captureScreen(page, "plans-person");
    await pressButton(page, "Close");
    await pressButton(page, "Copy day");
    await captureScreen(page, "plans-copy");
    await pressButton(page, "Close");

    await pressButton(page, "Add customers");
    await page.getByRole("checkbox").nth(0).click();
    await page.getByRole("checkbox").nth(2).click();
    await captureScreen(page, "plans-add");
    await page.getByRole("searchbox").fill("zzz");
    await captureScreen(page, "plans-add-no-match");
    await pressButton(page, "Add 2 stops");
    await pressButton(page, "Shorten route");
    await captureScreen(page, "plans-shorten");
    await pressButton(page, "Use this route");
    await pressButton(page, "Shorten route");
    await captureScreen(page, "plans-already-shortest");
    await pressButton(page, "Done");
    await page
        .getByRole("button", { name: /^Move / })
        .nth(8)
        .click();
    await captureScreen(page, "plans-move");
    await pressButton(page, "Close");
    await page.preview.setNetworkMode("offline");
    await captureScreen(page, "plans-stops-offline");
});

test("plan editor for one date, without a map", async ({ company, openApp }) => {
    const name = "ஸ்ரீ லட்சுமி Venkateshwara Wholesale Provisions and General Merchants";
    await company.addCustomer({ name });
    const page = await openApp(company.head, { hasMapsKey: false });
    await pressButton(page, "Plans");
    await page.getByRole("tab", { name: /^Only/ }).click();
    await expect(getVisibleText(page, /^No stops/)).toBeVisible();
    await captureScreen(page, "plans-empty");

    await pressButton(page, "Add customers");
    await page.getByText("Select all").click();
    await pressButton(page, "Add 4 stops");
    await page.getByRole("tab", { name: /^Every/ }).click();
    await captureScreen(page, "plans-discard");
    await pressButton(page, "Keep editing");
    await pressButton(page, /^Save for/);
    await expect(getVisibleText(page, /^This date has its own plan/)).toBeVisible();
    await captureScreen(page, "plans-date-saved-extreme");
});

test("plan editor on a past date", async ({ company, openApp }) => {
    const nextSunday = getCompanyDay().isoWeekday(7).hour(12).toDate();
    const page = await openApp(company.head, {
        beforeLoad: newPage => newPage.clock.setFixedTime(nextSunday),
    });
    await pressButton(page, "Plans");
    await page.getByRole("tab", { name: /^Mon/ }).click();
    await page.getByRole("tab", { name: /^Only/ }).click();
    await expect(getVisibleText(page, "This date has passed")).toBeVisible();
    await captureScreen(page, "plans-past-date");
});

test("targets", async ({ demo, openApp }) => {
    const page = await openApp(demo.head);
    await captureLoadStates(page, "targets", "Targets");
    await captureScreen(page, "targets");
    await pressButton(page, "Copy last month");
    await captureScreen(page, "targets-copy");
    await pressButton(page, "Keep these");
    await pressButton(page, "Next month");
    const valueFields = page.getByRole("textbox", { name: /^Order value/ });
    await expect(valueFields.first()).toHaveValue("");
    await captureScreen(page, "targets-empty");

    await pressButton(page, "Copy last month");
    await valueFields.nth(0).fill("999999999");
    await valueFields.nth(1).fill("3,00,000");
    await pressButton(page, /^Save/);
    await page.preview.setNetworkMode("offline");
    await captureScreen(page, "targets-errors-offline");
});
