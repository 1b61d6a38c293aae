import { getUsualOrder, isUnusualQuantity, suggestItems } from "../suggestions";

/** Builds one order per `{itemId: qty}` object, oldest first. */
const createOrders = (...baskets) =>
    baskets.map((basket, index) => ({
        placedAt: new Date(Date.UTC(2027, 0, 1 + index)).toISOString(),
        lines: Object.entries(basket).map(([itemId, qty]) => ({ itemId, qty })),
    }));

const getItemIds = lines => lines.map(line => line.itemId);

describe("suggestItems", () => {
    test("returns nothing without history", () => {
        expect(suggestItems([], 10)).toEqual([]);
    });

    test("ranks a regular item above one bought only last time", () => {
        const orders = createOrders({ tea: 1 }, { tea: 1 }, { soap: 1 });

        expect(getItemIds(suggestItems(orders, 10))).toEqual(["tea", "soap"]);
    });

    test("ranks the more recent of two equally frequent items first", () => {
        const orders = createOrders({ tea: 1 }, { soap: 1 });

        expect(getItemIds(suggestItems(orders, 1))).toEqual(["soap"]);
    });

    test("ignores one exceptional quantity", () => {
        const orders = createOrders({ tea: 12 }, { tea: 12 }, { tea: 120 });

        expect(suggestItems(orders, 10)).toEqual([{ itemId: "tea", qty: 12 }]);
    });

    test("adds up repeated lines of one item in an order", () => {
        const lines = [
            { itemId: "tea", qty: 6 },
            { itemId: "tea", qty: 4 },
        ];

        expect(suggestItems([{ placedAt: "2027-01-01", lines }], 10)).toEqual([
            { itemId: "tea", qty: 10 },
        ]);
    });
});

describe("getUsualOrder", () => {
    test.each([[[]], [[{ tea: 12 }]]])("is empty for the short history %j", baskets => {
        expect(getUsualOrder(createOrders(...baskets))).toEqual([]);
    });

    test("leaves out an item bought once", () => {
        const orders = createOrders({ tea: 12, oil: 5 }, { tea: 12, soap: 6 });

        expect(getUsualOrder(orders)).toEqual([{ itemId: "tea", qty: 12 }]);
    });

    test("leaves out an item that the customer stopped buying", () => {
        const orders = createOrders(
            { tea: 1, oil: 1 },
            { tea: 1, oil: 1 },
            { tea: 1, soap: 1 },
            { tea: 1, salt: 1 },
            { tea: 1, jam: 1 },
        );

        expect(getItemIds(getUsualOrder(orders))).toEqual(["tea"]);
    });

    test("has no more lines than a typical order", () => {
        const orders = createOrders({ tea: 1, oil: 1 }, { oil: 1, soap: 1 }, { soap: 1, tea: 1 });

        expect(getUsualOrder(orders)).toHaveLength(2);
    });
});

describe("isUnusualQuantity", () => {
    test.each([
        [120, 12, true],
        [36, 12, false],
        [11, 1, true],
        [4, 1, false],
        [500, undefined, false],
        [500, null, false],
    ])("qty %p with usualQty %p gives %p", (qty, usualQty, expected) => {
        expect(isUnusualQuantity(qty, usualQty)).toBe(expected);
    });
});
