import { HOUR_MS } from "../Config/constants";
import { getAutoCloseTime } from "../Domain/dates";
import { dependsOnFailedEntry } from "../Domain/uploadDependencies";

/** Limits the battery that the task uses after duty, when no connection comes. */
const MAX_UPLOAD_DURATION_MS = 2 * HOUR_MS;
const REMINDER_DELAY_MS = HOUR_MS;

const DUTY_NOTIFICATION = {
    title: "You're on duty",
    description: "Your location is shared with your head until you end your day.",
};
const UPLOAD_NOTIFICATION = {
    title: "Sending your work",
    description: "Your day has ended, and your location is no longer recorded.",
};
const REMINDER = {
    id: "unsent-work",
    title: "Some of your work hasn't been sent",
    body: "Open Beatbook when you have a signal.",
};

/**
 * Keeps the app running in the background during duty, and afterwards until its uploads are sent.
 * Where the system suspends the app instead, a reminder asks the user to open it.
 * Calls must not overlap.
 */
export const createBackgroundWork = ({ platform, uploadQueue, pingQueue }) => {
    const { backgroundTask, notifications } = platform;
    /** Set only while the task runs for uploads alone. */
    let uploadDeadline = null;
    /** Null at first, because an earlier process may have scheduled the reminder. */
    let isReminderScheduled = null;

    const isPending = ({ status }) => status === "PENDING";

    const hasPendingUploads = () =>
        pingQueue.getEntries().some(isPending) ||
        uploadQueue
            .getEntries()
            .some(entry => isPending(entry) && !dependsOnFailedEntry(entry, uploadQueue.getEntry));

    const setReminder = async shouldSchedule => {
        if (shouldSchedule === isReminderScheduled) {
            return;
        }
        try {
            await (shouldSchedule
                ? notifications.scheduleNotification(REMINDER, Date.now() + REMINDER_DELAY_MS)
                : notifications.cancelNotification(REMINDER.id));
            isReminderScheduled = shouldSchedule;
        } catch {
            // Tracking and uploads work without the reminder, and the next call tries again.
        }
    };

    const stopUploadTask = async () => {
        if (uploadDeadline !== null) {
            await backgroundTask.stop();
            uploadDeadline = null;
        }
    };

    const startDutyTask = async () => {
        await stopUploadTask();
        await backgroundTask.start(DUTY_NOTIFICATION);
        await setReminder(false);
    };

    /** Hands the task of the ended `session` over to the pending uploads, or else stops it. */
    const endDutyTask = async session => {
        const deadline = Math.min(
            Date.now() + MAX_UPLOAD_DURATION_MS,
            getAutoCloseTime(session.startAt),
        );
        const isNeeded = hasPendingUploads() && deadline > Date.now();
        if (isNeeded && (await backgroundTask.replaceNotification(UPLOAD_NOTIFICATION))) {
            uploadDeadline = deadline;
        } else {
            await backgroundTask.stop();
        }
    };

    /** Matches the task and the reminder to the queues. Call it only off duty. */
    const checkUploads = async () => {
        const hasUploads = hasPendingUploads();
        await setReminder(hasUploads);
        if (!hasUploads || Date.now() >= uploadDeadline) {
            await stopUploadTask();
        }
    };

    const stop = async () => {
        await setReminder(false);
        await stopUploadTask();
    };

    return { startDutyTask, endDutyTask, checkUploads, stop };
};
