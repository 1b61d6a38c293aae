// A zoom is `{scale, x, y}`: the content fills a viewport of `size`, is scaled about its centre,
// and is then moved by `x` and `y`. Points are measured from the viewport's top left corner.

const MAX_ZOOM_SCALE = 4;
export const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

const clampValue = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);

/** Moves the content by `change`, as far as it still covers the viewport. */
export const panZoom = ({ scale, x, y }, change, size) => {
    const clampOffset = (offset, length) =>
        clampValue(offset, ((1 - scale) * length) / 2, ((scale - 1) * length) / 2);
    return {
        scale,
        x: clampOffset(x + change.x, size.width),
        y: clampOffset(y + change.y, size.height),
    };
};

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` where it is. */
export const scaleZoom = (zoom, factor, focalPoint, size) => {
    const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
    const growth = scale / zoom.scale - 1;
    const change = {
        x: (zoom.x + size.width / 2 - focalPoint.x) * growth,
        y: (zoom.y + size.height / 2 - focalPoint.y) * growth,
    };
    return panZoom({ ...zoom, scale }, change, size);
};
