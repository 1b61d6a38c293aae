import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../Config/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

const VARIANTS = {
    header: { track: colors.headerTrack, content: colors.onPrimary },
    surface: { track: colors.border, content: colors.textSecondary },
};

const SegmentedControl = ({ label, options, value, onChange, variant = "header" }) => {
    const { track, content } = VARIANTS[variant];

    return (
        <View role="tablist" aria-label={label} style={[styles.track, { backgroundColor: track }]}>
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        aria-selected={isSelected}
                        hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isSelected && styles.selected]}
                    >
                        <AppText
                            variant={isSelected ? "bodyStrong" : "bodyMedium"}
                            color={isSelected ? "primaryDark" : content}
                            numberOfLines={1}
                            adjustsFontSizeToFit
                        >
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    track: { flexDirection: "row", padding: spacing.xs, borderRadius: radius.control },
    segment: {
        flex: 1,
        minHeight: sizes.compactControl,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: spacing.xs,
        borderRadius: radius.control - 3,
    },
    selected: { backgroundColor: colors.surface },
});

export default SegmentedControl;
