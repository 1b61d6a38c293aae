import { act } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter } from "react-native";

const emitDeviceEvent = (eventName, payload) =>
    act(() => {
        DeviceEventEmitter.emit(eventName, payload);
    });

export const showKeyboard = height =>
    emitDeviceEvent("keyboardDidShow", { endCoordinates: { height } });

export const hideKeyboard = () => emitDeviceEvent("keyboardDidHide", {});

export const pressAndroidBack = () => emitDeviceEvent("hardwareBackPress", {});

/** Sets `currentState` of the Jest preset's `AppState` mock, and calls its remaining listeners. */
export const setAppState = appState =>
    act(async () => {
        AppState.currentState = appState;
        const { calls, results } = AppState.addEventListener.mock;
        calls
            .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
            .forEach(([, listener]) => listener(appState));
    });
