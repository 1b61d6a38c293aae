import { useNavigation } from "@react-navigation/native";
import TileGrid from "../../Components/TileGrid";
import { isAllowed } from "../../Config/roles";
import { useProfile } from "../../Stores/useRecords";

/** Shows the `tiles` that the user's role allows. `badgeCounts` maps a route name to its badge. */
const ModuleTiles = ({ tiles, badgeCounts = {} }) => {
    const navigation = useNavigation();
    const { user } = useProfile();

    return (
        <TileGrid
            tiles={tiles
                .filter(tile => isAllowed(user, tile))
                .map(({ label, icon, tone, route, params }) => ({
                    label,
                    icon,
                    tone,
                    badgeCount: badgeCounts[route],
                    onPress: () => navigation.navigate(route, params),
                }))}
        />
    );
};

export default ModuleTiles;
