// `npm run dev`: prepares the demo database, then runs the server, the simulator and the preview.
const { randomBytes } = require("node:crypto");
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");

const { preparePreview, startPreview } = require("./launcher/preview");
const { HOST, SetupError, runLauncher, runProcess, startProcess } = require("./launcher/processes");

const DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/beatbook_dev";
const SERVER_DIRECTORY = path.join(__dirname, "../server");
const DATA_DIRECTORY = path.join(__dirname, ".data");
const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/python");
const CLI_PATH = path.join(SERVER_DIRECTORY, ".venv/bin/beatbook");
const SERVER_START_TIMEOUT_MS = 60_000;
const HEALTH_POLL_INTERVAL_MS = 200;

const getScriptPath = fileName => path.join(__dirname, "seed", fileName);

/** Returns this checkout's secret. It is stored, so that a restart signs nobody out. */
const loadJwtSecret = () => {
    const secretPath = path.join(DATA_DIRECTORY, "jwt-secret");
    if (!existsSync(secretPath)) {
        writeFileSync(secretPath, randomBytes(32).toString("hex"), { mode: 0o600 });
    }
    return readFileSync(secretPath, "utf8");
};

const createServerEnvironment = () => {
    const mediaDirectory = path.join(DATA_DIRECTORY, "media");
    mkdirSync(mediaDirectory, { recursive: true });
    return {
        COMPANY_NAME: "Kaveri Consumer Products",
        DATABASE_URL: DEFAULT_DATABASE_URL,
        JWT_SECRET: loadJwtSecret(),
        MEDIA_DIRECTORY: mediaDirectory,
        ...process.env,
    };
};

const waitUntilHealthy = async apiUrl => {
    const deadlineMs = Date.now() + SERVER_START_TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
        const response = await fetch(`${apiUrl}/health`).catch(() => null);
        if (response?.ok) {
            return;
        }
        await sleep(HEALTH_POLL_INTERVAL_MS);
    }
    throw new SetupError(`${apiUrl}/health did not answer within ${SERVER_START_TIMEOUT_MS} ms.`);
};

runLauncher(async () => {
    if (!existsSync(CLI_PATH)) {
        throw new SetupError(
            "The server is not installed. With Python 3.11+ and Poetry, run `poetry -C server install`.",
        );
    }
    const { apiPort, previewPort } = await preparePreview();
    const apiUrl = `http://${HOST}:${apiPort}`;
    const options = { cwd: SERVER_DIRECTORY, env: createServerEnvironment() };

    await runProcess(PYTHON_PATH, [getScriptPath("create_database.py")], options);
    await runProcess(CLI_PATH, ["migrate"], options);
    await runProcess(PYTHON_PATH, [getScriptPath("seed_demo.py")], options);

    const server = startProcess(
        CLI_PATH,
        ["serve", "--host", HOST, "--port", String(apiPort)],
        options,
    );
    server.once("exit", exitCode => process.exit(exitCode ?? 1));
    await waitUntilHealthy(apiUrl);

    startProcess(PYTHON_PATH, [getScriptPath("simulate_team.py"), apiUrl], options);
    await startPreview({ apiUrl, previewPort });
});
