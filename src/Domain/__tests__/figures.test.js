import { computeAchievementPercent, computeDayFigures, computeMonthProgress } from "../figures";

const DATE = "2027-01-12";
const buildOrder = (total, fields) => ({ date: DATE, status: "PLACED", total, ...fields });

const computeProgress = ({ cached = [], confirmed, merged = confirmed }) =>
    computeMonthProgress({
        month: "2027-01",
        summary: { orderValue: "1000.00", visitCount: 0 },
        target: { valueTarget: "1000.00", visitTarget: 0 },
        cached: { orders: cached, visits: [] },
        confirmed: { orders: confirmed },
        merged: { orders: merged, visits: [] },
    });

test("a day's figures omit cancelled, refused and other days' orders", () => {
    const orders = [
        buildOrder("10.50"),
        buildOrder("20.00", { status: "CANCELLED" }),
        buildOrder("40.00", { uploadStatus: "FAILED" }),
        buildOrder("80.00", { date: "2027-01-11" }),
    ];

    const figures = computeDayFigures({ visits: [], orders, date: DATE });

    expect(figures).toEqual({ visitCount: 0, orderCount: 1, orderValue: 1050 });
});

test("a queued order stands beside the achievement", () => {
    const merged = [buildOrder("200.00", { status: "QUEUED" })];

    const progress = computeProgress({ confirmed: [], merged });

    expect(progress).toMatchObject({ orderValue: 100_000, queuedValue: 20_000 });
});

test("an acknowledged order joins the achievement before the next sync", () => {
    const progress = computeProgress({ confirmed: [buildOrder("200.00")] });

    expect(progress).toMatchObject({ orderValue: 120_000, queuedValue: 0, valuePercent: 120 });
});

test("an order that the summary includes is not added again", () => {
    const orders = [buildOrder("200.00")];

    expect(computeProgress({ cached: orders, confirmed: orders }).orderValue).toBe(100_000);
});

test.each([0, undefined])("a target of %s has no percentage", target => {
    expect(computeAchievementPercent(5, target)).toBeNull();
});
