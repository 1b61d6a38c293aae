import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";
import Chip from "./Chip";
import FieldFrame from "./FieldFrame";

/** A single choice among a few `options` (`{value, label}`), shown as chips. */
const ChoiceField = ({ control, name, options, ...frameProps }) => {
    const { field, fieldState } = useController({ control, name });

    return (
        <FieldFrame error={fieldState.error?.message} {...frameProps}>
            <View role="radiogroup" aria-label={frameProps.label} style={styles.options}>
                {options.map(option => (
                    <Chip
                        key={option.value}
                        label={option.label}
                        isSelected={option.value === field.value}
                        onPress={() => field.onChange(option.value)}
                    />
                ))}
            </View>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    options: {
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: spacing.sm,
        marginVertical: -spacing.xs,
    },
});

export default ChoiceField;
