import { Keyboard, StyleSheet, View } from "react-native";
import { sizes, spacing } from "../Config/theme";
import AppText from "./AppText";
import FieldFrame, { controlStyles } from "./FieldFrame";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Touchable from "./Touchable";

/** A form control that shows `text` and opens a picker. With `onClear` it can be emptied. */
const SelectBox = ({
    text,
    placeholder = "Choose",
    icon = "chevron-down",
    isDisabled = false,
    onPress,
    onClear,
    ...frameProps
}) => {
    const isClearable = Boolean(text && onClear) && !isDisabled;

    const openPicker = () => {
        Keyboard.dismiss();
        onPress();
    };

    return (
        <FieldFrame {...frameProps}>
            <View
                style={[
                    controlStyles.box,
                    frameProps.error && controlStyles.invalid,
                    isDisabled && controlStyles.readOnly,
                ]}
            >
                <Touchable
                    label={`${frameProps.label}: ${text || placeholder}`}
                    disabled={isDisabled}
                    onPress={openPicker}
                    style={styles.target}
                >
                    <AppText
                        color={text ? "text" : "textSecondary"}
                        numberOfLines={2}
                        style={styles.text}
                    >
                        {text || placeholder}
                    </AppText>
                    {!isClearable && !isDisabled && <Icon name={icon} color="textSecondary" />}
                </Touchable>
                {isClearable && (
                    <IconButton icon="x" label={`Clear ${frameProps.label}`} onPress={onClear} />
                )}
            </View>
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    target: {
        flex: 1,
        minHeight: sizes.touchTarget,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
    },
    text: { flex: 1 },
});

export default SelectBox;
