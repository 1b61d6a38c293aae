import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import Card from "../../Components/Card";
import { colors } from "../../Config/theme";
import { hasCoordinates } from "../../Domain/geo";
import { usePlatform } from "../../Stores/PlatformContext";

const MARKER_COLORS = { VISITED: colors.success, SKIPPED: colors.warning, PENDING: colors.primary };

const BeatMap = ({ date, stops }) => {
    const { MapView } = usePlatform();
    const navigation = useNavigation();
    const markers = stops
        .map(({ customer, status }, index) => ({
            id: customer.id,
            lat: customer.lat,
            lng: customer.lng,
            kind: "visit",
            label: String(index + 1),
            color: MARKER_COLORS[status],
            title: `Stop ${index + 1}, ${customer.name}`,
        }))
        .filter(hasCoordinates);

    return (
        <Card variant="flush">
            <MapView
                markers={markers}
                route={markers}
                fitKey={date}
                onMarkerPress={customerId => navigation.navigate("CustomerDetail", { customerId })}
                style={styles.map}
            />
        </Card>
    );
};

const styles = StyleSheet.create({ map: { height: 260 } });

export default BeatMap;
