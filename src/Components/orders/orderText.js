import { formatFullDateTime, formatMoney, formatNumber } from "../../Config/formatters";
import { parseMoney } from "../../Domain/money";

/** The server numbers an order, so a queued one has no number yet. */
export const getOrderTitle = ({ number }) => (number ? `Order ${number}` : "New order");

export const describeLinePrice = ({ qty, unitPrice }) =>
    `${formatNumber(qty)} × ${formatMoney(parseMoney(unitPrice))}`;

/** Returns the plain-text summary that is shared with a customer. */
export const createOrderSummary = (order, companyName) =>
    [
        [
            `${companyName}: ${getOrderTitle(order)}${order.status === "CANCELLED" ? " (cancelled)" : ""}`,
            order.customerName,
            formatFullDateTime(order.placedAt),
        ],
        order.lines.map(
            line =>
                `${line.itemName}: ${describeLinePrice(line)} = ${formatMoney(parseMoney(line.lineTotal))}`,
        ),
        [
            `Total: ${formatMoney(parseMoney(order.total))}`,
            order.remarks && `Remarks: ${order.remarks}`,
        ],
    ]
        .map(paragraph => paragraph.filter(Boolean).join("\n"))
        .join("\n\n");
