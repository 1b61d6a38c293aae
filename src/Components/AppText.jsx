import { Text } from "react-native";
import { colors, typography } from "../Config/theme";

const MAX_FONT_SCALE = 1.6;

/** `variant` is a key of `typography`. `color` is a key of `colors` or a tone's colour value. */
const AppText = ({ variant = "body", color = "text", align, style, ...textProps }) => (
    <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[typography[variant], { color: colors[color] ?? color, textAlign: align }, style]}
        {...textProps}
    />
);

export default AppText;
