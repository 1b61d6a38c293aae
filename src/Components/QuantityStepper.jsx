import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { MAX_QUANTITY } from "../Config/constants";
import { colors, fonts, radius, sizes, spacing, typography } from "../Config/theme";
import Button from "./Button";
import IconButton from "./IconButton";

const MAX_FONT_SCALE = 1.3;

/** Calls `onChange` with an integer from 0 to 9999, where 0 removes the item. */
const QuantityStepper = ({ itemName, value, onChange }) => {
    // Holds "" or "0" while the user types, so that the field does not unmount mid-edit.
    const [incompleteText, setIncompleteText] = useState(null);

    const setQuantity = quantity => {
        setIncompleteText(null);
        onChange(quantity);
    };

    const applyText = text => {
        if (!/^\d*$/.test(text)) {
            return;
        }
        if (Number(text) === 0) {
            setIncompleteText(text);
        } else {
            setQuantity(Math.min(Number(text), MAX_QUANTITY));
        }
    };

    const finishEditing = () => (incompleteText ? setQuantity(0) : setIncompleteText(null));

    if (!value) {
        return (
            <Button
                isCompact
                variant="outline"
                label="Add"
                accessibilityLabel={`Add ${itemName}`}
                onPress={() => setQuantity(1)}
            />
        );
    }

    return (
        <View style={styles.stepper}>
            <View style={styles.fill} />
            <IconButton
                icon="minus"
                color="primary"
                label={`Decrease ${itemName}`}
                onPress={() => setQuantity(value - 1)}
            />
            <TextInput
                aria-label={`Quantity of ${itemName}`}
                value={incompleteText ?? String(value)}
                onChangeText={applyText}
                onBlur={finishEditing}
                inputMode="numeric"
                enterKeyHint="done"
                maxLength={String(MAX_QUANTITY).length}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                selectTextOnFocus
                style={styles.input}
            />
            <IconButton
                icon="plus"
                color="primary"
                label={`Increase ${itemName}`}
                isDisabled={value >= MAX_QUANTITY}
                onPress={() => setQuantity(value + 1)}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    // The touch targets extend 4 dp beyond the visible fill on every side.
    stepper: { flexDirection: "row", alignItems: "center", marginHorizontal: -spacing.xs },
    fill: {
        position: "absolute",
        inset: spacing.xs,
        borderRadius: radius.control,
        backgroundColor: colors.primaryTint,
    },
    input: {
        position: "relative",
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        marginHorizontal: -10,
        padding: 0,
        textAlign: "center",
        fontFamily: fonts.semibold,
        fontSize: typography.body.fontSize,
        color: colors.text,
    },
});

export default QuantityStepper;
