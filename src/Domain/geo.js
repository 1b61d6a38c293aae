import { OFF_SITE_DISTANCE_M } from "../Config/constants";

const EARTH_RADIUS_M = 6371008.8;

const toRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the haversine distance between two `{lat, lng}` points. */
export const computeDistanceM = (from, to) => {
    const haversine =
        Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(toRadians(from.lat)) *
            Math.cos(toRadians(to.lat)) *
            Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
};

export const hasCoordinates = point => typeof point?.lat === "number";

/** Returns the distance between two points, or null when either has no coordinates. */
export const findDistanceM = (from, to) =>
    hasCoordinates(from) && hasCoordinates(to) ? computeDistanceM(from, to) : null;

/** Returns the straight-line length of the path through the `points` that have coordinates. */
export const computePathLengthM = points => {
    const path = points.filter(hasCoordinates);
    return path
        .slice(1)
        .reduce((sum, point, index) => sum + computeDistanceM(path[index], point), 0);
};

/** Returns true when a check-in at `position` (null without one) needs a reason. */
export const needsCheckInReason = (position, customer) =>
    position === null || findDistanceM(position, customer) > OFF_SITE_DISTANCE_M;
