const { spawn } = require("node:child_process");
const { once } = require("node:events");
const net = require("node:net");

const HOST = "127.0.0.1";

/** A failure whose message alone tells the developer what to do. */
class SetupError extends Error {}

const children = new Set();

const stopChildren = () => children.forEach(child => child.kill());

/** Starts a process that ends with this one. */
const startProcess = (command, args, options) => {
    const child = spawn(command, args, { stdio: ["ignore", "inherit", "inherit"], ...options });
    children.add(child);
    child.once("exit", () => children.delete(child));
    return child;
};

/** Runs a process to its end. It prints its own error, so a failure only sets the exit code. */
const runProcess = async (command, args, options) => {
    const [exitCode] = await once(startProcess(command, args, options), "exit");
    if (exitCode !== 0) {
        process.exit(exitCode ?? 1);
    }
};

/** Returns the port in the environment variable `variableName`, or `defaultPort`, if it is free. */
const getFreePort = async (variableName, defaultPort) => {
    const port = Number(process.env[variableName] ?? defaultPort);
    const server = net.createServer();
    try {
        await once(server.listen(port, HOST), "listening");
    } catch (error) {
        throw new SetupError(
            `Port ${port} is not available (${error.code}). Set ${variableName} to another port.`,
        );
    }
    await once(server.close(), "close");
    return port;
};

/** Runs `main`. Ctrl-C, SIGTERM and any failure stop every process that it started. */
const runLauncher = main => {
    process.on("exit", stopChildren);
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
        process.on(signal, () => process.exit(0));
    }
    main().catch(error => {
        console.error(error instanceof SetupError ? error.message : error);
        process.exit(1);
    });
};

module.exports = { HOST, SetupError, getFreePort, runLauncher, runProcess, startProcess };
