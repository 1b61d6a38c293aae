// An order's weight halves about every four orders.
const RECENCY_DECAY = 0.85;
const USUAL_QUANTITY_SAMPLE_SIZE = 5;
export const USUAL_ORDER_SAMPLE_SIZE = 10;
const MIN_USUAL_ORDER_COUNT = 2;
const MIN_USUAL_ITEM_SHARE = 0.4;
const UNUSUAL_QUANTITY_FACTOR = 3;
const MIN_UNUSUAL_QUANTITY_EXCESS = 10;

/** Returns the lower median, which is always one of `values` and so keeps pack multiples. */
const computeMedian = values =>
    [...values].sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)];

const sumQuantitiesByItem = lines => {
    const quantities = new Map();
    for (const { itemId, qty } of lines) {
        quantities.set(itemId, (quantities.get(itemId) ?? 0) + qty);
    }
    return quantities;
};

/** Returns the items best first. `share` is the recency-weighted share of `orders` with the item. */
const rankItems = orders => {
    const items = new Map();
    let totalWeight = 0;
    [...orders].reverse().forEach((order, age) => {
        const weight = RECENCY_DECAY ** age;
        totalWeight += weight;
        for (const [itemId, qty] of sumQuantitiesByItem(order.lines)) {
            const item = items.get(itemId) ?? { itemId, weight: 0, quantities: [] };
            item.weight += weight;
            item.quantities.push(qty);
            items.set(itemId, item);
        }
    });
    return [...items.values()]
        .map(({ itemId, weight, quantities }) => ({
            itemId,
            qty: computeMedian(quantities.slice(0, USUAL_QUANTITY_SAMPLE_SIZE)),
            share: weight / totalWeight,
            orderCount: quantities.length,
        }))
        .sort((a, b) => b.share - a.share || b.qty - a.qty);
};

const toLine = ({ itemId, qty }) => ({ itemId, qty });

/** Returns up to `limit` lines, most likely first. `orders` must be oldest first. */
export const suggestItems = (orders, limit) => rankItems(orders).slice(0, limit).map(toLine);

/**
 * Returns the regularly bought items, at most as many as a typical order has lines.
 * `orders` must be oldest first. Fewer than MIN_USUAL_ORDER_COUNT orders give an empty list.
 */
export const getUsualOrder = orders => {
    const recentOrders = orders.slice(-USUAL_ORDER_SAMPLE_SIZE);
    return rankItems(recentOrders)
        .filter(
            item => item.orderCount >= MIN_USUAL_ORDER_COUNT && item.share >= MIN_USUAL_ITEM_SHARE,
        )
        .slice(0, computeMedian(recentOrders.map(order => order.lines.length)))
        .map(toLine);
};

/** Returns true when `qty` is far enough above `usualQty` to be a likely typing error. */
export const isUnusualQuantity = (qty, usualQty) =>
    usualQty > 0 &&
    qty > UNUSUAL_QUANTITY_FACTOR * usualQty &&
    qty - usualQty >= MIN_UNUSUAL_QUANTITY_EXCESS;
