import { useMemo } from "react";
import { isPlacedOrder } from "../Domain/figures";
import { sortNewestFirst, uniteById } from "../Domain/records";
import { useIsCached, useRecords } from "./useRecords";

const NO_RECORDS = [];
const TIME_FIELDS = { orders: "placedAt", visits: "checkInAt" };

/**
 * Returns a customer's "orders" or "visits" (`name`), newest first: the cached history, any
 * `fetchedRecords`, and the user's own recent and queued ones.
 */
export const useCustomerHistory = (name, customerId, fetchedRecords = NO_RECORDS) => {
    useIsCached("histories");
    const history = useRecords("histories").find(row => row.customerId === customerId);
    const ownRecords = useRecords(name);

    return useMemo(() => {
        const recentRecords = ownRecords.filter(record => record.customerId === customerId);
        const records = uniteById(history?.[name] ?? [], fetchedRecords, recentRecords);
        return sortNewestFirst(records, TIME_FIELDS[name]);
    }, [name, customerId, history, fetchedRecords, ownRecords]);
};

/** Returns the orders placed before `visit` for its customer, oldest first. None without a visit. */
export const useEarlierOrders = visit => {
    const orders = useCustomerHistory("orders", visit?.customerId);
    const visitId = visit?.id;
    return useMemo(
        () => orders.filter(order => order.visitId !== visitId && isPlacedOrder(order)).reverse(),
        [orders, visitId],
    );
};
