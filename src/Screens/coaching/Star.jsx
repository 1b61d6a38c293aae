import Svg, { Polygon } from "react-native-svg";
import { colors } from "../../Config/theme";

// The outline of Feather's star, drawn here because the icon font cannot fill it.
const STAR_POINTS =
    "12,2 15.09,8.26 22,9.27 17,14.14 18.18,21.02 12,17.77 5.82,21.02 7,14.14 2,9.27 8.91,8.26";

const Star = ({ isFilled, size }) => (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
        <Polygon
            points={STAR_POINTS}
            fill={isFilled ? colors.warning : "none"}
            stroke={isFilled ? colors.warning : colors.textSecondary}
            strokeWidth={1.25}
            strokeLinejoin="round"
        />
    </Svg>
);

export default Star;
