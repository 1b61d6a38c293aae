import { shouldRecordPing } from "../pingSampling";

const LAST_PING = { lat: 12.97, lng: 77.59, timestamp: 0 };

test("the first position is recorded", () => {
    expect(shouldRecordPing(null, LAST_PING)).toBe(true);
});

test.each([
    ["119 s and 99 m", { timestamp: 119_000, lat: 12.97089 }, false],
    ["120 s", { timestamp: 120_000 }, true],
    ["101 m", { timestamp: 1000, lat: 12.97091 }, true],
    ["a clock set back by an hour", { timestamp: -3_600_000 }, true],
])("shouldRecordPing after %s", (_, changes, expected) => {
    expect(shouldRecordPing(LAST_PING, { ...LAST_PING, ...changes })).toBe(expected);
});
