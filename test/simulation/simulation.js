import { createExecutives, getLogin } from "../helpers/executives";
import { getMiddayTimeZone } from "../helpers/middayTimeZone";
import { createCompany } from "../support/company";
import { startServer } from "../support/server";
import { drawDayPlan } from "./dayPlan";
import { startFaultyNetwork } from "./faultyNetwork";
import { createFaultyPhone } from "./faultyPhone";
import { startKillableServer } from "./killableServer";
import { MUTATIONS } from "./mutations";
import { createRandom } from "./random";
import { findRowViolations } from "./storedRows";
import { runWorkingDay } from "./workingDay";

const PHONE_COUNT = 6;
/** The days of a batch share a territory and one server kill, and are checked together. */
const BATCH_DAY_COUNT = 100;
const SETUP_TOKEN_LIFETIME_SECONDS = 24 * 60 * 60;

/** Keeps the outlets of earlier batches out of a batch's syncs. */
const createTerritory = async ({ admin, addCustomer, customers }, name) => {
    const territory = await admin.api.post("/territories", { name });
    const copyCustomer = customer =>
        addCustomer({
            name: customer.name,
            lat: customer.lat,
            lng: customer.lng,
            territoryId: territory.id,
        });
    return { territory, customers: await Promise.all(customers.map(copyCustomer)) };
};

/** Simulates the day of the executive `label`, which is also its seed. Resolves with `{label, plan, error?}`. */
const simulateDay = async ({
    label,
    masterData,
    server,
    mutation,
    countEvent,
    shouldKillServer,
}) => {
    const createContext = name => ({ random: createRandom(`${label}/${name}`), countEvent });
    const login = getLogin(label);
    const plan = drawDayPlan({ ...masterData, ...createContext("plan"), label });
    const network = await startFaultyNetwork({
        ...createContext("network"),
        server,
        shouldKillServer,
    });
    const phone = createFaultyPhone({
        ...createContext("storage"),
        apiUrl: network.url,
        wrapStorage: mutation.wrapStorage,
    });
    try {
        await runWorkingDay({ ...createContext("user"), plan, login, phone, network, server });
        return { label, plan };
    } catch (error) {
        return { label, plan, error };
    } finally {
        phone.stopApp();
        network.stop();
    }
};

/** Resolves with the violations of the days of `labels`. */
const simulateBatch = async ({ labels, company, signal, ...context }) => {
    const masterData = { ...(await createTerritory(company, labels[0])), items: company.items };
    await createExecutives(company, { labels, territory: masterData.territory });
    const remainingLabels = [...labels];
    const days = [];
    const runPhone = async () => {
        while (remainingLabels.length > 0 && !signal?.aborted) {
            const label = remainingLabels.shift();
            const shouldKillServer = label === labels[Math.floor(labels.length / 2)];
            days.push(await simulateDay({ ...context, label, masterData, shouldKillServer }));
        }
    };
    await Promise.all(Array.from({ length: PHONE_COUNT }, runPhone));

    context.countEvent("days", days.length);
    const completedDays = days.filter(({ error }) => !error);
    for (const row of completedDays.flatMap(({ plan }) => plan.expectedRows)) {
        context.countEvent(`${row.split(" ")[0]}Records`);
    }
    return [
        ...days
            .filter(({ error }) => error)
            .map(({ label, error }) => ({ label, type: "aborted", detail: error.message })),
        ...(await findRowViolations(company.server, completedDays)),
    ];
};

/**
 * Simulates `dayCount` working days, one for each seed from `firstSeed`. Resolves with the
 * `violations` (`{label, type, detail}`) and the `eventCounts` of faults, steps and records.
 * `onProgress(finishedDayCount, violations)` is called after each batch. Once `signal` is aborted,
 * no further day starts.
 */
export const runSimulation = async ({
    dayCount,
    firstSeed,
    mutationName = "none",
    signal,
    onProgress,
}) => {
    const mutation = MUTATIONS[mutationName];
    const violations = [];
    const eventCounts = {};
    const countEvent = (name, count = 1) => {
        eventCounts[name] = (eventCounts[name] ?? 0) + count;
    };

    // The phones use a second process on the same database, so that a kill spares the set-up.
    const setupServer = await startServer({
        environment: {
            COMPANY_TIME_ZONE: getMiddayTimeZone(),
            ACCESS_TOKEN_LIFETIME_SECONDS: String(SETUP_TOKEN_LIFETIME_SECONDS),
        },
    });
    let server = null;
    try {
        server = await startKillableServer({ ...mutation, environment: setupServer.environment });
        const company = await createCompany(setupServer);
        for (let offset = 0; offset < dayCount && !signal?.aborted; offset += BATCH_DAY_COUNT) {
            const length = Math.min(BATCH_DAY_COUNT, dayCount - offset);
            const labels = Array.from(
                { length },
                (_, index) => `seed-${firstSeed + offset + index}`,
            );
            const batch = { labels, company, signal, server, mutation, countEvent };
            violations.push(...(await simulateBatch(batch)));
            onProgress?.(eventCounts.days, violations);
        }
    } finally {
        await Promise.allSettled([server?.stop()]);
        await setupServer.stop();
    }
    return { violations, eventCounts };
};
