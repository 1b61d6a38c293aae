import { createElement, useEffect, useEffectEvent, useImperativeHandle } from "react";
import { SAMPLE_PHOTO_URI } from "./samplePhoto";

// These render named host elements and import nothing from react-native, so the fake platform
// also loads in plain Node. A test drives one with `fireEvent(getByTestId(...), "select", date)`.

export const CameraView = ({ ref, onReady, onError }) => {
    const reportReady = useEffectEvent(() => onReady?.());
    useImperativeHandle(ref, () => ({ takePhoto: async () => ({ uri: SAMPLE_PHOTO_URI }) }));
    useEffect(() => {
        reportReady();
    }, []);
    return createElement("CameraView", { testID: "camera-view", onError });
};

export const DatePicker = props => createElement("DatePicker", { testID: "date-picker", ...props });

export const MapView = props =>
    createElement(
        "MapView",
        { testID: "map-view", ...props },
        props.markers.map(marker =>
            createElement("MapMarker", {
                key: marker.id,
                accessible: true,
                role: "button",
                "aria-label": marker.title,
                onPress: () => props.onMarkerPress?.(marker.id),
            }),
        ),
    );
