import { shortenRoute } from "../shortenRoute";

const START = { lat: 12.97, lng: 77.59 };
const NEAR = { lat: 12.98, lng: 77.59 };
const MIDDLE = { lat: 12.99, lng: 77.59 };
const FAR = { lat: 13, lng: 77.59 };
const UNPINNED = { lat: null, lng: null };

describe("shortenRoute", () => {
    test("orders the stops from the start position", () => {
        expect(shortenRoute(START, [FAR, NEAR, MIDDLE]).stops).toEqual([NEAR, MIDDLE, FAR]);
    });

    test("reports the straight-line distance saved", () => {
        // 0.06 degrees of latitude become 0.03, at 111,195 m per degree.
        expect(shortenRoute(START, [FAR, NEAR, MIDDLE]).savedDistanceM).toBeCloseTo(3336, 0);
    });

    test("keeps the first pinned stop first without a start position", () => {
        expect(shortenRoute(null, [FAR, NEAR, MIDDLE]).stops).toEqual([FAR, MIDDLE, NEAR]);
    });

    test("moves stops without a pin to the end", () => {
        expect(shortenRoute(START, [UNPINNED, NEAR]).stops).toEqual([NEAR, UNPINNED]);
    });

    test("saves nothing when no stop has a pin", () => {
        expect(shortenRoute(null, [UNPINNED])).toEqual({ stops: [UNPINNED], savedDistanceM: 0 });
    });
});
