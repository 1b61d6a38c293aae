import { StyleSheet } from "react-native";
import { colors } from "../../Config/theme";
import { hasCoordinates } from "../../Domain/geo";
import { usePlatform } from "../../Stores/PlatformContext";
import Card from "../Card";

/** Shows the customer's pin, and the user's `position` if given. Nothing without a map or a pin. */
const CustomerPinMap = ({ customer, position }) => {
    const { MapView } = usePlatform();
    if (!MapView || !hasCoordinates(customer)) {
        return null;
    }
    const createMarker = ({ lat, lng }, fields) => ({ lat, lng, color: colors.primary, ...fields });
    const markers = [
        createMarker(customer, { id: "shop", kind: "pin", title: customer.name }),
        position &&
            createMarker(position, { id: "user", kind: "person", label: "You", title: "You" }),
    ].filter(Boolean);

    return (
        <Card variant="flush">
            <MapView
                markers={markers}
                fitKey={markers.map(({ lat, lng }) => [lat, lng]).join()}
                isInteractive={false}
                style={position ? styles.tallMap : styles.map}
            />
        </Card>
    );
};

const styles = StyleSheet.create({ map: { height: 160 }, tallMap: { height: 320 } });

export default CustomerPinMap;
