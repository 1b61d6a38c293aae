import {
    createBackgroundTask,
    createBattery,
    createConnectivity,
    createDocumentPicker,
    createExternalApps,
    createGallery,
    createImageResizer,
    createLiveSocket,
    createNotifications,
    createShareSheet,
} from "./device";
import { createFileSystem } from "./fileSystem";
import { createLocation } from "./location";
import { createPermissions } from "./permissions";
import { createKeyValueStorage, createSecureStorage } from "./storage";
import { CameraView, DatePicker, MapView } from "./views";

/**
 * Returns an in-memory platform whose capabilities also carry control handles for tests. To
 * simulate a restart, pass the previous `keyValueStorage`, `secureStorage` and `fileSystem`.
 */
export const createFakePlatform = ({ apiUrl = "http://127.0.0.1:0", ...overrides } = {}) => ({
    config: { apiUrl, appVersion: "1.0.0" },
    keyValueStorage: createKeyValueStorage(),
    secureStorage: createSecureStorage(),
    location: createLocation(),
    backgroundTask: createBackgroundTask(),
    permissions: createPermissions(),
    notifications: createNotifications(),
    battery: createBattery(),
    connectivity: createConnectivity(),
    gallery: createGallery(),
    imageResizer: createImageResizer(),
    fileSystem: createFileSystem(),
    documentPicker: createDocumentPicker(),
    shareSheet: createShareSheet(),
    externalApps: createExternalApps(),
    liveSocket: createLiveSocket(),
    CameraView,
    DatePicker,
    MapView,
    ...overrides,
});
