import { computeDistanceM, hasCoordinates } from "./geo";
import { computePathLength, optimizeRoute } from "./routing";

/**
 * Reorders `stops` into a shorter straight-line route from `start`. With a null `start`, the first
 * pinned stop stays first. Stops without a pin go last, in their original order.
 */
export const shortenRoute = (start, stops) => {
    const pinnedStops = stops.filter(hasCoordinates);
    const points = start ? [start, ...pinnedStops] : pinnedStops;
    const distanceMatrix = points.map(from => points.map(to => computeDistanceM(from, to)));
    const path = optimizeRoute(distanceMatrix);
    const orderedStops = path.slice(start ? 1 : 0).map(index => points[index]);

    return {
        stops: [...orderedStops, ...stops.filter(stop => !hasCoordinates(stop))],
        savedDistanceM:
            computePathLength(distanceMatrix, [...points.keys()]) -
            computePathLength(distanceMatrix, path),
    };
};
