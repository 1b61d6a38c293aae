import { runSimulation } from "./simulation";

const TIMEOUT_MS = 300_000;

test(
    "every confirmed record is stored exactly once through twelve days of faults",
    async () => {
        const { violations, eventCounts } = await runSimulation({ dayCount: 12, firstSeed: 1 });

        expect(violations).toEqual([]);
        expect(eventCounts).toMatchObject({ reportRecords: 12, serverKilled: 1 });
    },
    TIMEOUT_MS,
);
