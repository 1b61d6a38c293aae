import { Pressable, StyleSheet } from "react-native";
import { opacity } from "../Config/theme";

/** The base of every control: a `Pressable` with a role, pressed feedback and a disabled look. */
const Touchable = ({ role = "button", label, isDisabled = false, style, ...pressableProps }) => (
    <Pressable
        role={role}
        aria-label={label}
        disabled={isDisabled}
        style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
        {...pressableProps}
    />
);

const styles = StyleSheet.create({
    pressed: { opacity: opacity.pressed },
    disabled: { opacity: opacity.disabled },
});

export default Touchable;
