import moment from "moment-timezone";
import { buildCustomer, buildPosition } from "../../../../test/helpers/factories";
import { startVisit } from "../../../../test/helpers/fieldActions";
import { setPhoneClock } from "../../../../test/helpers/phoneClock";
import { signInToStub } from "../../../../test/helpers/signInToStub";

let account;

const getQueuedKinds = () => account.uploadQueue.getEntries().map(({ kind }) => kind);

beforeEach(async () => {
    ({ account } = await signInToStub({ routes: { "GET /health": undefined } }));
    setPhoneClock("2027-01-12T10:00:00+05:30");
});
afterEach(() => jest.useRealTimers());

test("two simultaneous starts open one session", async () => {
    await Promise.all([account.duty.startDay(), account.duty.startDay()]);

    expect(getQueuedKinds()).toEqual(["dutyStart"]);
});

test("two simultaneous check-ins open one visit", async () => {
    await account.duty.startDay();
    const checkIn = { customer: buildCustomer(), position: buildPosition() };

    await Promise.allSettled([account.visits.checkIn(checkIn), account.visits.checkIn(checkIn)]);

    expect(getQueuedKinds()).toEqual(["dutyStart", "checkIn"]);
});

test("a day cannot start between 23:59 and midnight", async () => {
    setPhoneClock(moment().set({ hour: 23, minute: 59, second: 5 }));

    await expect(account.duty.startDay()).rejects.toMatchObject({ code: "day_closed" });
});

test("today's report checks out and ends duty", async () => {
    await startVisit(account);

    await account.duty.submitReport({ date: "2027-01-12", kind: "EOD", notes: "" });

    expect(getQueuedKinds()).toEqual(["dutyStart", "checkIn", "checkOut", "dutyEnd", "report"]);
});

test("a report for an earlier date leaves duty running", async () => {
    await account.duty.startDay();

    await account.duty.submitReport({ date: "2027-01-11", kind: "EOD", notes: "" });

    expect(getQueuedKinds()).toEqual(["dutyStart", "report"]);
});
