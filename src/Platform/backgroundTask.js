import { AppRegistry, Platform } from "react-native";
import BackgroundService from "react-native-background-actions";
import { colors } from "../Config/theme";

const TASK_NAME = "DutyTracking";
// The library resolves before the Android service starts, and does not report a refused start.
const SERVICE_START_TIMEOUT_MS = 15_000;

/**
 * Keeps JavaScript running in the background. On Android that takes a foreground service, which lives as
 * long as its headless task is pending. On iOS, location updates keep the process running.
 */
export const createBackgroundTask = () => {
    let isStarted = false;
    let isServiceRunning = false;
    let requestTimestamp = 0;
    const stopListeners = [];

    const waitUntilStopped = () => new Promise(resolve => stopListeners.push(resolve));

    const hasRequestTimedOut = () =>
        Platform.OS === "android" && Date.now() - requestTimestamp > SERVICE_START_TIMEOUT_MS;

    const runHeadlessTask = async services => {
        isServiceRunning = true;
        // A rejected task would leave the service and its notification running.
        await Promise.allSettled([services.ready]);
        if (isStarted || services.isTracking()) {
            await waitUntilStopped();
        }
        isServiceRunning = false;
    };

    return {
        /** Registers the task that Android runs after start() and again after process death. */
        registerHeadlessTask(services) {
            AppRegistry.registerHeadlessTask(TASK_NAME, () => () => runHeadlessTask(services));
        },

        async start({ title, description }) {
            const isAlreadyRunning = isServiceRunning || (isStarted && !hasRequestTimedOut());
            isStarted = true;
            if (isAlreadyRunning) {
                return;
            }
            requestTimestamp = Date.now();
            try {
                await BackgroundService.start(waitUntilStopped, {
                    taskName: TASK_NAME,
                    taskTitle: title,
                    taskDesc: description,
                    taskIcon: { name: "ic_notification", type: "drawable" },
                    color: colors.primary,
                    // Android 14+ crashes unless this repeats the type in the manifest.
                    foregroundServiceType: ["location"],
                });
            } catch (error) {
                isStarted = false;
                throw error;
            }
        },

        /**
         * Resolves with whether a running service now shows the new text. The library cannot update
         * a redelivered service, and without any service it would post an undismissable notification.
         */
        async replaceNotification({ title, description }) {
            const canReplace = isServiceRunning && BackgroundService.isRunning();
            if (canReplace) {
                await BackgroundService.updateNotification({
                    taskTitle: title,
                    taskDesc: description,
                });
            }
            return canReplace;
        },

        async stop() {
            isStarted = false;
            // The library holds no intent for a redelivered service. Ending its task stops it.
            stopListeners.splice(0).forEach(resolve => resolve());
            await BackgroundService.stop();
        },
    };
};
