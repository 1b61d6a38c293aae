import { getWeekday } from "./dates";
import { isPlacedOrder, sumOrderValue } from "./figures";
import { isCounted } from "./records";

/** Returns the plan in force on `date`, or undefined. A daily plan replaces the weekly one. */
export const findPlanInForce = (plans, date) => {
    const validPlans = plans.filter(
        ({ validFrom, validTo }) => validFrom <= date && (validTo === null || date <= validTo),
    );
    return (
        validPlans.find(plan => plan.kind === "DAILY" && plan.date === date) ??
        validPlans.find(plan => plan.kind === "WEEKLY" && plan.weekday === getWeekday(date))
    );
};

const getStopStatus = (visits, skips) => {
    if (visits.some(isCounted)) {
        return "VISITED";
    }
    return skips.some(isCounted) ? "SKIPPED" : "PENDING";
};

/** Stops that `preferredCustomerIds` omits, because the plan gained them later, go last. */
const sortStops = (stops, preferredCustomerIds) => {
    const getRank = ({ customerId, seq }) => {
        const index = preferredCustomerIds.indexOf(customerId);
        return index === -1 ? preferredCustomerIds.length + seq : index;
    };
    return [...stops].sort((first, second) => getRank(first) - getRank(second));
};

/**
 * Returns the `stops` planned on `date` and the `unplannedStops` visited that day. Each is
 * `{id, customer, status, visit, skip, orders, orderValue, uploadStatus}`.
 * `preferredCustomerIds` is the user's own order of the stops.
 */
export const buildBeat = ({
    date,
    plans,
    customersById,
    preferredCustomerIds = [],
    ...records
}) => {
    const buildStop = ({ id, customerId }) => {
        const isOfStop = record => record.date === date && record.customerId === customerId;
        const visits = records.visits.filter(isOfStop);
        const skips = records.stopSkips.filter(isOfStop);
        const visit = visits.at(-1);
        const skip = skips.at(-1);
        const orders = records.orders.filter(isOfStop);
        return {
            id,
            customer: customersById.get(customerId),
            status: getStopStatus(visits, skips),
            visit,
            skip,
            orders: orders.filter(isPlacedOrder),
            orderValue: sumOrderValue(orders),
            uploadStatus: [...orders, visit ?? skip].find(record => record?.uploadStatus)
                ?.uploadStatus,
        };
    };
    const buildStops = stops => stops.map(buildStop).filter(({ customer }) => customer);

    const plannedStops = findPlanInForce(plans, date)?.stops ?? [];
    const unplannedIds = new Set(
        records.visits.filter(visit => visit.date === date).map(({ customerId }) => customerId),
    );
    plannedStops.forEach(({ customerId }) => unplannedIds.delete(customerId));

    return {
        stops: buildStops(sortStops(plannedStops, preferredCustomerIds)),
        unplannedStops: buildStops([...unplannedIds].map(customerId => ({ id: null, customerId }))),
    };
};

export const selectStops = (stops, status) => stops.filter(stop => stop.status === status);
