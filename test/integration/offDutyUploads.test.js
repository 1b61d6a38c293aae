import moment from "moment-timezone";
import { HOUR_MS } from "../../src/Config/constants";
import { getToday } from "../../src/Domain/dates";
import { FAULTS } from "../helpers/faultProxy";
import { setPhoneClock } from "../helpers/phoneClock";
import { setUpCompany, startExecutive } from "./fieldSetup";

const company = setUpCompany();
let phone, listOrders, backgroundTask;

const getReminders = () => [...phone.platform.notifications.scheduled.values()];

const endDayOffline = async (item = company.items[0]) => {
    phone.injectFault(FAULTS.lostRequest);
    await phone.startVisit(company.customers[0]);
    await phone.placeOrder(item);
    await phone.account.duty.endDay();
};

const reconnect = async () => {
    phone.clearFault();
    await phone.uploadAndSync();
    await phone.account.tracker.updateTracking();
};

beforeEach(async () => {
    ({ phone, listOrders } = await startExecutive(company));
    ({ backgroundTask } = phone.platform);
});

test("the background task outlives a day that ends offline, without the GPS", async () => {
    await endDayOffline();

    expect(backgroundTask).toMatchObject({
        isRunning: true,
        notification: { title: "Sending your work" },
    });
    expect(phone.platform.location.getWatcherCount()).toBe(0);
});

test("the task stops once the uploads are sent", async () => {
    await endDayOffline();

    await reconnect();

    expect(await listOrders()).toHaveLength(1);
    expect(backgroundTask.isRunning).toBe(false);
});

test("a refused upload does not keep the task running", async () => {
    await endDayOffline({ ...company.items[0], price: "0.01" });

    await reconnect();

    expect(phone.account.uploadQueue.getEntries()).toMatchObject([{ status: "FAILED" }]);
    expect(backgroundTask.isRunning).toBe(false);
});

test.each([
    { endTime: "18:00", checkTime: "19:59", isRunning: true },
    { endTime: "18:00", checkTime: "20:01", isRunning: false },
    { endTime: "23:00", checkTime: "23:59", isRunning: false },
])("after a day that ends at $endTime, isRunning=$isRunning at $checkTime", async expected => {
    const today = getToday();
    setPhoneClock(moment(`${today}T${expected.endTime}`));
    await endDayOffline();

    setPhoneClock(moment(`${today}T${expected.checkTime}`));
    await phone.account.tracker.updateTracking();

    expect(backgroundTask.isRunning).toBe(expected.isRunning);
});

test("a new day shows the duty notification again", async () => {
    await endDayOffline();

    await phone.account.duty.startDay();

    expect(backgroundTask).toMatchObject({
        isRunning: true,
        notification: { title: "You're on duty" },
    });
});

test("the task stops at the end of the day when its notification cannot be replaced", async () => {
    jest.spyOn(backgroundTask, "replaceNotification").mockResolvedValue(false);

    await endDayOffline();

    expect(backgroundTask.isRunning).toBe(false);
});

test("a day that ends offline schedules a reminder for an hour later", async () => {
    await endDayOffline();

    const delays = getReminders().map(({ timestamp }) => (timestamp - Date.now()) / HOUR_MS);
    expect(delays).toEqual([expect.closeTo(1, 1)]);
});

test("the reminder is cancelled once the uploads are sent", async () => {
    await endDayOffline();

    await reconnect();

    expect(getReminders()).toEqual([]);
});

test("no reminder is scheduled on duty", async () => {
    await endDayOffline();

    await phone.account.duty.startDay();

    expect(getReminders()).toEqual([]);
});

test("sign-out stops the task and cancels the reminder", async () => {
    await endDayOffline();

    await phone.services.signOut();

    expect(backgroundTask.isRunning).toBe(false);
    expect(getReminders()).toEqual([]);
});
