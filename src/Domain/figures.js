import { toMonth } from "./dates";
import { parseMoney, sumMoney } from "./money";
import { isCounted, selectCountedOnDate } from "./records";

/** Returns true for an order that is neither cancelled nor refused by the server. */
export const isPlacedOrder = order => order.status !== "CANCELLED" && isCounted(order);

export const sumOrderValue = orders =>
    sumMoney(orders.filter(isPlacedOrder).map(({ total }) => total));

/** Returns the visit count, order count and order value (minor units) of `date`. */
export const computeDayFigures = ({ visits, orders, date }) => {
    const dayOrders = orders.filter(order => order.date === date && isPlacedOrder(order));
    return {
        visitCount: selectCountedOnDate(visits, date).length,
        orderCount: dayOrders.length,
        orderValue: sumOrderValue(dayOrders),
    };
};

/** Returns `achieved` as a percentage of `target`, or null for a missing or zero target. */
export const computeAchievementPercent = (achieved, target) =>
    target ? (achieved * 100) / target : null;

/**
 * Returns the month's progress, with money in minor units. `summary` and `cached` come from the
 * same sync, so the difference between `confirmed` and `cached` is what the server has stored
 * since. `cached` and `merged` are `{orders, visits}`; `confirmed` is `{orders}`.
 */
export const computeMonthProgress = ({ month, summary, target, cached, confirmed, merged }) => {
    const selectMonth = records => records.filter(({ date }) => toMonth(date) === month);
    const sumValue = orders => sumOrderValue(selectMonth(orders));
    const orderValue =
        parseMoney(summary?.orderValue ?? "0") +
        sumValue(confirmed.orders) -
        sumValue(cached.orders);
    const visitCount =
        (summary?.visitCount ?? 0) +
        selectMonth(merged.visits.filter(isCounted)).length -
        selectMonth(cached.visits).length;
    const valueTarget = parseMoney(target?.valueTarget ?? "0");
    const visitTarget = target?.visitTarget ?? 0;
    return {
        orderValue,
        queuedValue: sumValue(merged.orders.filter(({ status }) => status === "QUEUED")),
        valueTarget,
        valuePercent: computeAchievementPercent(orderValue, valueTarget),
        visitCount,
        visitTarget,
        visitPercent: computeAchievementPercent(visitCount, visitTarget),
    };
};
