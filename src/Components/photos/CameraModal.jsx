import { useRef, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "../../Config/theme";
import { usePlatform } from "../../Stores/PlatformContext";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Touchable from "../Touchable";
import useAsyncAction from "../useAsyncAction";
import useErrorToast from "../useErrorToast";
import FullPhoto from "./FullPhoto";
import { PHOTO_ERROR_MESSAGES } from "./photoMessages";
import PhotoModal from "./PhotoModal";

const SHUTTER_SIZE = 72;

/**
 * `onCapture(uri)` adds the photo to the form and resolves with its URL. It is called before the
 * review, so that the photo survives the end of the app; `onReject(url)` takes it out again.
 */
const CameraModal = ({ onCapture, onReject, onError, onClose }) => {
    const { CameraView } = usePlatform();
    const withErrorToast = useErrorToast(PHOTO_ERROR_MESSAGES);
    const cameraRef = useRef(null);
    const [isReady, setIsReady] = useState(false);
    const [reviewedUrl, setReviewedUrl] = useState(null);

    const [capturePhoto, isCapturing] = useAsyncAction(
        withErrorToast(async () => {
            const { uri } = await cameraRef.current.takePhoto();
            setReviewedUrl(await onCapture(uri));
            setIsReady(false);
        }),
    );

    const retakePhoto = () => {
        onReject(reviewedUrl);
        setReviewedUrl(null);
    };

    const cancelReview = () => {
        onReject(reviewedUrl);
        onClose();
    };

    if (reviewedUrl) {
        const buttons = (
            <ButtonRow>
                <Button label="Retake" icon="rotate-ccw" variant="tint" onPress={retakePhoto} />
                <Button label="Use photo" icon="check" onPress={onClose} />
            </ButtonRow>
        );
        return (
            <PhotoModal title="Check the photo" onClose={cancelReview} footer={buttons}>
                <FullPhoto url={reviewedUrl} label="The photo you took" />
            </PhotoModal>
        );
    }

    const shutter = (
        <Touchable
            label="Take photo"
            isDisabled={!isReady}
            onPress={capturePhoto}
            style={styles.shutter}
        >
            <View style={styles.shutterFill}>
                {isCapturing && <ActivityIndicator aria-hidden color={colors.primary} />}
            </View>
        </Touchable>
    );
    return (
        <PhotoModal title="Camera" onClose={onClose} footer={shutter}>
            <CameraView
                ref={cameraRef}
                style={styles.camera}
                onReady={() => setIsReady(true)}
                onError={onError}
            />
        </PhotoModal>
    );
};

const styles = StyleSheet.create({
    camera: { flex: 1 },
    shutter: {
        alignSelf: "center",
        width: SHUTTER_SIZE,
        height: SHUTTER_SIZE,
        padding: spacing.xs,
        borderRadius: radius.pill,
        borderWidth: 3,
        borderColor: colors.onPrimary,
    },
    shutterFill: {
        flex: 1,
        justifyContent: "center",
        borderRadius: radius.pill,
        backgroundColor: colors.onPrimary,
    },
});

export default CameraModal;
