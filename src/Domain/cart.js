import { MAX_ORDER_LINE_COUNT, MAX_QUANTITY } from "../Config/constants";
import { parseMoney } from "./money";

// A cart line is `{itemId, itemCode, itemName, unit, qty, unitPrice}`, where `unitPrice` is the
// item's decimal-string price at the time when the line was added.

export const computeLineTotal = line => line.qty * parseMoney(line.unitPrice);

export const computeCartTotal = lines =>
    lines.reduce((total, line) => total + computeLineTotal(line), 0);

export const createLine = (item, qty) => ({
    itemId: item.id,
    itemCode: item.code,
    itemName: item.name,
    unit: item.unit,
    qty,
    unitPrice: item.price,
});

/** Prices `quantities` ([{itemId, qty}]) as of now, without the items that are no longer sold. */
export const createLines = (quantities, itemsById) =>
    quantities
        .filter(({ itemId }) => itemsById.get(itemId)?.active)
        .map(({ itemId, qty }) => createLine(itemsById.get(itemId), qty));

/**
 * Returns `lines` with `line.qty` of `line.itemId`. A line that exists keeps its price, and a
 * quantity of 0 removes it.
 */
export const upsertLine = (lines, line) => {
    if (!Number.isInteger(line.qty) || line.qty < 0 || line.qty > MAX_QUANTITY) {
        throw new RangeError(`qty=${line.qty} is not an integer from 0 to ${MAX_QUANTITY}`);
    }
    if (line.qty === 0) {
        return lines.filter(({ itemId }) => itemId !== line.itemId);
    }
    if (lines.some(({ itemId }) => itemId === line.itemId)) {
        return lines.map(other =>
            other.itemId === line.itemId ? { ...other, qty: line.qty } : other,
        );
    }
    return [...lines, line];
};

export const exceedsLineLimit = lines => lines.length > MAX_ORDER_LINE_COUNT;
