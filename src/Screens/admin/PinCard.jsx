import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { AppError } from "../../Api/errors";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import Card from "../../Components/Card";
import StatusChip from "../../Components/StatusChip";
import TextField from "../../Components/TextField";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { radius } from "../../Config/theme";
import { formatPin, parsePin } from "../../Domain/forms/customerForm";
import { usePlatform } from "../../Stores/PlatformContext";
import { useAccount } from "../../Stores/ServicesContext";
import PinSheet, { createPinMarkers } from "./PinSheet";

const POSITION_MESSAGES = {
    permission_required: "Allow precise location in your phone's settings, then try again.",
    position_unavailable: "Couldn't find your position. Check that location is on and try again.",
};

/** Sets the form's `pin` text by typing, on the map or from the current position. */
const PinCard = ({ control, isPinFromField }) => {
    const { MapView, permissions } = usePlatform();
    const { positionSource } = useAccount();
    const { showToast } = useOverlay();
    const withErrorToast = useErrorToast(POSITION_MESSAGES);
    const { field, fieldState } = useController({ control, name: "pin" });
    const [isMapOpen, setIsMapOpen] = useState(false);
    const pin = parsePin(field.value);
    const setPin = point => field.onChange(formatPin(point));

    const pinCurrentPosition = withErrorToast(async () => {
        const status = await permissions.request("location");
        if (status !== "granted") {
            throw new AppError("permission_required", `location permission status=${status}`);
        }
        const position = await positionSource.findPosition();
        if (!position) {
            throw new AppError("position_unavailable", "findPosition timed out");
        }
        setPin(position);
        showToast(`Pinned here, accurate to ${Math.ceil(position.accuracyM)} m`);
    });

    return (
        <Card
            title="Map pin"
            trailing={
                isPinFromField &&
                !fieldState.isDirty && <StatusChip label="Set in the field" tone="primary" />
            }
        >
            {MapView && pin && (
                <View style={styles.preview}>
                    <MapView
                        isInteractive={false}
                        markers={createPinMarkers(pin)}
                        fitKey={field.value}
                        style={styles.map}
                    />
                </View>
            )}
            <TextField
                isOptional
                control={control}
                name="pin"
                label="Latitude, longitude"
                placeholder="For example 12.9716, 77.5946"
                keyboardType="numbers-and-punctuation"
                autoCorrect={false}
                hint={pin ? undefined : "Left empty, the first accurate check-in sets the pin."}
            />
            <ButtonRow>
                {MapView && (
                    <Button
                        variant="tint"
                        icon="map"
                        label="On map"
                        onPress={() => setIsMapOpen(true)}
                    />
                )}
                <Button
                    variant="tint"
                    icon="crosshair"
                    label="I'm here"
                    onPress={pinCurrentPosition}
                />
            </ButtonRow>
            {isMapOpen && (
                <PinSheet
                    control={control}
                    initialPin={pin}
                    onSelect={setPin}
                    onClose={() => setIsMapOpen(false)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    preview: { height: 140, borderRadius: radius.control, overflow: "hidden" },
    map: { flex: 1 },
});

export default PinCard;
