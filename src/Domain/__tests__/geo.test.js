import fc from "fast-check";
import distances from "../../../test/vectors/distances.json";
import { computeDistanceM, computePathLengthM, needsCheckInReason } from "../geo";

const PIN = { lat: 12.97, lng: 77.59 };
const NO_PIN = { lat: null, lng: null };

test.each(distances)("computeDistanceM agrees with the server for $name", vector => {
    expect(computeDistanceM(vector.from, vector.to)).toBeCloseTo(vector.distanceM, 2);
});

test("no detour is shorter than the direct distance", () => {
    const drawDegrees = limit => fc.double({ min: -limit, max: limit, noNaN: true });
    const point = fc.record({ lat: drawDegrees(90), lng: drawDegrees(180) });
    const isNoShorter = (from, via, to) =>
        computePathLengthM([from, via, to]) >= computeDistanceM(from, to) - 1;

    fc.assert(fc.property(point, point, point, isNoShorter), { seed: 1 });
});

test("a path skips a point without coordinates", () => {
    expect(computePathLengthM([PIN, NO_PIN, { ...PIN, lat: 12.9703 }])).toBeCloseTo(33.36, 2);
});

test.each([
    ["299 m away", { ...PIN, lat: 12.97269 }, PIN, false],
    ["301 m away", { ...PIN, lat: 12.97271 }, PIN, true],
    ["no position", null, PIN, true],
    ["a customer without a pin", PIN, NO_PIN, false],
])("needsCheckInReason with %s", (_, position, customer, expected) => {
    expect(needsCheckInReason(position, customer)).toBe(expected);
});
