import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../Config/theme";
import AppText from "./AppText";
import FieldFrame from "./FieldFrame";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A boolean field. The whole row is the switch, so its label is part of the touch target. */
const SwitchField = ({ control, name, label, hint }) => {
    const { field, fieldState } = useController({ control, name });
    const isOn = Boolean(field.value);

    return (
        <FieldFrame error={fieldState.error?.message}>
            <Touchable
                role="switch"
                label={label}
                aria-checked={isOn}
                onPress={() => field.onChange(!isOn)}
                style={styles.row}
            >
                <View style={styles.text}>
                    <AppText variant="bodyMedium">{label}</AppText>
                    {hint ? (
                        <AppText variant="caption" color="textSecondary">
                            {hint}
                        </AppText>
                    ) : null}
                </View>
                <View style={[styles.track, isOn && styles.trackOn]}>
                    <View style={styles.thumb}>
                        {isOn && <Icon name="check" size="tiny" color="primary" />}
                    </View>
                </View>
            </Touchable>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.touchTarget,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
    },
    text: { flex: 1 },
    track: {
        width: 50,
        padding: 3,
        borderRadius: radius.pill,
        backgroundColor: colors.textSecondary,
    },
    trackOn: { alignItems: "flex-end", backgroundColor: colors.primary },
    thumb: {
        width: 24,
        height: 24,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
        backgroundColor: colors.surface,
    },
});

export default SwitchField;
