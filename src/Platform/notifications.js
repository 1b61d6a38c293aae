import notifee, { AndroidImportance, TriggerType } from "@notifee/react-native";
import { colors } from "../Config/theme";

const CHANNEL = { id: "updates", name: "Updates", importance: AndroidImportance.HIGH };

// A tap only opens the app, but notifee requires a handler for events in the background.
notifee.onBackgroundEvent(async () => {});

const buildNotification = ({ id, title, body }) => ({
    id,
    title,
    body,
    android: {
        channelId: CHANNEL.id,
        smallIcon: "ic_notification",
        color: colors.primary,
        pressAction: { id: "default" },
    },
    ios: { sound: "default" },
});

export const notifications = {
    async showNotification(content) {
        await notifee.createChannel(CHANNEL);
        await notifee.displayNotification(buildNotification(content));
    },

    /** Android runs this trigger through WorkManager, which needs no exact-alarm permission. */
    async scheduleNotification(content, timestamp) {
        await notifee.createChannel(CHANNEL);
        await notifee.createTriggerNotification(buildNotification(content), {
            type: TriggerType.TIMESTAMP,
            timestamp,
        });
    },

    /** Removes the notification `id`, whether it is scheduled or shown. */
    cancelNotification: id => notifee.cancelNotification(id),
};
