import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, spacing } from "../Config/theme";
import AppText from "./AppText";
import FieldFrame, { controlStyles } from "./FieldFrame";
import IconButton from "./IconButton";

const COUNTER_THRESHOLD = 0.8;
const PASSWORD_PROPS = { autoCapitalize: "none", autoCorrect: false };

const getCounterText = (value, maxLength) =>
    value?.length >= maxLength * COUNTER_THRESHOLD ? `${value.length} of ${maxLength}` : undefined;

/** A controlled text input in a `FieldFrame`. Other props go to `TextInput`. */
const TextBox = ({
    label,
    accessibilityLabel = label,
    isOptional,
    hint,
    error,
    prefix,
    isPassword = false,
    isMultiline = false,
    isDisabled = false,
    onFocus,
    onBlur,
    style,
    ...inputProps
}) => {
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    const counterText = isMultiline && getCounterText(inputProps.value, inputProps.maxLength);

    return (
        <FieldFrame {...{ label, isOptional, error, style }} hint={counterText || hint}>
            <View
                style={[
                    controlStyles.box,
                    error ? controlStyles.invalid : isFocused && controlStyles.focused,
                    isDisabled && controlStyles.readOnly,
                ]}
            >
                {prefix ? (
                    <AppText color="textSecondary" style={styles.prefix}>
                        {prefix}
                    </AppText>
                ) : null}
                <TextInput
                    aria-label={accessibilityLabel}
                    aria-invalid={Boolean(error)}
                    placeholderTextColor={colors.textSecondary}
                    multiline={isMultiline}
                    readOnly={isDisabled}
                    secureTextEntry={isPassword && !isRevealed}
                    onFocus={event => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={event => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[controlStyles.input, isMultiline && styles.multiline]}
                    {...(isPassword && PASSWORD_PROPS)}
                    {...inputProps}
                />
                {isPassword && (
                    <IconButton
                        icon={isRevealed ? "eye-off" : "eye"}
                        label={isRevealed ? "Hide characters" : "Show characters"}
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                )}
            </View>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    prefix: { marginLeft: spacing.md, marginRight: -spacing.xs },

    multiline: {
        minHeight: 88,
        maxHeight: 160,
        paddingVertical: spacing.md,
        textAlignVertical: "top",
    },
});

export default TextBox;
