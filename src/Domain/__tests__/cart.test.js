import { buildItem } from "../../../test/helpers/factories";
import orderTotals from "../../../test/vectors/orderTotals.json";
import { computeCartTotal, createLine, createLines, upsertLine } from "../cart";
import { toDecimalString } from "../money";
import { indexById } from "../records";

test.each(orderTotals)("computeCartTotal agrees with the server for $name", ({ lines, total }) => {
    expect(toDecimalString(computeCartTotal(lines))).toBe(total);
});

test("a line keeps its price when its quantity changes", () => {
    const lines = [createLine(buildItem({ price: "120.50" }), 3)];

    const updatedLines = upsertLine(lines, createLine(buildItem({ price: "130.00" }), 4));

    expect(updatedLines).toMatchObject([{ qty: 4, unitPrice: "120.50" }]);
});

test("a quantity of 0 removes the line", () => {
    expect(upsertLine([createLine(buildItem(), 3)], createLine(buildItem(), 0))).toEqual([]);
});

test.each([-1, 1.5, 10_000, NaN])("a quantity of %d is refused", qty => {
    expect(() => upsertLine([], createLine(buildItem(), qty))).toThrow(RangeError);
});

test("createLines omits inactive and unknown items", () => {
    const itemsById = indexById([
        buildItem({ id: "sold" }),
        buildItem({ id: "old", active: false }),
    ]);
    const quantities = ["sold", "old", "unknown"].map(itemId => ({ itemId, qty: 1 }));

    expect(createLines(quantities, itemsById)).toMatchObject([{ itemId: "sold" }]);
});
