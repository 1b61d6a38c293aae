import { useId } from "react";

const TILE_SIZE = 480;
const ROTATION_DEGREES = -11;
const MAIN_ROADS = "M0 120H480M150 0V480";
const SIDE_ROADS =
    "M0 40H480M0 196H480M0 290H390M150 350H480M0 420H480" +
    "M60 0V480M236 40V420M310 0V196M310 290V480M390 0V480M456 120V350";

/** A repeating street pattern that moves with `camera`. It is decoration, not geography. */
const MapBackdrop = ({ camera, size }) => {
    const patternId = useId();
    // The pattern grows with the zoom and restarts at each doubling, so its density is constant.
    const zoom = 2 ** ((Math.log2(camera.scale) % 1) - 0.6);
    const angle = (ROTATION_DEGREES * Math.PI) / 180;
    const getOffset = degrees => -(((degrees * camera.scale) / zoom) % TILE_SIZE);
    const offsetX = getOffset(camera.x * Math.cos(angle) + camera.y * Math.sin(angle));
    const offsetY = getOffset(camera.y * Math.cos(angle) - camera.x * Math.sin(angle));

    return (
        <>
            <pattern
                id={patternId}
                width={TILE_SIZE}
                height={TILE_SIZE}
                patternUnits="userSpaceOnUse"
                patternTransform={
                    `translate(${size.width / 2} ${size.height / 2}) rotate(${ROTATION_DEGREES}) ` +
                    `scale(${zoom}) translate(${offsetX} ${offsetY})`
                }
            >
                <rect x="244" y="204" width="138" height="78" rx="10" fill="#D8E9DA" />
                <rect x="68" y="298" width="72" height="114" rx="10" fill="#D8E9DA" />
                <rect x="318" y="48" width="64" height="62" rx="24" fill="#D0E2F4" />
                <path d={SIDE_ROADS} stroke="#FFFFFF" strokeWidth="3.5" />
                <path d={MAIN_ROADS} stroke="#FFFFFF" strokeWidth="10" />
            </pattern>
            <rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </>
    );
};

export default MapBackdrop;
