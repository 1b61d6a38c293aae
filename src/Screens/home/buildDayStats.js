import { formatRoundedMoney } from "../../Config/formatters";

/** Returns a day's `StatRow` figures: visits against planned stops, orders and order value. */
const buildDayStats = ({ visitCount, orderCount, orderValue }, stopCount) => [
    { label: "Visits", value: visitCount, suffix: stopCount > 0 ? `of ${stopCount}` : undefined },
    { label: "Orders", value: orderCount },
    { label: "Order value", value: formatRoundedMoney(orderValue) },
];

export default buildDayStats;
