import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { spacing } from "../../Config/theme";
import { MAX_PHOTO_COUNT } from "../../Domain/forms/fieldRecordForms";
import {
    removeDraftPhotos,
    storeCapturedPhoto,
    storeDraftPhoto,
} from "../../Services/records/photos";
import { useAccount } from "../../Stores/ServicesContext";
import Banner from "../Banner";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import FieldFrame from "../FieldFrame";
import useErrorToast from "../useErrorToast";
import useOverlay from "../useOverlay";
import CameraModal from "./CameraModal";
import PhotoGrid from "./PhotoGrid";
import { CAMERA_FAILURE_MESSAGE, PHOTO_ERROR_MESSAGES } from "./photoMessages";
import useCameraPermission from "./useCameraPermission";

/** Holds the `photoUrls` of a `useRecordForm`, added from the camera or the gallery. */
const PhotoField = ({ form, isOptional = false }) => {
    const account = useAccount();
    const { gallery, permissions } = account.platform;
    const { field, fieldState } = useController({ control: form.control, name: "photoUrls" });
    const { isRefused, requestPermission } = useCameraPermission();
    const { showToast } = useOverlay();
    const withErrorToast = useErrorToast(PHOTO_ERROR_MESSAGES);
    const [isCameraOpen, setIsCameraOpen] = useState(false);
    const freeSlotCount = MAX_PHOTO_COUNT - field.value.length;

    // `field.value` would be stale here: photos arrive after awaited compression.
    const updateUrls = update => field.onChange(update(form.getValues("photoUrls")));

    const addPhoto = url => {
        updateUrls(urls => [...urls, url]);
        return url;
    };

    const removePhoto = withErrorToast(url => {
        updateUrls(urls => urls.filter(otherUrl => otherUrl !== url));
        return removeDraftPhotos(account, [url]);
    });

    const openCamera = withErrorToast(async () => {
        Keyboard.dismiss();
        setIsCameraOpen(await requestPermission());
    });

    const reportCameraFailure = () => {
        setIsCameraOpen(false);
        showToast(CAMERA_FAILURE_MESSAGE, { tone: "error" });
    };

    const pickPhotos = withErrorToast(() =>
        form.runBlockingTask(async () => {
            for (const { uri } of await gallery.pickPhotos(freeSlotCount)) {
                addPhoto(await storeDraftPhoto(account, uri));
            }
        }),
    );

    const storeCapture = uri =>
        form.runBlockingTask(async () => addPhoto(await storeCapturedPhoto(account, uri)));

    return (
        <FieldFrame
            label="Photos"
            isOptional={isOptional}
            hint={
                field.value.length > 0
                    ? `${field.value.length} of ${MAX_PHOTO_COUNT} added`
                    : `Add up to ${MAX_PHOTO_COUNT}.`
            }
            error={fieldState.error?.message}
        >
            <View style={styles.content}>
                {field.value.length > 0 && <PhotoGrid urls={field.value} onRemove={removePhoto} />}
                {freeSlotCount > 0 && (
                    <ButtonRow>
                        {!isRefused && (
                            <Button
                                label="Camera"
                                icon="camera"
                                variant="tint"
                                isDisabled={form.isBlocked}
                                onPress={openCamera}
                            />
                        )}
                        <Button
                            label="Gallery"
                            icon="image"
                            variant="tint"
                            isBusy={form.isBlocked}
                            onPress={pickPhotos}
                        />
                    </ButtonRow>
                )}
                {freeSlotCount > 0 && isRefused && (
                    <Banner
                        tone="neutral"
                        icon="camera-off"
                        message="Camera access is off."
                        action={{ label: "Settings", onPress: () => permissions.openAppSettings() }}
                    />
                )}
            </View>
            {isCameraOpen && (
                <CameraModal
                    onCapture={storeCapture}
                    onReject={removePhoto}
                    onError={reportCameraFailure}
                    onClose={() => setIsCameraOpen(false)}
                />
            )}
        </FieldFrame>
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.sm },
});

export default PhotoField;
