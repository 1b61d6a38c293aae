import { version } from "../../../package.json";
import { createBackgroundTask, createBattery } from "../device";
import { createFileSystem } from "../fileSystem";
import { createKeyValueStorage, createSecureStorage } from "../storage";
import CameraView from "./CameraView";
import DatePicker from "./DatePicker";
import { deviceSettings } from "./deviceSettings";
import { openIndexedDbStore } from "./indexedDbStore";
import { browserLocation } from "./location";
import "./map.css";
import MapView from "./MapView";
import { browserDocumentPicker, browserGallery, browserImageResizer } from "./media";
import { createBrowserConnectivity, fetchSimulatedResponse, openSocket } from "./network";
import "./system.css";
import {
    browserExternalApps,
    browserPermissions,
    createBrowserNotifications,
    createBrowserShareSheet,
} from "./systemUi";

export const createBrowserPlatform = async ({ apiUrl }) => {
    const [valueStore, secretStore, fileStore] = await Promise.all(
        ["values", "secrets", "files"].map(openIndexedDbStore),
    );
    const fileSystem = createFileSystem({
        store: fileStore,
        createUri: (_path, blob = new Blob()) => URL.createObjectURL(blob),
        fetchResponse: fetchSimulatedResponse,
    });

    return {
        config: { apiUrl, appVersion: version },
        keyValueStorage: createKeyValueStorage(valueStore),
        secureStorage: createSecureStorage(secretStore),
        location: browserLocation,
        backgroundTask: createBackgroundTask(),
        permissions: browserPermissions,
        notifications: createBrowserNotifications(),
        battery: createBattery(),
        connectivity: createBrowserConnectivity(),
        gallery: browserGallery,
        imageResizer: browserImageResizer,
        fileSystem,
        documentPicker: browserDocumentPicker,
        shareSheet: createBrowserShareSheet(fileSystem),
        externalApps: browserExternalApps,
        liveSocket: { openSocket },
        CameraView,
        DatePicker,
        MapView: deviceSettings.getState().hasMapsKey ? MapView : null,
    };
};
