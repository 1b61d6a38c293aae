import { PYTHON_PATH } from "../support/database";
import { HOST, findFreePort, startHttpProcess } from "../support/processes";

/** Short enough for real tokens to expire within a simulated day. */
const ACCESS_TOKEN_LIFETIME_SECONDS = 5;

/**
 * Starts a server process on the database of `environment`. `killAndRestart()` sends SIGKILL to
 * that process and starts another on the same port; `waitUntilRunning()` waits for the latter.
 */
export const startKillableServer = async ({ environment, serverArguments }) => {
    const port = await findFreePort();
    const apiUrl = `http://${HOST}:${port}`;
    const env = {
        ...environment,
        ACCESS_TOKEN_LIFETIME_SECONDS: String(ACCESS_TOKEN_LIFETIME_SECONDS),
    };
    const args = [...serverArguments, "serve", "--host", HOST, "--port", String(port)];
    const startProcess = () =>
        startHttpProcess(PYTHON_PATH, args, { env, readyUrl: `${apiUrl}/health` });

    let runningProcess = Promise.resolve(await startProcess());

    const killAndRestart = () => {
        runningProcess = runningProcess.then(async serverProcess => {
            const [, processId] = /Started server process \[(\d+)]/.exec(serverProcess.getOutput());
            process.kill(Number(processId), "SIGKILL");
            await serverProcess.stop();
            return startProcess();
        });
    };

    return {
        apiUrl,
        killAndRestart,
        waitUntilRunning: () => runningProcess,
        stop: async () => (await runningProcess).stop(),
    };
};
