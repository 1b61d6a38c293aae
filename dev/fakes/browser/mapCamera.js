// A camera is `{x, y, scale}`: its centre in Web Mercator degrees, and pixels per degree.

const MIN_SCALE = 4;
const MAX_SCALE = 800_000;
const MAX_FIT_SCALE = 60_000;
const FIT_PADDING_PX = 44;
const RADIANS_PER_DEGREE = Math.PI / 180;

const clampScale = (scale, maximum) => Math.min(Math.max(scale, MIN_SCALE), maximum);

const projectPoint = ({ lat, lng }) => ({
    x: lng,
    y: -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
});

export const toPixel = (camera, size, point) => {
    const { x, y } = projectPoint(point);
    return {
        x: (x - camera.x) * camera.scale + size.width / 2,
        y: (y - camera.y) * camera.scale + size.height / 2,
    };
};

export const toCoordinates = (camera, size, pixel) => {
    const y = camera.y + (pixel.y - size.height / 2) / camera.scale;
    return {
        lat: Math.atan(Math.sinh(-y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE,
        lng: camera.x + (pixel.x - size.width / 2) / camera.scale,
    };
};

/** Returns the camera that shows all `points` in the part of `size` above `bottomInset`. */
export const fitCamera = (points, size, bottomInset) => {
    const projectedPoints = points.map(projectPoint);
    const measureAxis = (axis, lengthPx) => {
        const values = projectedPoints.map(point => point[axis]);
        const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
        const usablePx = Math.max(lengthPx - 2 * FIT_PADDING_PX, FIT_PADDING_PX);
        return { center: (minimum + maximum) / 2, scale: usablePx / (maximum - minimum) };
    };
    const horizontal = measureAxis("x", size.width);
    const vertical = measureAxis("y", size.height - bottomInset);
    const scale = clampScale(Math.min(horizontal.scale, vertical.scale), MAX_FIT_SCALE);
    return { x: horizontal.center, y: vertical.center + bottomInset / 2 / scale, scale };
};

export const panCamera = (camera, deltaX, deltaY) => ({
    ...camera,
    x: camera.x - deltaX / camera.scale,
    y: camera.y - deltaY / camera.scale,
});

/** Zooms around the centre of the area above `bottomInset`. */
export const zoomCamera = (camera, factor, bottomInset) => {
    const scale = clampScale(camera.scale * factor, MAX_SCALE);
    return panCamera({ ...panCamera(camera, 0, bottomInset / 2), scale }, 0, -bottomInset / 2);
};
