import moment from "moment-timezone";
import { MINUTE_MS } from "../../src/Config/constants";
import { addDays, getToday } from "../../src/Domain/dates";
import { FAULTS } from "../helpers/faultProxy";
import { setPhoneClock } from "../helpers/phoneClock";
import { setUpCompany, startExecutive, startPhone, waitForState } from "./fieldSetup";

const company = setUpCompany();
let user, phone, listOrders;

const getAttendance = (date = getToday()) => user.api.get(`/attendance?date=${date}`);

const getLiveMember = async () => {
    const { members } = await company.head.api.get("/team/live");
    return members.find(({ userId }) => userId === user.id);
};

beforeEach(async () => {
    ({ user, phone, listOrders } = await startExecutive(company));
});

test("field case 4: a clock that is 90 minutes slow blocks the start of the day", async () => {
    setPhoneClock(Date.now() - 90 * MINUTE_MS);

    await expect(phone.account.duty.startDay()).rejects.toMatchObject({ code: "clock_skew" });

    expect(phone.account.uploadQueue.getEntries()).toEqual([]);
});

test("field case 5: one login on two phones 1 km apart gives one open session and 0 km", async () => {
    const secondPhone = await startPhone(user);
    const reportPositions = async () => {
        for (const [index, eachPhone] of [phone, secondPhone].entries()) {
            await eachPhone.account.duty.startDay();
            await eachPhone.account.tracker.restartTracking();
            await eachPhone.emitPosition({ lat: 12.97 + index * 0.009, lng: 77.59 });
            await eachPhone.account.scheduler.sendUploads();
        }
    };
    phone.injectFault(FAULTS.lostRequest, /sync/);

    await reportPositions();
    await reportPositions();
    phone.clearFault();
    await phone.uploadAndSync();
    await phone.account.tracker.updateTracking();

    const { sessions, distanceKm } = await getAttendance();
    expect(sessions.map(({ status }) => status)).toEqual(["OFF", "ON"]);
    expect(distanceKm).toBe(0);
    expect(phone.platform.location.getWatcherCount()).toBe(0);
    expect(secondPhone.platform.location.getWatcherCount()).toBe(1);
});

test("field case 13: the head sees that location is off after the permission is revoked", async () => {
    const { location, permissions } = phone.platform;
    await phone.account.duty.startDay();
    await phone.emitPosition();

    permissions.setStatus("location", "denied");
    location.emitError(new Error("permission denied"));
    await waitForState(phone.account.tracker.store, ({ isLocationOff }) => isLocationOff);
    await phone.uploadAndSync();

    expect(await getLiveMember()).toMatchObject({ isLocationOff: true });
});

test("field case 15: a day uploaded the next morning ends at its report and is not flagged", async () => {
    const yesterday = addDays(getToday(), -1);
    const getInstant = time => moment(`${yesterday}T${time}`).valueOf();
    phone.injectFault(FAULTS.lostRequest);
    setPhoneClock(getInstant("09:00"));
    await phone.account.duty.startDay();
    // The server's clock cannot be set back, so the test delivers the morning's upload itself.
    await user.api.post("/duty-sessions", phone.account.uploadQueue.getEntries()[0].body);
    expect((await getAttendance(yesterday)).sessions).toMatchObject([{ flags: ["AUTO_CLOSED"] }]);

    setPhoneClock(getInstant("15:00"));
    await phone.emitPosition({ lat: 12.97, lng: 77.59 });
    await phone.startVisit(company.customers[0]);
    await phone.placeOrder(company.items[0]);
    setPhoneClock(getInstant("15:10"));
    await phone.emitPosition({ lat: 12.979, lng: 77.59 });
    setPhoneClock(getInstant("18:30"));
    await phone.account.duty.submitReport({ date: yesterday, kind: "EOD", notes: "" });
    jest.useRealTimers();
    phone.clearFault();
    await phone.uploadAndSync();

    const attendance = await getAttendance(yesterday);
    expect(moment(attendance.endAt).format("YYYY-MM-DD HH:mm")).toBe(`${yesterday} 18:30`);
    expect(attendance).toMatchObject({
        sessions: [{ flags: [] }],
        visits: [{ flags: [] }],
        orders: [{ total: "120.50" }],
        distanceKm: expect.closeTo(1, 1),
    });
});

test("field case 16: the open visit, its cart and tracking survive the end of the process", async () => {
    phone.injectFault(FAULTS.lostRequest);
    const visitId = await phone.startVisit(company.customers[0]);
    await phone.account.orders.setItemQuantity(company.items[0], 3);
    const { clientId } = phone.account.orders.getCart();

    await phone.restartApp();
    await phone.emitPosition({ lat: 12.98, lng: 77.6 });
    await phone.account.orders.placeOrder();
    phone.clearFault();
    await phone.uploadAndSync();

    expect(phone.platform.backgroundTask.isRunning).toBe(true);
    expect(await listOrders()).toMatchObject([{ id: clientId, visitId, total: "361.50" }]);
    expect(await getLiveMember()).toMatchObject({ lat: 12.98, lng: 77.6 });
});

test("the tracker stops at 23:59", async () => {
    const today = getToday();
    phone.injectFault(FAULTS.lostRequest);
    await phone.account.duty.startDay();
    setPhoneClock(moment(`${today}T23:58`));
    await phone.emitPosition({ lat: 12.97 });

    setPhoneClock(moment(`${today}T23:59`));
    await phone.emitPosition({ lat: 12.98 });

    expect(phone.account.pingQueue.getEntries()).toMatchObject([{ ping: { lat: 12.97 } }]);
    expect(phone.platform.location.getWatcherCount()).toBe(0);
    expect(phone.platform.backgroundTask.isRunning).toBe(false);
});

test("the note of a visit that was open at 23:59 uploads at the next launch", async () => {
    phone.injectFault(FAULTS.lostRequest);
    setPhoneClock(moment(`${addDays(getToday(), -1)}T18:00`));
    const visitId = await phone.startVisit(company.customers[0]);
    await phone.account.visits.saveDiscussion({ id: visitId }, "Wants a display");
    jest.useRealTimers();

    await phone.restartApp();
    phone.clearFault();
    await phone.uploadAndSync();

    expect((await user.api.get("/visits")).items).toMatchObject([
        { discussion: "Wants a display", flags: ["AUTO_CLOSED"] },
    ]);
});
