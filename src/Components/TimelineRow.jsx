import { StyleSheet, View } from "react-native";
import { colors, radius, spacing, tones } from "../Config/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import ListRow from "./ListRow";

const MARKER_SIZE = 28;

/** A `ListRow` on a vertical line. Its marker shows `icon`, or else `marker` (a number). */
const TimelineRow = ({
    marker,
    icon,
    tone = "neutral",
    isFilled = false,
    isFirst = false,
    isLast = false,
    ...rowProps
}) => {
    const { color, tint } = tones[tone];
    const contentColor = isFilled ? colors.onPrimary : color;

    return (
        <View style={styles.row}>
            <View style={styles.rail}>
                <View style={[styles.segment, !isFirst && styles.line]} />
                <View style={[styles.marker, { backgroundColor: isFilled ? color : tint }]}>
                    {icon ? (
                        <Icon name={icon} size="tiny" color={contentColor} />
                    ) : (
                        <AppText
                            variant="captionStrong"
                            color={contentColor}
                            allowFontScaling={false}
                        >
                            {marker}
                        </AppText>
                    )}
                </View>
                <View style={[styles.segment, !isLast && styles.line]} />
            </View>
            <ListRow hasChevron={false} {...rowProps} style={styles.content} />
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.md },
    rail: { alignItems: "center" },
    segment: { flex: 1 },
    line: { width: 2, backgroundColor: colors.border },
    marker: {
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
    },
    content: { flex: 1 },
});

export default TimelineRow;
