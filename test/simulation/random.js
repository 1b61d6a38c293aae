import { createHash } from "node:crypto";

/** Returns random draws that depend only on `label` and on the number of earlier draws. */
export const createRandom = label => {
    let drawCount = 0;
    const drawFraction = () =>
        createHash("sha256").update(`${label}/${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
    const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));
    return {
        drawInteger,
        drawBoolean: probability => drawFraction() < probability,
        drawElement: elements => elements[drawInteger(0, elements.length - 1)],
    };
};
