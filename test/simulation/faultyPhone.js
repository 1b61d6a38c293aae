import { createFakePlatform } from "../../dev/fakes/createFakePlatform";
import { createServices } from "../../src/Services/createServices";

const KILL_PROBABILITY = 0.025;
const FULL_STORAGE_PROBABILITY = 0.015;
const MAX_REFUSED_WRITE_COUNT = 6;

const ALLOCATING_METHODS = ["setMany", "setSecret", "copyFile", "moveFile"];
const REMOVING_METHODS = ["removeMany", "removeSecret", "removeFile"];

const waitForever = () => new Promise(() => {});

/**
 * Simulates a phone whose storage outlives its app processes. At any storage write the process can
 * be killed, before or after the write takes effect, and the storage can fill up.
 */
export const createFaultyPhone = ({ apiUrl, random, countEvent, wrapStorage }) => {
    const { keyValueStorage, secureStorage, fileSystem } = createFakePlatform();
    let remainingRefusalCount = 0;
    let hasFaults = true;
    let app = null;

    const drawFault = probability => hasFaults && random.drawBoolean(probability);

    const assertSpaceAvailable = () => {
        if (remainingRefusalCount === 0 && drawFault(FULL_STORAGE_PROBABILITY)) {
            remainingRefusalCount = random.drawInteger(1, MAX_REFUSED_WRITE_COUNT);
        }
        if (remainingRefusalCount > 0) {
            remainingRefusalCount -= 1;
            countEvent("fullStorage");
            throw Object.assign(new Error("storage is full"), { code: "storage_failed" });
        }
    };

    /** No storage call of a killed process takes effect or returns. */
    const injectFaults = (capability, appProcess) => {
        const wrapMethod = (name, method) => {
            const isWrite = [...ALLOCATING_METHODS, ...REMOVING_METHODS].includes(name);
            return async (...args) => {
                if (appProcess.isKilled) {
                    return waitForever();
                }
                if (isWrite && drawFault(KILL_PROBABILITY)) {
                    const isApplied = random.drawBoolean(0.5);
                    countEvent(isApplied ? "appKilledAfterWrite" : "appKilledBeforeWrite");
                    await (isApplied && method(...args));
                    appProcess.kill();
                    return waitForever();
                }
                if (ALLOCATING_METHODS.includes(name)) {
                    assertSpaceAvailable();
                }
                return method(...args);
            };
        };
        const methods = Object.entries(capability).filter(([, value]) => value instanceof Function);
        return Object.fromEntries(methods.map(([name, value]) => [name, wrapMethod(name, value)]));
    };

    const launchApp = () => {
        const appProcess = { isKilled: false, accounts: new Set() };
        appProcess.exit = new Promise(resolve => {
            appProcess.kill = () => {
                appProcess.isKilled = true;
                for (const account of appProcess.accounts) {
                    account.api.cancelRequests();
                    account.scheduler.stop();
                }
                resolve();
            };
        });
        appProcess.services = createServices(
            createFakePlatform({
                apiUrl,
                keyValueStorage: wrapStorage(injectFaults(keyValueStorage, appProcess)),
                secureStorage: injectFaults(secureStorage, appProcess),
                fileSystem: injectFaults(fileSystem, appProcess),
            }),
        );
        appProcess.services.authStore.subscribe(
            ({ account }) => account && appProcess.accounts.add(account),
        );
        return appProcess;
    };

    /**
     * Runs `action(services)`, after a launch if no process is running. Resolves with its result,
     * or with undefined when the process is killed before the action has finished.
     */
    const runInApp = async action => {
        if (app === null || app.isKilled) {
            app = launchApp();
        }
        const appProcess = app;
        const runAction = async () => {
            const { services } = appProcess;
            await services.ready;
            if (services.authStore.getState().status === "RESTORE_FAILED") {
                await services.restoreAccount();
            }
            const result = await action(services);
            return appProcess.isKilled ? undefined : result;
        };
        return Promise.race([appProcess.exit, runAction()]);
    };

    return {
        runInApp,
        stopApp: () => app?.kill(),
        stopFaults: () => {
            hasFaults = false;
            remainingRefusalCount = 0;
        },
    };
};
