import { formatNumber, formatRoundedMoney } from "../Config/formatters";

/** Returns the `StatRow` stats of a day of one person or of a team. */
const buildDayStats = ({ visitCount, plannedStopCount, orderCount, orderValue }) => [
    {
        label: "Visits",
        value: formatNumber(visitCount),
        suffix: plannedStopCount > 0 && `of ${formatNumber(plannedStopCount)}`,
    },
    { label: "Orders", value: formatNumber(orderCount) },
    { label: "Order value", value: formatRoundedMoney(orderValue) },
];

export default buildDayStats;
