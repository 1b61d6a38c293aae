import notifee, { TriggerType } from "@notifee/react-native";
import { notifications } from "../notifications";

jest.mock("@notifee/react-native", () => require("@notifee/react-native/jest-mock"));

const NOTIFICATION = { id: "leave-1", title: "Leave approved", body: "2 March" };

test("showNotification posts to the channel that it created", async () => {
    await notifications.showNotification(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
        ...NOTIFICATION,
        android: { channelId: notifee.createChannel.mock.lastCall[0].id },
    });
});

test("an Android notification has the app's icon and opens the app", async () => {
    await notifications.showNotification(NOTIFICATION);

    expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
        smallIcon: "ic_notification",
        pressAction: { id: "default" },
    });
});

test("scheduleNotification uses a timestamp trigger without AlarmManager", async () => {
    await notifications.scheduleNotification(NOTIFICATION, 1_900_000_000_000);

    expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
        expect.objectContaining(NOTIFICATION),
        { type: TriggerType.TIMESTAMP, timestamp: 1_900_000_000_000 },
    );
});

test("cancelNotification cancels by ID", async () => {
    await notifications.cancelNotification("leave-1");

    expect(notifee.cancelNotification).toHaveBeenCalledWith("leave-1");
});
