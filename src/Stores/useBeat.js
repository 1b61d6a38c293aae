import { useMemo } from "react";
import { buildBeat } from "../Domain/beat";
import { useDraft } from "./useDraft";
import { useRecords, useRecordsById } from "./useRecords";

/** The draft `{date, customerIds}` that holds the user's own order of one day's stops. */
export const STOP_ORDER_KEY = "stopOrder";

/** Returns the `{stops, unplannedStops}` of `date`. */
export const useBeat = date => {
    const plans = useRecords("plans");
    const customersById = useRecordsById("customers");
    const visits = useRecords("visits");
    const orders = useRecords("orders");
    const stopSkips = useRecords("stopSkips");
    const stopOrder = useDraft(STOP_ORDER_KEY);
    const preferredCustomerIds = stopOrder?.date === date ? stopOrder.customerIds : undefined;

    return useMemo(
        () =>
            buildBeat({
                date,
                plans,
                customersById,
                visits,
                orders,
                stopSkips,
                preferredCustomerIds,
            }),
        [date, plans, customersById, visits, orders, stopSkips, preferredCustomerIds],
    );
};

/** Returns the name of the territory that most of `stops` are in, or undefined without stops. */
export const useBeatName = stops => {
    const territoriesById = useRecordsById("territories");
    const territoryIds = stops.map(({ customer }) => customer.territoryId);
    const countStops = territoryId => territoryIds.filter(id => id === territoryId).length;
    const [mainId] = [...new Set(territoryIds)].sort((a, b) => countStops(b) - countStops(a));
    return territoriesById.get(mainId)?.name;
};
