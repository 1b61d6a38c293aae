import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { drawShelf } from "./drawShelf";
import { encodeJpeg } from "./media";

// Larger than the app's upload limit, so that a photo goes through resizing.
const SENSOR_SIZE = { width: 1620, height: 2160 };

let photoCount = 0;

const CameraView = ({ ref, style, onReady }) => {
    const canvasRef = useRef(null);
    const reportReady = useEffectEvent(() => onReady?.());

    useEffect(() => {
        drawShelf(canvasRef.current, photoCount);
        reportReady();
    }, []);

    useImperativeHandle(ref, () => ({
        takePhoto: async () => {
            photoCount += 1;
            return { uri: URL.createObjectURL(await encodeJpeg(canvasRef.current, 90)) };
        },
    }));

    return (
        <View style={style}>
            <canvas ref={canvasRef} className="camera-canvas" {...SENSOR_SIZE} />
        </View>
    );
};

export default CameraView;
