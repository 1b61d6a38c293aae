import { useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import GoogleMap, { Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import { colors } from "../Config/theme";
import MapMarker from "./MapMarker";
import { computeRegion, toCoordinate } from "./mapRegion";

const ROUTE_WIDTH = 4;
const FIT_DURATION_MS = 400;
const MAX_PADDING_RATIO = 0.75;

const MapView = ({
    markers,
    route,
    fitKey,
    fitPoints,
    initialCenter,
    bottomInset = 0,
    isInteractive = true,
    onMarkerPress,
    onMapPress,
    style,
}) => {
    const mapRef = useRef(null);
    const [isReady, setIsReady] = useState(false);
    const [height, setHeight] = useState(0);
    const routeCoordinates = useMemo(() => (route ?? []).map(toCoordinate), [route]);

    const region = computeRegion(fitPoints ?? [...markers, ...(route ?? [])]);
    const [initialRegion] = useState(region ?? computeRegion(initialCenter ? [initialCenter] : []));

    // The Android SDK throws when asked to fit a region into a viewport without height.
    const canFit = isReady && height > 0;
    const bottomPadding = Math.min(bottomInset, height * MAX_PADDING_RATIO);

    // Only `fitKey` moves the camera. A live marker update must not undo the user's pan or zoom.
    const regionRef = useRef(region);
    useEffect(() => {
        regionRef.current = region;
    });
    useEffect(() => {
        if (canFit && regionRef.current) {
            mapRef.current.animateToRegion(regionRef.current, FIT_DURATION_MS);
        }
    }, [canFit, fitKey]);

    const reportMapPress = ({ nativeEvent: { coordinate } }) =>
        onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });

    return (
        <View
            style={style}
            pointerEvents={isInteractive ? "auto" : "none"}
            onLayout={event => setHeight(event.nativeEvent.layout.height)}
        >
            <GoogleMap
                ref={mapRef}
                style={StyleSheet.absoluteFill}
                provider={PROVIDER_GOOGLE}
                userInterfaceStyle="light"
                initialRegion={initialRegion}
                mapPadding={{ top: 0, right: 0, bottom: bottomPadding, left: 0 }}
                rotateEnabled={false}
                pitchEnabled={false}
                toolbarEnabled={false}
                moveOnMarkerPress={false}
                onMapReady={() => setIsReady(true)}
                onPress={reportMapPress}
                onPoiClick={reportMapPress}
            >
                {isReady && routeCoordinates.length > 1 && (
                    <Polyline
                        coordinates={routeCoordinates}
                        strokeColor={colors.primary}
                        strokeWidth={ROUTE_WIDTH}
                        lineCap="round"
                        lineJoin="round"
                    />
                )}
                {isReady &&
                    markers.map(marker => (
                        // A marker is drawn once, so a new appearance needs a new instance.
                        <MapMarker
                            key={[marker.id, marker.kind, marker.label, marker.color].join(":")}
                            marker={marker}
                            onPress={onMarkerPress}
                        />
                    ))}
            </GoogleMap>
        </View>
    );
};

export default MapView;
