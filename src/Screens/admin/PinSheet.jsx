import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import BottomSheet from "../../Components/BottomSheet";
import Button from "../../Components/Button";
import { formatCoordinates } from "../../Config/formatters";
import { colors } from "../../Config/theme";
import { hasCoordinates } from "../../Domain/geo";
import { usePlatform } from "../../Stores/PlatformContext";
import { useRecords } from "../../Stores/useRecords";

export const createPinMarkers = pin =>
    pin ? [{ id: "pin", kind: "pin", title: "Customer's pin", color: colors.primary, ...pin }] : [];

/** Picks a point on the map. Without `initialPin` it opens on a customer of the form's territory. */
const PinSheet = ({ control, initialPin, onSelect, onClose }) => {
    const { MapView } = usePlatform();
    const [pin, setPin] = useState(initialPin);
    const territoryId = useWatch({ control, name: "territoryId" });
    const pinnedCustomers = useRecords("customers").filter(hasCoordinates);
    const nearbyCustomer =
        pinnedCustomers.find(customer => customer.territoryId === territoryId) ??
        pinnedCustomers[0];

    const confirmPin = () => {
        onSelect(pin);
        onClose();
    };

    return (
        <BottomSheet
            title="Place the pin"
            subtitle={pin ? formatCoordinates(pin) : "Tap the map where the shop is"}
            isScrollable={false}
            onClose={onClose}
            footer={<Button label="Use this pin" isDisabled={!pin} onPress={confirmPin} />}
        >
            <MapView
                markers={createPinMarkers(pin)}
                initialCenter={nearbyCustomer}
                onMapPress={setPin}
                style={styles.map}
            />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    map: { flex: 1 },
});

export default PinSheet;
