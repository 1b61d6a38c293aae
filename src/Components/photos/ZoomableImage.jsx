import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import {
    GestureDetector,
    GestureHandlerRootView,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from "react-native-gesture-handler";
import { INITIAL_ZOOM, panZoom, scaleZoom } from "../../Domain/zoom";

const DOUBLE_TAP_SCALE = 2.5;

/** Fits the image at `uri` into its parent. A pinch or a double tap zooms it, and a drag pans. */
const ZoomableImage = ({ uri, label }) => {
    const [size, setSize] = useState({ width: 0, height: 0 });
    const [{ scale, x, y }, setZoom] = useState(INITIAL_ZOOM);

    const gesture = useSimultaneousGestures(
        usePinchGesture({
            onUpdate: ({ scaleChange, focalX, focalY }) =>
                setZoom(zoom => scaleZoom(zoom, scaleChange, { x: focalX, y: focalY }, size)),
        }),
        usePanGesture({
            averageTouches: true,
            onUpdate: ({ changeX, changeY }) =>
                setZoom(zoom => panZoom(zoom, { x: changeX, y: changeY }, size)),
        }),
        useTapGesture({
            numberOfTaps: 2,
            onActivate: point =>
                setZoom(zoom =>
                    zoom.scale > 1 ? INITIAL_ZOOM : scaleZoom(zoom, DOUBLE_TAP_SCALE, point, size),
                ),
        }),
    );

    // On Android a Modal is a window of its own, which the app's root view does not reach.
    return (
        <GestureHandlerRootView style={styles.fill}>
            <GestureDetector gesture={gesture}>
                <View style={styles.viewport} onLayout={event => setSize(event.nativeEvent.layout)}>
                    <Image
                        accessible
                        aria-label={label}
                        source={{ uri }}
                        resizeMode="contain"
                        style={[
                            styles.fill,
                            { transform: [{ translateX: x }, { translateY: y }, { scale }] },
                        ]}
                    />
                </View>
            </GestureDetector>
        </GestureHandlerRootView>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    viewport: { flex: 1, overflow: "hidden" },
});

export default ZoomableImage;
