import { StyleSheet, View } from "react-native";
import { colors, radius, spacing, tones } from "../Config/theme";

const clampPercent = (percent, maximum) => Math.min(Math.max(percent || 0, 0), maximum);

/** `pendingPercent` is drawn after `percent` as a lighter segment. The sum is clamped to 100. */
const ProgressBar = ({ label, percent, pendingPercent = 0, tone = "primary" }) => {
    const filledPercent = clampPercent(percent, 100);
    const pendingWidth = `${clampPercent(pendingPercent, 100 - filledPercent)}%`;
    const backgroundColor = tones[tone].color;

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(filledPercent)}
            style={styles.track}
        >
            <View style={{ width: `${filledPercent}%`, backgroundColor }} />
            <View style={[styles.pending, { width: pendingWidth, backgroundColor }]} />
        </View>
    );
};

const styles = StyleSheet.create({
    track: {
        height: spacing.sm,
        flexDirection: "row",
        overflow: "hidden",
        borderRadius: radius.pill,
        backgroundColor: colors.border,
    },
    pending: { opacity: 0.35 },
});

export default ProgressBar;
