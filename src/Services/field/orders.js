import { v4 as createId } from "uuid";
import { AppError } from "../../Api/errors";
import {
    computeCartTotal,
    computeLineTotal,
    createLine,
    exceedsLineLimit,
    upsertLine,
} from "../../Domain/cart";
import { getNowIso, toDate } from "../../Domain/dates";
import { toDecimalString } from "../../Domain/money";
import { getUnplacedCartKey, isInterrupted } from "./unplacedCarts";

const CART_KEY = "cart";
const EMPTY_CART = { lines: [], remarks: "" };

const createOrderWrite = ({ clientId, lines, remarks }, visit) => {
    const placedAt = getNowIso();
    const body = {
        clientId,
        visitId: visit.id,
        placedAt,
        remarks: remarks.trim(),
        lines: lines.map(({ itemId, qty, unitPrice }) => ({ itemId, qty, unitPrice })),
    };
    const record = {
        ...body,
        customerId: visit.customerId,
        customerName: visit.customerName,
        date: toDate(placedAt),
        status: "QUEUED",
        total: toDecimalString(computeCartTotal(lines)),
        lines: lines.map(line => ({ ...line, lineTotal: toDecimalString(computeLineTotal(line)) })),
    };
    return { kind: "order", recordId: clientId, body, record, dependsOn: [visit.id] };
};

/** Keeps the open visit's cart, a draft `{clientId, visitId, lines, remarks}`, and places it. */
export const createOrders = ({ records, drafts, uploadQueue, getOpenVisit }) => {
    const isPlaced = cart => records.getAll("orders").some(({ id }) => id === cart.clientId);

    /** A draft of another visit, or one whose `clientId` is already an order, counts as empty. */
    const getCart = () => {
        const cart = drafts.get(CART_KEY);
        const isCurrent =
            cart !== undefined && cart.visitId === getOpenVisit()?.id && !isPlaced(cart);
        return isCurrent ? cart : EMPTY_CART;
    };

    const requireOpenVisit = () => {
        const visit = getOpenVisit();
        if (visit === null) {
            throw new AppError("no_open_visit", "an order needs an open visit");
        }
        return visit;
    };

    const updateCart = async changes => {
        const visitId = requireOpenVisit().id;
        const cart = { clientId: createId(), visitId, ...getCart(), ...changes };
        if (exceedsLineLimit(cart.lines)) {
            throw new AppError(
                "too_many_lines",
                `line_count=${cart.lines.length} is above the limit`,
            );
        }
        await drafts.save(CART_KEY, cart);
    };

    /** Adds `lines` to the cart, or changes the quantities of their items. */
    const setLines = async lines =>
        updateCart({ lines: lines.reduce(upsertLine, getCart().lines) });

    const clearCart = () => drafts.remove(CART_KEY);

    const discardUnplacedCart = customerId => drafts.remove(getUnplacedCartKey(customerId));

    /** Removes the cart of a visit that has ended, and keeps its lines if it was interrupted. */
    const closeEndedCart = async () => {
        const cart = drafts.get(CART_KEY);
        const visit = records.getAll("visits").find(({ id }) => id === cart?.visitId);
        if (visit === undefined || visit.id === getOpenVisit()?.id) {
            return;
        }
        if (isInterrupted(visit) && cart.lines.length > 0 && !isPlaced(cart)) {
            const { customerId, customerName, date } = visit;
            const unplacedCart = { customerId, customerName, date, lines: cart.lines };
            await drafts.save(getUnplacedCartKey(customerId), unplacedCart);
        }
        // The user may have begun the next visit's cart during the write.
        if (drafts.get(CART_KEY) === cart) {
            await clearCart();
        }
    };

    /** Resolves with the order's ID once the order is stored in the upload queue. */
    const placeOrder = async () => {
        const visit = requireOpenVisit();
        const cart = getCart();
        if (cart.lines.length === 0) {
            throw new AppError("cart_empty", `visit_id=${visit.id} has no cart lines`);
        }
        await uploadQueue.enqueue(createOrderWrite(cart, visit));
        // The order is safe, and `getCart` ignores its draft if the removal fails.
        await Promise.allSettled([clearCart(), discardUnplacedCart(visit.customerId)]);
        return cart.clientId;
    };

    const cancelOrder = (order, reason) => {
        const cancelledAt = getNowIso();
        const { customerName, total } = order;
        return uploadQueue.enqueue({
            kind: "orderCancel",
            recordId: order.id,
            body: { cancelledAt, reason },
            record: { status: "CANCELLED", cancelledAt, cancelReason: reason, customerName, total },
        });
    };

    return {
        getCart,
        setItemQuantity: (item, qty) => setLines([createLine(item, qty)]),
        setLineQuantity: (line, qty) => setLines([{ ...line, qty }]),
        setRemarks: remarks => updateCart({ remarks }),
        setLines,
        placeOrder,
        cancelOrder,
        closeEndedCart,
        discardUnplacedCart,
    };
};
