// The region is this many times the extent of its points, which keeps markers clear of the edges.
const MARGIN_FACTOR = 1.5;
// About 550 m of latitude: the extent shown around a single point.
const MIN_DELTA_DEGREES = 0.005;

const measureRange = values => {
    const minimum = Math.min(...values);
    const maximum = Math.max(...values);
    return {
        center: (minimum + maximum) / 2,
        delta: Math.max((maximum - minimum) * MARGIN_FACTOR, MIN_DELTA_DEGREES),
    };
};

/** Returns the react-native-maps region that shows all `points`, or undefined without any. */
export const computeRegion = points => {
    if (points.length === 0) {
        return undefined;
    }
    const latitudes = measureRange(points.map(point => point.lat));
    const longitudes = measureRange(points.map(point => point.lng));
    return {
        latitude: latitudes.center,
        longitude: longitudes.center,
        latitudeDelta: latitudes.delta,
        longitudeDelta: longitudes.delta,
    };
};

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
