import { useApiQuery, useApiWrite, usePagedQuery } from "./useApiQuery";

/** @typedef {import("./schema").components["schemas"]["OrderRead"]} Order */

/** @returns {import("@tanstack/react-query").UseQueryResult<Order>} */
export const useOrderQuery = (orderId, options) => useApiQuery(`/orders/${orderId}`, {}, options);

/** Pages through a customer's "orders" or "visits" (`name`), newest first. */
export const useCustomerHistoryQuery = (name, customerId, options) =>
    usePagedQuery(`/${name}`, { customerId, limit: 10 }, options);

/** @returns {(orderId: string, body: {cancelledAt: string, reason: string}) => Promise<Order>} */
export const useCancelOrder = () => {
    const sendWrite = useApiWrite();
    return (orderId, body) => sendWrite(api => api.post(`/orders/${orderId}/cancel`, body));
};
