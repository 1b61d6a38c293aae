// Checks everything about the phone builds that needs neither the Android SDK nor Xcode.
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { after, test } = require("node:test");
const androidChecks = require("./androidChecks");
const { createBundleChecks } = require("./bundleChecks");
const iosChecks = require("./iosChecks");

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "beatbook-phone-"));
const checks = { ...androidChecks, ...iosChecks, ...createBundleChecks(outputDirectory) };

after(() => fs.rmSync(outputDirectory, { recursive: true }));

for (const [name, runCheck] of Object.entries(checks)) {
    test(name, runCheck);
}
