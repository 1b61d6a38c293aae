const {
    chooseFile,
    createCompany,
    expect,
    fillFields,
    getVisibleText,
    pressButton,
    test,
} = require("../e2e/support");
const { PDF_FILE } = require("../e2e/support/recordSteps");
const { captureScreen } = require("./capture");

test("price list", async ({ demo, openApp }) => {
    const page = await openApp(demo.executive);
    await pressButton(page, "Price list");
    await expect(getVisibleText(page, "Current prices")).toBeVisible();
    await captureScreen(page, "price-list");
    await page.preview.setNetworkMode("offline");
    await page.getByRole("searchbox").fill("tea");
    await pressButton(page, "Share PDF");
    await captureScreen(page, "price-list-offline");
});

test("price lists of an administrator", async ({ demo, openApp }) => {
    const page = await openApp(demo.admin);
    await pressButton(page, "Price lists");
    await expect(getVisibleText(page, "In force")).toBeVisible();
    await captureScreen(page, "admin-price-lists");
});

test("first price list", async ({ emptyServer, openApp }) => {
    const page = await openApp((await createCompany(emptyServer)).admin);
    await pressButton(page, "Price list");
    await captureScreen(page, "price-list-empty");
    await pressButton(page, "Back");
    await pressButton(page, "Price lists");
    await expect(getVisibleText(page, "No price list yet")).toBeVisible();
    await captureScreen(page, "admin-price-lists-empty");
    await pressButton(page, "Upload price list");
    await chooseFile(page, /^PDF:/, { ...PDF_FILE, buffer: Buffer.from("not a PDF") });
    await fillFields(page, { Version: "Festive prices" });
    await captureScreen(page, "admin-price-list-form");
    await pressButton(page, "Publish");
    await expect(getVisibleText(page, /isn't a complete PDF/)).toBeVisible();
    await captureScreen(page, "admin-price-list-form-refused");

    await chooseFile(page, /^PDF:/, PDF_FILE);
    await pressButton(page, /^Effective from:/);
    await pressButton(page, "Next month");
    await page.locator("[data-date]").first().click();
    await pressButton(page, "Publish");
    await expect(getVisibleText(page, "Scheduled", { exact: true })).toBeVisible();
    await captureScreen(page, "admin-price-lists-scheduled");
    await pressButton(page, "Withdraw Festive prices");
    await captureScreen(page, "admin-price-lists-withdraw");
    await pressButton(page, "Withdraw");
    await expect(getVisibleText(page, "No price list yet")).toBeVisible();
});
