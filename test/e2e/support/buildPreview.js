const { rm } = require("node:fs/promises");
const { BUILD_DIRECTORY, buildPreview } = require("./previewServer");

/** Playwright's global setup. The returned function is its teardown. */
module.exports = async () => {
    await buildPreview();
    return () => rm(BUILD_DIRECTORY, { recursive: true });
};
