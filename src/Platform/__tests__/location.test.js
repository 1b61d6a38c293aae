import Geolocation from "@react-native-community/geolocation";
import { Platform } from "react-native";
import { location } from "../location";

jest.mock("@react-native-community/geolocation", () => ({
    setRNConfiguration: jest.fn(),
    watchPosition: jest.fn(() => 1000),
    clearWatch: jest.fn(),
}));
jest.mock("react-native-device-info", () => ({ isLocationEnabled: async () => false }));

const onPosition = jest.fn();
const onError = jest.fn();
const emitFix = fix => Geolocation.watchPosition.mock.lastCall[0](fix);

beforeEach(() => jest.clearAllMocks());

test("watchPosition uses the fused provider, and the always request only on iOS", () => {
    location.watchPosition(onPosition, onError);

    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
        skipPermissionRequests: Platform.select({ android: true, ios: false }),
        authorizationLevel: "always",
        locationProvider: "playServices",
    });
});

test("watchPosition requests fresh precise fixes also from a stationary phone", () => {
    location.watchPosition(onPosition, onError);

    expect(Geolocation.watchPosition).toHaveBeenCalledWith(expect.any(Function), onError, {
        enableHighAccuracy: true,
        distanceFilter: 0,
        maximumAge: 0,
        interval: 15000,
        fastestInterval: 10000,
    });
});

test("watchPosition translates a fix", () => {
    location.watchPosition(onPosition, onError);

    emitFix({
        coords: { latitude: 12.97, longitude: 77.59, accuracy: 8 },
        timestamp: 1000.6,
        mocked: true,
    });

    expect(onPosition).toHaveBeenCalledWith({
        lat: 12.97,
        lng: 77.59,
        accuracyM: 8,
        timestamp: 1001,
        mocked: true,
    });
});

test("watchPosition drops a fix with a negative accuracy", () => {
    location.watchPosition(onPosition, onError);

    emitFix({ coords: { latitude: 0, longitude: 0, accuracy: -1 }, timestamp: 1000 });

    expect(onPosition).not.toHaveBeenCalled();
});

test("the function that watchPosition returns clears the watch", () => {
    const stopWatching = location.watchPosition(onPosition, onError);

    stopWatching();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});

test("isLocationEnabled reports the system-wide switch", async () => {
    expect(await location.isLocationEnabled()).toBe(false);
});
