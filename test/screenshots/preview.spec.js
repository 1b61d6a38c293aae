const { expect, test } = require("../e2e/support");
const { captureScreen } = require("./capture");

test("a demo login from the control panel", async ({ demo, openApp }) => {
    const page = await openApp(demo.executive, { isSignedIn: false });
    await page.setViewportSize({ width: 1280, height: 900 });

    await page.getByRole("button", { name: demo.executive.name }).click();

    await expect(page.getByRole("option", { name: "Sri Balaji Stores" })).toBeAttached();
    await captureScreen(page, "preview-wide");
});
