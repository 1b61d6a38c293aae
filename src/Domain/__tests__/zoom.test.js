import { INITIAL_ZOOM, panZoom, scaleZoom } from "../zoom";

const SIZE = { width: 400, height: 600 };
const CENTRE = { x: 200, y: 300 };

test("scaleZoom keeps the top left corner fixed when it is the focal point", () => {
    expect(scaleZoom(INITIAL_ZOOM, 2, { x: 0, y: 0 }, SIZE)).toEqual({ scale: 2, x: 200, y: 300 });
});

test("scaleZoom stops at four times", () => {
    expect(scaleZoom(INITIAL_ZOOM, 9, CENTRE, SIZE).scale).toBe(4);
});

test("scaling out fully returns to the initial zoom", () => {
    expect(scaleZoom({ scale: 2, x: 150, y: 80 }, 0.1, CENTRE, SIZE)).toEqual(INITIAL_ZOOM);
});

test("panZoom stops at the content's edge", () => {
    const zoom = panZoom({ scale: 2, x: 0, y: 0 }, { x: 500, y: -40 }, SIZE);

    expect(zoom).toEqual({ scale: 2, x: 200, y: -40 });
});
