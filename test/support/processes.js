const { execFile, spawn } = require("node:child_process");
const { once } = require("node:events");
const net = require("node:net");
const path = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");
const { promisify } = require("node:util");

const HOST = "127.0.0.1";
const ROOT_DIRECTORY = path.join(__dirname, "../..");
const START_TIMEOUT_MS = 90_000;
const STOP_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 100;

const findFreePort = async () => {
    const server = net.createServer();
    await once(server.listen(0, HOST), "listening");
    const { port } = server.address();
    await once(server.close(), "close");
    return port;
};

/** Runs a command to its end and returns its standard output. Rejects on a non-zero exit code. */
const runCommand = async (command, args, { env, input } = {}) => {
    const execution = promisify(execFile)(command, args, {
        cwd: ROOT_DIRECTORY,
        env: { ...process.env, ...env },
        maxBuffer: Infinity,
    });
    execution.child.stdin.end(input);
    return (await execution).stdout;
};

const isResponding = url =>
    fetch(url).then(
        response => response.ok,
        () => false,
    );

/** Starts a process and waits until `readyUrl` answers. Returns `{stop, getOutput}`. */
const startHttpProcess = async (command, args, { env, readyUrl }) => {
    const child = spawn(command, args, { cwd: ROOT_DIRECTORY, env: { ...process.env, ...env } });
    await once(child, "spawn");
    const exit = once(child, "exit");
    const killChild = () => child.kill("SIGKILL");
    process.once("exit", killChild);

    let output = "";
    for (const stream of [child.stdout, child.stderr]) {
        stream.on("data", chunk => {
            output += chunk;
        });
    }

    const stop = async () => {
        const timer = setTimeout(killChild, STOP_TIMEOUT_MS);
        child.kill();
        await exit;
        clearTimeout(timer);
        process.off("exit", killChild);
    };

    const deadlineMs = Date.now() + START_TIMEOUT_MS;
    while (!(await isResponding(readyUrl))) {
        if (child.exitCode !== null || Date.now() > deadlineMs) {
            await stop();
            throw new Error(`command=${command} did not answer at readyUrl=${readyUrl}\n${output}`);
        }
        await sleep(POLL_INTERVAL_MS);
    }
    return { stop, getOutput: () => output };
};

module.exports = { HOST, ROOT_DIRECTORY, findFreePort, runCommand, startHttpProcess };
