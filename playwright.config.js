const { execFileSync } = require("node:child_process");
const path = require("node:path");
const { defineConfig } = require("@playwright/test");

// Workers load this file again and inherit the ID, so concurrent runs share no directory.
process.env.TEST_RUN_ID ??= String(process.pid);

const findChromium = () =>
    execFileSync("sh", ["-c", "command -v chromium || command -v chromium-browser"], {
        encoding: "utf8",
    }).trim();

const viewport = process.env.SMALL_PHONE
    ? { width: 320, height: 568 }
    : { width: 390, height: 844 };

module.exports = defineConfig({
    globalSetup: "./test/e2e/support/buildPreview.js",
    outputDir: path.join("test-results", process.env.TEST_RUN_ID),
    forbidOnly: Boolean(process.env.CI),
    reporter: "list",
    timeout: 120_000,
    expect: { timeout: 15_000 },
    use: {
        viewport,
        locale: "en-IN",
        timezoneId: "Asia/Kolkata",
        actionTimeout: 20_000,
        screenshot: "only-on-failure",
        launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
    },
    projects: [
        { name: "e2e", testDir: "test/e2e", testMatch: "*.spec.js" },
        {
            name: "screenshots",
            testDir: "test/screenshots",
            testMatch: "*.spec.js",
            use: { deviceScaleFactor: 2 },
        },
    ],
});
