import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "../Config/theme";

// The paths of assets/logo.svg.
const LEFT_PAGE =
    "M11 44C25 44 37 52 45.5 66V90C36 83 24 79.5 11 79.5A3 3 0 0 1 8 76.5V47A3 3 0 0 1 11 44Z";
const RIGHT_PAGE =
    "M85 44C71 44 59 52 50.5 66V90C60 83 72 79.5 85 79.5A3 3 0 0 0 88 76.5V47A3 3 0 0 0 85 44Z";
const PIN =
    "M48 6A19 19 0 0 1 67 25C67 37 55.5 47.5 48 56C40.5 47.5 29 37 29 25A19 19 0 0 1 48 6Z" +
    "M48 17.5A7.5 7.5 0 0 0 48 32.5A7.5 7.5 0 0 0 48 17.5Z";

/** The brand mark, for blue backgrounds. */
const Logo = ({ size = 72 }) => (
    <View accessible role="img" aria-label="Beatbook">
        <Svg width={size} height={size} viewBox="0 0 96 96">
            <Path d={LEFT_PAGE} fill={colors.onPrimary} />
            <Path d={RIGHT_PAGE} fill={colors.onPrimary} />
            <Path d={PIN} fill={colors.accent} fillRule="evenodd" />
        </Svg>
    </View>
);

export default Logo;
