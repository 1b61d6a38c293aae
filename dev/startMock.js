// `npm run dev:mock`: runs the preview against the in-memory server, with no Python or database.
const { preparePreview, startPreview } = require("./launcher/preview");
const { runLauncher } = require("./launcher/processes");

runLauncher(async () => {
    const { apiPort, previewPort } = await preparePreview();
    // Loaded after `preparePreview` has checked that the npm packages are installed.
    const { MODES, MODE_PATH_PREFIX, startMockServer } = require("./mock-server/server");
    const { url } = await startMockServer({ port: apiPort });
    await startPreview({ apiUrl: url, previewPort });
    console.log(`  Fault modes: curl -X POST ${url}${MODE_PATH_PREFIX}<${MODES.join("|")}>\n`);
});
