import { buildCustomer, buildPosition } from "./factories";

/** Starts the day if necessary, and checks in at the customer's pin. Resolves with the visit's ID. */
export const startVisit = async (account, customer = buildCustomer()) => {
    await account.duty.startDay();
    const position = buildPosition({ lat: customer.lat, lng: customer.lng });
    return account.visits.checkIn({ customer, position });
};

/** Orders `qty` of `item` in the open visit. Resolves with the order's ID. */
export const placeOrder = async (account, item, qty = 1) => {
    await account.orders.setItemQuantity(item, qty);
    return account.orders.placeOrder();
};
