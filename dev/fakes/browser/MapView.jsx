import { useRef, useState } from "react";
import { View } from "react-native";
import { DEFAULT_POSITION } from "../location";
import MapBackdrop from "./MapBackdrop";
import { fitCamera, panCamera, toCoordinates, toPixel, zoomCamera } from "./mapCamera";

const TAP_TOLERANCE_PX = 4;
const WHEEL_PIXELS_PER_DOUBLING = 400;

const Marker = ({ marker, pixel, onPress }) => (
    <div
        role={onPress ? "button" : "img"}
        tabIndex={onPress ? 0 : undefined}
        aria-label={marker.title}
        data-color={marker.color}
        className={`map-marker map-marker-${marker.kind}`}
        style={{ left: pixel.x, top: pixel.y, "--marker-color": marker.color }}
        onClick={() => onPress?.(marker.id)}
        onKeyDown={event => event.key === "Enter" && onPress(marker.id)}
    >
        <span data-label={marker.kind === "pin" ? "" : marker.label} />
    </div>
);

const MapCanvas = ({
    size,
    markers,
    route = [],
    fitKey,
    fitPoints = [...markers, ...route],
    initialCenter,
    bottomInset = 0,
    isInteractive = true,
    onMarkerPress,
    onMapPress,
}) => {
    const [view, setView] = useState(null);
    const dragRef = useRef(null);

    if (!view || view.fitKey !== fitKey) {
        const points = fitPoints.length > 0 ? fitPoints : [initialCenter ?? DEFAULT_POSITION];
        setView({ fitKey, camera: fitCamera(points, size, bottomInset) });
        return null;
    }

    const { camera } = view;
    const setCamera = nextCamera => setView({ fitKey, camera: nextCamera });
    const zoomMap = factor => setCamera(zoomCamera(camera, factor, bottomInset));
    const getDragDelta = event => [
        event.clientX - dragRef.current.x,
        event.clientY - dragRef.current.y,
    ];

    const gestureProps = {
        onPointerDown: event => {
            event.currentTarget.setPointerCapture(event.pointerId);
            dragRef.current = { x: event.clientX, y: event.clientY, camera };
        },
        onPointerMove: event =>
            dragRef.current && setCamera(panCamera(dragRef.current.camera, ...getDragDelta(event))),
        onPointerUp: event => {
            if (dragRef.current && Math.hypot(...getDragDelta(event)) <= TAP_TOLERANCE_PX) {
                const { left, top } = event.currentTarget.getBoundingClientRect();
                const pixel = { x: event.clientX - left, y: event.clientY - top };
                onMapPress?.(toCoordinates(camera, size, pixel));
            }
            dragRef.current = null;
        },
        onWheel: event => zoomMap(2 ** (-event.deltaY / WHEEL_PIXELS_PER_DOUBLING)),
    };

    const routePoints = route
        .map(point => toPixel(camera, size, point))
        .map(({ x, y }) => `${x},${y}`)
        .join(" ");

    return (
        <div className="map" data-interactive={isInteractive}>
            <svg role="img" aria-label="Map" {...(isInteractive && gestureProps)}>
                <MapBackdrop camera={camera} size={size} />
                <polyline className="map-route-casing" points={routePoints} />
                <polyline className="map-route" points={routePoints} />
            </svg>
            {markers.map(marker => (
                <Marker
                    key={marker.id}
                    marker={marker}
                    pixel={toPixel(camera, size, marker)}
                    onPress={onMarkerPress}
                />
            ))}
            {isInteractive && (
                <div className="map-zoom">
                    <button aria-label="Zoom in" onClick={() => zoomMap(2)}>
                        +
                    </button>
                    <button aria-label="Zoom out" onClick={() => zoomMap(0.5)}>
                        −
                    </button>
                </div>
            )}
        </div>
    );
};

/** Draws the app's markers and route at their true relative positions, without map tiles. */
const MapView = ({ style, ...mapProps }) => {
    const [size, setSize] = useState(null);

    return (
        <View style={style} onLayout={event => setSize(event.nativeEvent.layout)}>
            {size?.height > 0 && <MapCanvas size={size} {...mapProps} />}
        </View>
    );
};

export default MapView;
