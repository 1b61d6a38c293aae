const { tmpdir } = require("node:os");
const path = require("node:path");
const {
    HOST,
    ROOT_DIRECTORY,
    findFreePort,
    runCommand,
    startHttpProcess,
} = require("../../support/processes");
const { startServer } = require("../../support/server");

const VITE_PATH = path.join(ROOT_DIRECTORY, "node_modules/.bin/vite");
const BUILD_DIRECTORY = path.join(tmpdir(), `beatbook-preview-${process.env.TEST_RUN_ID}`);
const VITE_OPTIONS = ["--config", "dev/preview/vite.config.mjs", "--outDir", BUILD_DIRECTORY];

// Unminified, so that the stack of a page error names the app's functions.
const buildPreview = () =>
    runCommand(VITE_PATH, ["build", ...VITE_OPTIONS, "--emptyOutDir", "--minify", "false"]);

/** Calls `provideServer` with a new server whose `previewUrl` serves the built preview, then stops both. */
const runServerWithPreview = async (serverOptions, provideServer) => {
    const server = await startServer(serverOptions);
    try {
        const port = await findFreePort();
        const previewUrl = `http://${HOST}:${port}`;
        const preview = await startHttpProcess(
            VITE_PATH,
            ["preview", ...VITE_OPTIONS, "--host", HOST, "--port", String(port), "--strictPort"],
            { env: { API_URL: server.apiUrl }, readyUrl: previewUrl },
        );
        await provideServer({ ...server, previewUrl }).finally(preview.stop);
    } finally {
        await server.stop();
    }
};

module.exports = { BUILD_DIRECTORY, buildPreview, runServerWithPreview };
