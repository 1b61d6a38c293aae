import fc from "fast-check";

import { computePathLength, optimizeRoute } from "../routing";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };

const createMatrix = points =>
    points.map(([ax, ay]) => points.map(([bx, by]) => Math.hypot(ax - bx, ay - by)));

const createMatrixArbitrary = maxLength =>
    fc
        .array(fc.tuple(fc.nat(50), fc.nat(50)), { minLength: 1, maxLength, size: "max" })
        .map(createMatrix);

const computeOptimalLength = (matrix, node, remainingNodes) =>
    remainingNodes.length === 0
        ? 0
        : Math.min(
              ...remainingNodes.map(
                  next =>
                      matrix[node][next] +
                      computeOptimalLength(
                          matrix,
                          next,
                          remainingNodes.filter(other => other !== next),
                      ),
              ),
          );

describe("optimizeRoute", () => {
    test("returns an empty path for an empty matrix", () => {
        expect(optimizeRoute([])).toEqual([]);
    });

    test("orders stops along a street without returning to the start", () => {
        const matrix = createMatrix([0, 30, 10, 40, 20].map(x => [x, 0]));

        expect(optimizeRoute(matrix)).toEqual([0, 2, 4, 1, 3]);
    });

    test("keeps the given order when no other is shorter", () => {
        const matrix = createMatrix([0, 5, 5, 5].map(x => [x, 0]));

        expect(optimizeRoute(matrix)).toEqual([0, 1, 2, 3]);
    });

    test("returns every index once, starting at 0", () => {
        const property = fc.property(createMatrixArbitrary(25), matrix => {
            const path = optimizeRoute(matrix);

            expect(path[0]).toBe(0);
            expect([...path].sort((a, b) => a - b)).toEqual([...matrix.keys()]);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test("never lengthens the given order", () => {
        const property = fc.property(createMatrixArbitrary(25), matrix => {
            const identityLength = computePathLength(matrix, [...matrix.keys()]);

            expect(computePathLength(matrix, optimizeRoute(matrix))).toBeLessThanOrEqual(
                identityLength,
            );
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test("matches an exhaustive search for up to 8 nodes", () => {
        const property = fc.property(createMatrixArbitrary(8), matrix => {
            const expectedLength = computeOptimalLength(matrix, 0, [...matrix.keys()].slice(1));

            expect(computePathLength(matrix, optimizeRoute(matrix))).toBeCloseTo(expectedLength);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test("returns the same path on every call", () => {
        const matrix = createMatrix(
            Array.from({ length: 30 }, (_, index) => [(index * 7) % 6, index % 5]),
        );

        expect(optimizeRoute(matrix)).toEqual(optimizeRoute(matrix));
    });
});
