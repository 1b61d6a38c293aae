import { Linking, Platform } from "react-native";
import {
    check,
    checkLocationAccuracy,
    checkMultiple,
    checkNotifications,
    openSettings,
    PERMISSIONS,
    request,
    requestMultiple,
    requestNotifications,
    RESULTS,
} from "react-native-permissions";

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_LOCATION = [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION];
const FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION = 29;
const FIRST_API_LEVEL_WITH_NOTIFICATION_PROMPT = 33;

const STATUS_BY_RESULT = {
    [RESULTS.GRANTED]: "granted",
    [RESULTS.LIMITED]: "granted",
    [RESULTS.DENIED]: "denied",
    [RESULTS.BLOCKED]: "blocked",
    [RESULTS.UNAVAILABLE]: "blocked",
};

const CHECK_CALLS = { one: check, many: checkMultiple, notifications: checkNotifications };
const REQUEST_CALLS = {
    one: request,
    many: requestMultiple,
    notifications: () => requestNotifications(["alert", "sound"]),
};

// A resolver takes CHECK_CALLS or REQUEST_CALLS and resolves to a status. Android reveals
// "blocked" only in reply to a request.
const androidResolvers = {
    async location(calls) {
        const results = await calls.many(ANDROID_LOCATION);
        const [fineStatus, coarseStatus] = ANDROID_LOCATION.map(
            permission => STATUS_BY_RESULT[results[permission]],
        );
        return fineStatus !== "granted" && coarseStatus === "granted" ? "approximate" : fineStatus;
    },

    // Android 11+ ignores a request that combines foreground and background location.
    async backgroundLocation(calls) {
        const permission =
            Platform.Version >= FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION
                ? ANDROID.ACCESS_BACKGROUND_LOCATION
                : ANDROID.ACCESS_FINE_LOCATION;
        return STATUS_BY_RESULT[await calls.one(permission)];
    },

    async notifications(calls) {
        const status = STATUS_BY_RESULT[(await calls.notifications()).status];
        const hasPrompt = Platform.Version >= FIRST_API_LEVEL_WITH_NOTIFICATION_PROMPT;
        return status === "denied" && !hasPrompt ? "blocked" : status;
    },

    camera: async calls => STATUS_BY_RESULT[await calls.one(ANDROID.CAMERA)],
};

const iosResolvers = {
    async location(calls) {
        const status = STATUS_BY_RESULT[await calls.one(IOS.LOCATION_WHEN_IN_USE)];
        // checkLocationAccuracy rejects unless location is granted.
        const isReduced = status === "granted" && (await checkLocationAccuracy()) === "reduced";
        return isReduced ? "approximate" : status;
    },

    backgroundLocation: async calls => STATUS_BY_RESULT[await calls.one(IOS.LOCATION_ALWAYS)],
    notifications: async calls => STATUS_BY_RESULT[(await calls.notifications()).status],
    camera: async calls => STATUS_BY_RESULT[await calls.one(IOS.CAMERA)],
};

const resolvers = Platform.OS === "android" ? androidResolvers : iosResolvers;

export const permissions = {
    getStatus: name => resolvers[name](CHECK_CALLS),

    request: name => resolvers[name](REQUEST_CALLS),

    openAppSettings: () => openSettings("application"),

    /** iOS has no public link to the system-wide location switch, so it opens the app's page. */
    openLocationSettings: () =>
        Platform.OS === "android"
            ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
            : openSettings("application"),
};
