const { existsSync } = require("node:fs");
const path = require("node:path");

const logins = require("../seed/logins.json");
const { HOST, SetupError, getFreePort } = require("./processes");

const DEFAULT_API_PORT = 8000;
const DEFAULT_PREVIEW_PORT = 5173;

/** Checks the preview's prerequisites and returns the ports to use. */
const preparePreview = async () => {
    if (!existsSync(path.join(__dirname, "../../node_modules/vite"))) {
        throw new SetupError("The npm packages are not installed. Run `npm ci`.");
    }
    return {
        apiPort: await getFreePort("API_PORT", DEFAULT_API_PORT),
        previewPort: await getFreePort("PREVIEW_PORT", DEFAULT_PREVIEW_PORT),
    };
};

/** Starts Vite in this process, then prints the addresses and the demo logins. */
const startPreview = async ({ apiUrl, previewPort }) => {
    process.env.API_URL = apiUrl;
    const { createServer } = await import("vite");
    const server = await createServer({
        configFile: path.join(__dirname, "../preview/vite.config.mjs"),
        clearScreen: false,
        server: { host: HOST, port: previewPort, strictPort: true },
    });
    await server.listen();

    console.log(`\n  App preview  http://${HOST}:${previewPort}\n  API          ${apiUrl}\n`);
    for (const { identifier, password, name, role } of logins) {
        console.log(`  ${identifier} / ${password}  ${name} (${role})`);
    }
    console.log("\n  Press Ctrl-C to stop.\n");
};

module.exports = { preparePreview, startPreview };
