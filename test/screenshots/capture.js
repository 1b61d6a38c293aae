const path = require("node:path");
const { AxeBuilder } = require("@axe-core/playwright");
const { expect } = require("@playwright/test");
const { getVisibleText, pressButton } = require("../e2e/support");
const { ROOT_DIRECTORY } = require("../support/processes");

const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);
const OUTPUT_DIRECTORY = path.join(
    ROOT_DIRECTORY,
    "screenshots",
    process.env.SMALL_PHONE ? "small" : "",
    FONT_SCALE === 1 ? "" : "large-text",
);
const FAILING_IMPACTS = ["serious", "critical"];
// Longer than a sheet's slide and a control's pressed feedback, which are not CSS animations.
const ANIMATION_DURATION_MS = 300;

const findSeriousViolations = async page => {
    const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ["violations"] })
        .setLegacyMode()
        .exclude("#panel")
        // react-native-web removes the role of a modal that another modal covers.
        .exclude("[aria-modal]:not([role])")
        .analyze();
    return violations
        .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
        .flatMap(({ id, nodes }) =>
            nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
        );
};

/** Imitates the phone's font scale, which react-native-web lacks. Icons keep their size. */
const scaleText = page =>
    page
        .locator("#root, [aria-modal]")
        .locator("[dir=auto]:not([data-scaled])")
        .evaluateAll((elements, scale) => {
            for (const element of elements) {
                const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
                if (fontFamily.includes("Poppins")) {
                    element.dataset.scaled = "true";
                    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
                    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
                }
            }
        }, FONT_SCALE);

/** Writes `screenshots/<name>.png`, and fails the test on a serious accessibility violation. */
const captureScreen = async (page, name) => {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (FONT_SCALE !== 1) {
        await scaleText(page);
    }
    await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        style: ".panel-handle { display: none }",
    });
    expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
};

/** Waits until the top screen shows `text`, and then captures it. */
const captureWhenVisible = async (page, text, name) => {
    await expect(getVisibleText(page, text).first()).toBeVisible();
    await captureScreen(page, name);
};

/** Opens an online-only screen by its button, captures its error and loading states, and loads it. */
const captureLoadStates = async (page, screenName, buttonName) => {
    const retryButton = page.getByRole("button", { name: "Retry" });
    await page.preview.setNetworkMode("offline");
    await pressButton(page, buttonName);
    await expect(retryButton).toBeVisible();
    await captureScreen(page, `${screenName}-error`);

    await page.preview.setNetworkMode("slow");
    await retryButton.click();
    await expect(retryButton).toBeHidden();
    await captureScreen(page, `${screenName}-loading`);
    await page.preview.setNetworkMode("online");
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeHidden();
};

module.exports = { captureLoadStates, captureScreen, captureWhenVisible };
