import { buildBeat, findPlanInForce } from "../beat";
import { indexById } from "../records";

const TUESDAY = "2027-01-12";
const CUSTOMER_IDS = ["a", "b", "c"];
const WEEKLY_PLAN = {
    kind: "WEEKLY",
    weekday: 2,
    validFrom: "2027-01-01",
    validTo: null,
    stops: CUSTOMER_IDS.map((customerId, index) => ({ customerId, seq: index + 1 })),
};

const buildRecord = (customerId, fields) => ({ customerId, date: TUESDAY, ...fields });

const buildTuesday = fields =>
    buildBeat({
        date: TUESDAY,
        plans: [WEEKLY_PLAN],
        customersById: indexById([...CUSTOMER_IDS, "d"].map(id => ({ id }))),
        visits: [],
        orders: [],
        stopSkips: [],
        ...fields,
    });

test("a daily plan replaces the weekly plan on its date only", () => {
    const dailyPlan = { ...WEEKLY_PLAN, kind: "DAILY", date: TUESDAY };

    expect(findPlanInForce([WEEKLY_PLAN, dailyPlan], TUESDAY)).toBe(dailyPlan);
    expect(findPlanInForce([WEEKLY_PLAN, dailyPlan], "2027-01-19")).toBe(WEEKLY_PLAN);
});

test("an edited plan keeps its earlier version for past dates", () => {
    const oldPlan = { ...WEEKLY_PLAN, validTo: TUESDAY };
    const newPlan = { ...WEEKLY_PLAN, validFrom: "2027-01-13" };

    expect(findPlanInForce([newPlan, oldPlan], TUESDAY)).toBe(oldPlan);
});

test("a stop is visited, else skipped, else pending", () => {
    const { stops } = buildTuesday({
        visits: [buildRecord("a"), buildRecord("c", { date: "2027-01-05" })],
        stopSkips: [buildRecord("a"), buildRecord("b")],
    });

    expect(stops.map(({ status }) => status)).toEqual(["VISITED", "SKIPPED", "PENDING"]);
});

test("a stop stays visited when a second visit is refused", () => {
    const visits = [buildRecord("a"), buildRecord("a", { uploadStatus: "FAILED" })];

    expect(buildTuesday({ visits }).stops[0].status).toBe("VISITED");
});

test("a visit outside the plan is an unplanned stop", () => {
    const { unplannedStops } = buildTuesday({ visits: [buildRecord("a"), buildRecord("d")] });

    expect(unplannedStops).toMatchObject([{ customer: { id: "d" } }]);
});

test("stops follow the user's own order, and stops that it omits go last", () => {
    const { stops } = buildTuesday({ preferredCustomerIds: ["c", "b"] });

    expect(stops.map(({ customer }) => customer.id)).toEqual(["c", "b", "a"]);
});
