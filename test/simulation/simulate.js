// Usage: npm run simulate -- [--days COUNT] [--seed FIRST_SEED] [--mutation NAME]
// SIGTERM ends a run early: the days in progress finish and are checked.
import { parseArgs } from "node:util";
import { z } from "zod";
import { MUTATIONS } from "./mutations";
import { runSimulation } from "./simulation";

const MAX_DAY_COUNT = 10_000;
const MAX_PRINTED_VIOLATION_COUNT = 30;

const optionsSchema = z.object({
    days: z.coerce.number().int().min(1).max(MAX_DAY_COUNT).default(50),
    seed: z.coerce.number().int().min(0).default(1),
    mutation: z.enum(Object.keys(MUTATIONS)).default("none"),
});

const simulate = async ({ days, seed, mutation }) => {
    const abortController = new AbortController();
    process.once("SIGTERM", () => abortController.abort());
    const { violations, eventCounts } = await runSimulation({
        dayCount: days,
        firstSeed: seed,
        mutationName: mutation,
        signal: abortController.signal,
        onProgress: (dayCount, { length }) =>
            console.log(
                `days=${dayCount} violations=${length} seconds=${process.uptime().toFixed()}`,
            ),
    });
    console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
    for (const { label, type, detail } of violations.slice(0, MAX_PRINTED_VIOLATION_COUNT)) {
        console.log(`${label} ${type}: ${detail}`);
    }
    const failedDayCount = new Set(violations.map(({ label }) => label)).size;
    console.log(`failed_days=${failedDayCount} of ${eventCounts.days}`);
    process.exitCode = failedDayCount > 0 ? 1 : 0;
};

const { values } = parseArgs({
    options: { days: { type: "string" }, seed: { type: "string" }, mutation: { type: "string" } },
});
const options = optionsSchema.safeParse(values);
if (options.success) {
    simulate(options.data);
} else {
    console.error(z.prettifyError(options.error));
    process.exitCode = 2;
}
