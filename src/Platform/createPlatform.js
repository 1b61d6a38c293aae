import { createBackgroundTask } from "./backgroundTask";
import { battery } from "./battery";
import CameraView from "./CameraView";
import { hasMapsKey, readConfig } from "./config";
import { connectivity } from "./connectivity";
import DatePicker from "./DatePicker";
import { documentPicker } from "./documentPicker";
import { externalApps } from "./externalApps";
import { fileSystem } from "./fileSystem";
import { gallery } from "./gallery";
import { imageResizer } from "./imageResizer";
import { keyValueStorage } from "./keyValueStorage";
import { liveSocket } from "./liveSocket";
import { location } from "./location";
import MapView from "./MapView";
import { notifications } from "./notifications";
import { permissions } from "./permissions";
import { secureStorage } from "./secureStorage";
import { shareSheet } from "./shareSheet";

/** Returns the phone's implementation of every capability that the app uses. */
export const createPlatform = () => ({
    config: readConfig(),
    backgroundTask: createBackgroundTask(),
    battery,
    connectivity,
    documentPicker,
    externalApps,
    fileSystem,
    gallery,
    imageResizer,
    keyValueStorage,
    liveSocket,
    location,
    notifications,
    permissions,
    secureStorage,
    shareSheet,
    CameraView,
    DatePicker,
    // Mounting a Google map without a key crashes natively, so screens show a list instead.
    MapView: hasMapsKey() ? MapView : null,
});
