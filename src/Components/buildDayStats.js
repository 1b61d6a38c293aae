import { formatNumber, formatRoundedMoney } from "../Config/formatters";

/** Returns the `StatRow` stats of a day of one person or of a team. */
const buildDayStats = ({ visitCount, plannedStopCount, orderCount, orderValue }) => [
    {
        label: visitCount === 1 && !plannedStopCount ? "Visit" : "Visits",
        value: formatNumber(visitCount),
        suffix: plannedStopCount > 0 && `of ${formatNumber(plannedStopCount)}`,
    },
    { label: orderCount === 1 ? "Order" : "Orders", value: formatNumber(orderCount) },
    { label: "Order value", value: formatRoundedMoney(orderValue) },
];

export default buildDayStats;
