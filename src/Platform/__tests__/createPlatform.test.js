import Config from "react-native-config";
import { createPlatform } from "../createPlatform";
import MapView from "../MapView";

jest.mock("@bam.tech/react-native-image-resizer", () => ({}));
jest.mock("@dr.pogodin/react-native-fs", () => ({}));
jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));
jest.mock("@react-native-async-storage/async-storage", () => ({ createAsyncStorage: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("@react-native-community/geolocation", () => ({}));
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("@react-native-documents/picker", () => ({}));
jest.mock("react-native-background-actions", () => ({}));
jest.mock("react-native-config", () => ({ API_URL: "https://beatbook.example.com" }));
jest.mock("react-native-device-info", () => ({ getVersion: jest.fn() }));
jest.mock("react-native-image-picker", () => ({}));
jest.mock("react-native-keychain", () => ({ ACCESSIBLE: {}, STORAGE_TYPE: {} }));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-permissions", () => require("react-native-permissions/mock"));
jest.mock("react-native-share", () => ({}));
jest.mock("react-native-vision-camera", () => ({ CommonResolutions: {} }));

test("MapView is null without a Maps key", () => {
    Config.GOOGLE_MAPS_API_KEY = "";

    expect(createPlatform().MapView).toBeNull();
});

test("MapView is the Google map with a Maps key", () => {
    Config.GOOGLE_MAPS_API_KEY = "key";

    expect(createPlatform().MapView).toBe(MapView);
});
