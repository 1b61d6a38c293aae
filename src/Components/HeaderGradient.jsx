import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { colors } from "../Config/theme";

/** Fills its parent with the brand gradient. */
const HeaderGradient = () => {
    const gradientId = useId();

    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
            <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                        <Stop offset="0" stopColor={colors.primaryDark} />
                        <Stop offset="1" stopColor={colors.primaryLight} />
                    </LinearGradient>
                </Defs>
                <Rect width="1" height="1" fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
};

const styles = StyleSheet.create({
    background: { backgroundColor: colors.primary, pointerEvents: "none" },
});

export default HeaderGradient;
