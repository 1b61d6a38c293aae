import { useEffect, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Marker } from "react-native-maps";
import Svg, { Circle, Path } from "react-native-svg";
import { colors, radius, typography } from "../Config/theme";
import { toCoordinate } from "./mapRegion";

// While `tracksViewChanges` is on, the map redraws a marker every 40 ms. This is long enough for
// the marker's view to be laid out once.
const REDRAW_DURATION_MS = 500;
const PIN_PATH =
    "M16 1.5A14 14 0 0 1 30 15.5C30 25 21 33 16 40C11 33 2 25 2 15.5A14 14 0 0 1 16 1.5Z";

const Disc = ({ label, color, style }) => (
    <View style={[styles.disc, style, { backgroundColor: color }]}>
        <Text allowFontScaling={false} style={styles.label}>
            {label}
        </Text>
    </View>
);

const PersonGlyph = ({ label, color }) => (
    <View style={styles.person}>
        <View style={[styles.halo, { backgroundColor: color }]} />
        <Disc label={label} color={color} style={styles.personDisc} />
    </View>
);

const VisitGlyph = ({ label, color }) => (
    <Disc label={label} color={color} style={styles.visitDisc} />
);

const PinGlyph = ({ color }) => (
    <Svg width={32} height={42}>
        <Path d={PIN_PATH} fill={color} stroke={colors.surface} strokeWidth={2} />
        <Circle cx={16} cy={15.5} r={5} fill={colors.surface} />
    </Svg>
);

// Every kind is a custom view: Android's `pinColor` keeps only the hue, so grey would be red.
const APPEARANCE_BY_KIND = {
    person: { Glyph: PersonGlyph, anchor: { x: 0.5, y: 0.5 }, zIndex: 3 },
    pin: { Glyph: PinGlyph, anchor: { x: 0.5, y: 1 }, zIndex: 2 },
    visit: { Glyph: VisitGlyph, anchor: { x: 0.5, y: 0.5 }, zIndex: 1 },
};

/** Follows changes to the marker's position, but draws its appearance only when it mounts. */
const MapMarker = ({ marker, onPress }) => {
    const [isRedrawing, setIsRedrawing] = useState(true);
    const { Glyph, anchor, zIndex } = APPEARANCE_BY_KIND[marker.kind];

    useEffect(() => {
        const timeoutId = setTimeout(() => setIsRedrawing(false), REDRAW_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, []);

    return (
        <Marker
            coordinate={toCoordinate(marker)}
            anchor={anchor}
            zIndex={zIndex}
            title={marker.title}
            tracksViewChanges={isRedrawing}
            onPress={() => onPress?.(marker.id)}
        >
            {/* The map takes its snapshot from one native child, so this view must not be flattened. */}
            <View collapsable={false}>
                <Glyph label={marker.label} color={marker.color} />
            </View>
        </Marker>
    );
};

const styles = StyleSheet.create({
    person: { width: 52, height: 52, alignItems: "center", justifyContent: "center" },
    halo: { position: "absolute", width: 52, height: 52, borderRadius: radius.pill, opacity: 0.2 },
    disc: {
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
        borderColor: colors.surface,
    },
    personDisc: { width: 38, height: 38, borderWidth: 3 },
    visitDisc: { width: 26, height: 26, borderWidth: 2 },
    label: { ...typography.captionStrong, color: colors.onPrimary, includeFontPadding: false },
});

export default MapMarker;
