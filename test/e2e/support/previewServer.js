const { tmpdir } = require("node:os");

const path = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");
const { ROOT_DIRECTORY, runCommand } = require("../../support/processes");
const { startServer } = require("../../support/server");
const { startStaticServer } = require("./staticServer");

const VITE_PATH = path.join(ROOT_DIRECTORY, "node_modules/.bin/vite");
const BUILD_DIRECTORY = path.join(tmpdir(), `beatbook-preview-${process.env.TEST_RUN_ID}`);
// Unminified, so that the stack of a page error names the app's functions.
const BUILD_OPTIONS = ["--outDir", BUILD_DIRECTORY, "--emptyOutDir", "--minify", "false"];
const BUILD_LOCK_TIMEOUT_MS = 180_000;
const BUILD_RETRY_DELAY_MS = 2000;

/** Vite allows one build of a project at a time, so this waits for the build of another run. */
const buildPreview = async (deadlineMs = Date.now() + BUILD_LOCK_TIMEOUT_MS) => {
    try {
        await runCommand(VITE_PATH, [
            "build",
            "-c",
            "dev/preview/vite.config.mjs",
            ...BUILD_OPTIONS,
        ]);
    } catch (error) {
        if (!error.message.includes("Found another Vite build") || Date.now() > deadlineMs) {
            throw error;
        }
        await sleep(BUILD_RETRY_DELAY_MS);
        await buildPreview(deadlineMs);
    }
};

/** Calls `provideServer` with a new server whose `previewUrl` serves the build, then stops both. */
const runServerWithPreview = async (serverOptions, provideServer) => {
    const server = await startServer(serverOptions);
    try {
        const preview = await startStaticServer({
            directory: BUILD_DIRECTORY,
            apiUrl: server.apiUrl,
        });
        await provideServer({ ...server, previewUrl: preview.url }).finally(preview.stop);
    } finally {
        await server.stop();
    }
};

module.exports = { BUILD_DIRECTORY, buildPreview, runServerWithPreview };
