import { deviceSettings } from "../fakes/browser/deviceSettings";

const METRES_PER_LATITUDE_DEGREE = 111_195;
const WALK_STEP_M = 20;
const STEP_INTERVAL_MS = 1000;

// Incremented by every movement, which ends the playback of the previous one.
let movementId = 0;

export const stopMovement = () => {
    movementId += 1;
};

/** `position` is `{lat, lng, accuracyM?, mocked?}`. */
export const setPosition = ({ lat, lng, accuracyM = 10, mocked = false }) => {
    stopMovement();
    deviceSettings.setState({ position: { lat, lng, accuracyM, mocked } });
};

const playSteps = async steps => {
    stopMovement();
    const ownMovementId = movementId;
    for (const { delayMs, ...position } of steps) {
        await new Promise(resolve => setTimeout(resolve, delayMs));
        if (movementId !== ownMovementId) {
            return;
        }
        deviceSettings.setState({ position });
    }
};

/** Moves north by one step a second, and resolves on arrival. */
export const walkNorth = distanceM => {
    const { lat, lng } = deviceSettings.getState().position;
    const stepCount = Math.ceil(distanceM / WALK_STEP_M);
    const stepDegrees = distanceM / stepCount / METRES_PER_LATITUDE_DEGREE;
    return playSteps(
        Array.from({ length: stepCount }, (_, index) => ({
            lat: lat + stepDegrees * (index + 1),
            lng,
            delayMs: STEP_INTERVAL_MS,
        })),
    );
};

const parseTrackPoints = gpxText =>
    [...new DOMParser().parseFromString(gpxText, "text/xml").querySelectorAll("trkpt")].map(
        element => ({
            lat: Number(element.getAttribute("lat")),
            lng: Number(element.getAttribute("lon")),
            timestamp: Date.parse(element.querySelector("time")?.textContent),
        }),
    );

const getLongitudeScale = ({ lat }) => Math.cos((lat * Math.PI) / 180);

/** Replays a GPX track at its recorded speed, moved to start at the current position. */
export const replayGpx = async gpxText => {
    const points = parseTrackPoints(gpxText);
    if (points.length === 0) {
        throw new Error("The file has no GPX track points.");
    }
    const [source] = points;
    const origin = deviceSettings.getState().position;
    const longitudeRatio = getLongitudeScale(source) / getLongitudeScale(origin);
    await playSteps(
        points.map((point, index) => ({
            lat: origin.lat + point.lat - source.lat,
            lng: origin.lng + (point.lng - source.lng) * longitudeRatio,
            delayMs: point.timestamp - points[index - 1]?.timestamp || STEP_INTERVAL_MS,
        })),
    );
};
