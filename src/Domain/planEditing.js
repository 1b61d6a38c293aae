import { getWeekday } from "./dates";

// A `day` selects the plan being edited: `{kind: "DAILY" | "WEEKLY", date}`. A weekly `day` stands
// for the weekday of its date.

export const MAX_STOP_COUNT = 100;

/** Returns the plan that is stored for exactly `day`, or undefined. */
export const findStoredPlan = (plans, { kind, date }) =>
    plans.find(plan => (kind === "DAILY" ? plan.date === date : plan.weekday === getWeekday(date)));

export const getCustomerIds = plan => plan?.stops.map(({ customerId }) => customerId) ?? [];

/** Returns the customers that editing `day` starts from: a date without a plan has its weekday's. */
export const getInitialCustomerIds = (plans, day) =>
    getCustomerIds(findStoredPlan(plans, day) ?? findStoredPlan(plans, { ...day, kind: "WEEKLY" }));

/** Returns a copy of `values` in which the value at `fromIndex` is at `toIndex`. */
export const moveValue = (values, fromIndex, toIndex) => {
    const others = values.filter((_, index) => index !== fromIndex);
    return [...others.slice(0, toIndex), values[fromIndex], ...others.slice(toIndex)];
};
