const { randomBytes } = require("node:crypto");
const { mkdtemp, rm } = require("node:fs/promises");
const { tmpdir } = require("node:os");
const path = require("node:path");
const { PYTHON_PATH, createDatabase, executeSql } = require("./database");
const { HOST, ROOT_DIRECTORY, findFreePort, runCommand, startHttpProcess } = require("./processes");

// Run through PYTHON_PATH, because `poetry -C server install` gives the script a relative shebang.
const CLI_PATH = path.join(ROOT_DIRECTORY, "server/.venv/bin/beatbook");
const ADMIN_LOGIN = { identifier: "ADMIN", name: "Asha Admin", password: "admin-password" };

const runCli = (args, options) => runCommand(PYTHON_PATH, [CLI_PATH, ...args], options);

const createAdmin = env => {
    const { identifier, name, password } = ADMIN_LOGIN;
    const args = ["--employee-code", identifier, "--name", name, "--password-stdin"];
    return runCli(["create-admin", ...args], { env, input: password });
};

const seedDemo = env => runCommand(PYTHON_PATH, ["dev/seed/seed_demo.py"], { env });

/**
 * Starts the real server on a free port and a new, migrated database. The database holds the demo
 * company when `hasDemoData`, and otherwise only the administrator of `adminLogin`. `stop` removes
 * the process, the database and the media directory.
 */
const startServer = async ({ hasDemoData = false, workerCount = 1, environment } = {}) => {
    const database = await createDatabase();
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), "beatbook-media-"));
    const removeData = () =>
        Promise.all([database.drop(), rm(mediaDirectory, { recursive: true })]);
    const env = {
        DATABASE_URL: database.url,
        DATABASE_POOL_SIZE: "4",
        JWT_SECRET: randomBytes(32).toString("hex"),
        MEDIA_DIRECTORY: mediaDirectory,
        COMPANY_NAME: "Kaveri Consumer Products",
        ...environment,
    };

    try {
        await runCli(["migrate"], { env });
        await (hasDemoData ? seedDemo(env) : createAdmin(env));
        const port = await findFreePort();
        const apiUrl = `http://${HOST}:${port}`;
        const serverProcess = await startHttpProcess(
            PYTHON_PATH,
            [
                CLI_PATH,
                "serve",
                "--host",
                HOST,
                "--port",
                String(port),
                "--workers",
                String(workerCount),
            ],
            { env, readyUrl: `${apiUrl}/health` },
        );
        return {
            apiUrl,
            environment: env,
            adminLogin: hasDemoData ? undefined : ADMIN_LOGIN,
            getOutput: serverProcess.getOutput,
            executeSql: (statement, parameters) => executeSql(database.url, statement, parameters),
            runCli: (args, input) => runCli(args, { env, input }),
            stop: () => serverProcess.stop().finally(removeData),
        };
    } catch (error) {
        await removeData();
        throw error;
    }
};

module.exports = { startServer };
