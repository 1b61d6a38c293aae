import { createStore } from "zustand/vanilla";
import { createNotifications } from "../device";
import { PERMISSION_NAMES } from "../permissions";
import { deviceSettings, setPermissionStatus, simulateAppResume } from "./deviceSettings";

const NOTIFICATION_DURATION_MS = 5000;

/** What the simulated operating system shows over the app. `SystemOverlay` draws it. */
export const systemUiStore = createStore(() => ({ sheet: null, notification: null }));

export const closeSystemSheet = () => systemUiStore.setState({ sheet: null });

const showSystemSheet = async sheet => systemUiStore.setState({ sheet });

const showSettingsSheet = (detail, label, applySetting) =>
    showSystemSheet({
        title: "System settings",
        icon: "settings",
        heading: "Beatbook",
        detail,
        action: {
            label,
            onClick: () => {
                applySetting();
                simulateAppResume();
            },
        },
    });

/** A request is answered with "granted" unless the control panel has blocked the permission. */
export const browserPermissions = {
    getStatus: async name => deviceSettings.getState().permissions[name],
    request: async name => {
        if (deviceSettings.getState().permissions[name] === "denied") {
            setPermissionStatus(name, "granted");
        }
        return deviceSettings.getState().permissions[name];
    },
    openAppSettings: () =>
        showSettingsSheet("Location, notifications and camera", "Allow all", () =>
            PERMISSION_NAMES.forEach(name => setPermissionStatus(name, "granted")),
        ),
    openLocationSettings: () =>
        showSettingsSheet("Location services", "Turn on", () =>
            deviceSettings.setState({ isLocationEnabled: true }),
        ),
};

export const createBrowserNotifications = () => {
    const notifications = createNotifications();
    let timer;
    return {
        ...notifications,
        showNotification: async notification => {
            await notifications.showNotification(notification);
            systemUiStore.setState({ notification });
            clearTimeout(timer);
            timer = setTimeout(
                () => systemUiStore.setState({ notification: null }),
                NOTIFICATION_DURATION_MS,
            );
        },
    };
};

export const createBrowserShareSheet = fileSystem => {
    const shares = [];
    return {
        shares,
        shareFile: async file => {
            const { size } = fileSystem.readBlob(file.area, file.name);
            const href = await fileSystem.getFileUri(file.area, file.name);
            shares.push({ ...file, sizeBytes: size, uri: href });
            await showSystemSheet({
                title: "Share",
                icon: "file-text",
                heading: file.name,
                detail: `${Math.ceil(size / 1024)} KB`,
                download: { href, download: file.name },
            });
        },
        shareText: async ({ title, message }) => {
            shares.push({ title, message });
            await showSystemSheet({
                title: "Share",
                icon: "type",
                heading: title,
                detail: message,
            });
        },
    };
};

export const browserExternalApps = {
    callPhone: phone =>
        showSystemSheet({ title: "Phone", icon: "phone", heading: phone, detail: "Calling" }),
    openMap: ({ lat, lng, label }) =>
        showSystemSheet({ title: "Maps", icon: "map", heading: label, detail: `${lat}, ${lng}` }),
};
