import Feather from "@react-native-vector-icons/feather/static";
import { colors, iconSizes } from "../Config/theme";

/** A decorative Feather glyph. The control that contains it carries the accessible name. */
const Icon = ({ name, size = "medium", color = "text", style }) => (
    <Feather
        aria-hidden
        name={name}
        size={iconSizes[size]}
        color={colors[color] ?? color}
        style={style}
    />
);

export default Icon;
