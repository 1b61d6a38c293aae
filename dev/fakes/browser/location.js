import { deviceSettings } from "./deviceSettings";

const FIX_INTERVAL_MS = 1000;

const findFailure = ({ isLocationEnabled, permissions }) => {
    if (!isLocationEnabled) {
        return new Error("location services are disabled");
    }
    return ["granted", "approximate"].includes(permissions.location)
        ? null
        : new Error(`location permission status=${permissions.location}`);
};

/** Reports the simulated position every second, and at once when a setting changes. */
export const browserLocation = {
    watchPosition: (onPosition, onError) => {
        const reportFix = () => {
            const settings = deviceSettings.getState();
            const failure = findFailure(settings);
            if (failure) {
                onError(failure);
                return;
            }
            const accuracyM = settings.permissions.location === "approximate" ? 2000 : 10;
            onPosition({ accuracyM, mocked: false, ...settings.position, timestamp: Date.now() });
        };

        const firstFixTimer = setTimeout(reportFix);
        const interval = setInterval(reportFix, FIX_INTERVAL_MS);
        const unsubscribe = deviceSettings.subscribe(reportFix);
        return () => {
            clearTimeout(firstFixTimer);
            clearInterval(interval);
            unsubscribe();
        };
    },
    isLocationEnabled: async () => deviceSettings.getState().isLocationEnabled,
};
