import { render } from "@testing-library/react-native";
import { createRef } from "react";
import { Camera } from "react-native-vision-camera";
import { setAppState } from "../../../test/helpers/deviceEvents";
import CameraView from "../CameraView";

jest.mock("react-native-vision-camera", () => {
    const photoOutput = { capturePhotoToFile: async () => ({ filePath: "/tmp/photo.jpg" }) };
    return {
        Camera: jest.fn(() => null),
        CommonResolutions: {},
        usePhotoOutput: () => photoOutput,
    };
});

const getCameraProps = () => Camera.mock.lastCall[0];

test("takePhoto returns a file URI", async () => {
    const cameraRef = createRef();
    render(<CameraView ref={cameraRef} />);

    expect(await cameraRef.current.takePhoto()).toEqual({ uri: "file:///tmp/photo.jpg" });
});

test("the back camera reports its start and its errors", () => {
    const [onReady, onError] = [jest.fn(), jest.fn()];

    render(<CameraView onReady={onReady} onError={onError} />);

    expect(getCameraProps()).toMatchObject({
        device: "back",
        isActive: true,
        onStarted: onReady,
        onError,
    });
});

test("the camera is released in the background", async () => {
    render(<CameraView />);

    await setAppState("background");

    expect(getCameraProps().isActive).toBe(false);
});
