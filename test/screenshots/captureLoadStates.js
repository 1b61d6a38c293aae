const { expect, captureScreen } = require("../e2e/support");
const { pressButton } = require("../e2e/support/fieldSteps");

/** Opens an online-only screen by its button, captures its error and loading states, and loads it. */
const captureLoadStates = async (page, screenName, buttonName) => {
    const retryButton = page.getByRole("button", { name: "Retry" });
    await page.preview.setNetworkMode("offline");
    await pressButton(page, buttonName);
    await expect(retryButton).toBeVisible();
    await captureScreen(page, `${screenName}-error`);

    await page.preview.setNetworkMode("slow");
    await expect(retryButton).toBeHidden();
    await captureScreen(page, `${screenName}-loading`);
    await page.preview.setNetworkMode("online");
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeHidden();
};

module.exports = { captureLoadStates };
