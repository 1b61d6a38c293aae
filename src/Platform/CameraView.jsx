import { useImperativeHandle } from "react";
import { Camera, CommonResolutions, usePhotoOutput } from "react-native-vision-camera";
import { useIsInForeground } from "../Stores/useIsInForeground";

// Photos are reduced to 1,600 px before upload, so a larger capture only costs time and memory.
const PHOTO_OPTIONS = { targetResolution: CommonResolutions.FHD_4_3, containerFormat: "jpeg" };

/** The back camera's preview. Mount it only after the camera permission is granted. */
const CameraView = ({ ref, style, onReady, onError }) => {
    const photoOutput = usePhotoOutput(PHOTO_OPTIONS);
    const isInForeground = useIsInForeground();

    useImperativeHandle(
        ref,
        () => ({
            async takePhoto() {
                const { filePath } = await photoOutput.capturePhotoToFile({}, {});
                return { uri: `file://${filePath}` };
            },
        }),
        [photoOutput],
    );

    return (
        <Camera
            style={style}
            device="back"
            outputs={[photoOutput]}
            isActive={isInForeground}
            onStarted={onReady}
            onError={onError}
        />
    );
};

export default CameraView;
