import notifee, { AndroidImportance } from "@notifee/react-native";
import { colors } from "../Config/theme";

const CHANNEL = { id: "updates", name: "Updates", importance: AndroidImportance.HIGH };

// A tap only opens the app, but notifee requires a handler for events in the background.
notifee.onBackgroundEvent(async () => {});

export const notifications = {
    async showNotification({ id, title, body }) {
        await notifee.createChannel(CHANNEL);
        await notifee.displayNotification({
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
    },
};
