import { getAccount } from "../helpers/launchServices";

const MAX_ATTEMPT_COUNT = 200;
const MAX_DRAIN_ATTEMPT_COUNT = 20;
/** The share of steps after which the user waits for the uploads, instead of racing them. */
const UPLOAD_WAIT_PROBABILITY = 0.5;
const TRANSIENT_ERROR_CODES = [
    "network_error",
    "storage_failed",
    "photo_not_stored",
    "internal_error",
    "too_many_attempts",
];

const ignoreTransientError = error => {
    if (!TRANSIENT_ERROR_CODES.includes(error.code)) {
        throw error;
    }
};

const describeEntry = ({ kind = "ping", status, error }) =>
    `${kind} ${status} ${error?.code ?? ""}`;

/**
 * Performs `plan` on `phone`, then stops the faults and lets the queues drain. Rejects when a step
 * is impossible, the user is signed out, a confirmed step leaves the screen, or an entry is left.
 */
export const runWorkingDay = async ({
    plan,
    login,
    phone,
    network,
    server,
    random,
    countEvent,
}) => {
    let maySignIn = true;

    /** Resolves with the signed-in account, or with null until its first sync is stored. */
    const prepareAccount = async services => {
        if (getAccount(services) === null) {
            if (!maySignIn) {
                throw new Error("the user was signed out without asking for it");
            }
            await services.signIn(login);
        }
        const account = getAccount(services);
        if (account.cache.getSince() === undefined) {
            await account.sync.synchronize();
        }
        return account.cache.getSince() === undefined ? null : account;
    };

    const attemptStep = async (step, services) => {
        const account = await prepareAccount(services);
        if (account === null) {
            return undefined;
        }
        if (step.isVisible(account)) {
            return "stepsFoundAfterRestart";
        }
        maySignIn = Boolean(step.isSignOut);
        await step.perform(account, services);
        return "stepsConfirmed";
    };

    const performStep = async step => {
        for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
            await server.waitUntilRunning();
            network.advanceOutage();
            const outcome = await phone
                .runInApp(services => attemptStep(step, services))
                .catch(ignoreTransientError);
            if (outcome) {
                return countEvent(outcome);
            }
        }
        throw new Error(`no success in attempt_count=${MAX_ATTEMPT_COUNT}`);
    };

    /** `sendUploads` ignores the backoff deadlines, which stands in for the time between steps. */
    const passTime = () =>
        phone.runInApp(async services => {
            const uploads = getAccount(services)?.scheduler.sendUploads();
            await (random.drawBoolean(UPLOAD_WAIT_PROBABILITY) && uploads);
        });

    const drainQueues = async services => {
        const { scheduler, sync, uploadQueue, pingQueue } = getAccount(services);
        const listEntries = () => [...uploadQueue.getEntries(), ...pingQueue.getEntries()];
        for (let attemptCount = 0; listEntries().length > 0; attemptCount++) {
            if (attemptCount === MAX_DRAIN_ATTEMPT_COUNT) {
                throw new Error(`entries remain: ${listEntries().map(describeEntry).join(", ")}`);
            }
            await server.waitUntilRunning();
            await scheduler.sendUploads();
            await sync.synchronize();
        }
    };

    const assertStepsVisible = services => {
        const missingStep = plan.steps.find(
            step => step.isRecord && !step.isVisible(getAccount(services)),
        );
        if (missingStep) {
            throw new Error(`the phone no longer shows step="${missingStep.name}"`);
        }
    };

    for (const step of plan.steps) {
        await performStep(step).catch(cause => {
            throw new Error(`step="${step.name}" failed: ${cause.message}`, { cause });
        });
        await passTime();
    }
    phone.stopFaults();
    network.stopFaults();
    // The restart shows that the result does not depend on anything held in memory only.
    phone.stopApp();
    await phone.runInApp(drainQueues);
    await phone.runInApp(assertStepsVisible);
};
