// A cart outlives its visit when 23:59 or another phone closes that visit, because the user was
// never asked about it. It is kept as a draft `{customerId, customerName, date, lines}` per customer.

const KEY_PREFIX = "unplacedCart.";
const INTERRUPTION_FLAGS = ["AUTO_CLOSED", "OVERLAP"];

export const getUnplacedCartKey = customerId => KEY_PREFIX + customerId;

/** `draftsByKey` is the state of the drafts store. */
export const selectUnplacedCarts = draftsByKey =>
    Object.entries(draftsByKey)
        .filter(([key, cart]) => key.startsWith(KEY_PREFIX) && cart !== undefined)
        .map(([, cart]) => cart);

/** Returns true when `visit`, which is no longer open, ended without the user's check-out. */
export const isInterrupted = ({ checkOutAt, flags = [] }) =>
    !checkOutAt || flags.some(flag => INTERRUPTION_FLAGS.includes(flag));
