import { formatTime, joinDetails } from "../../Config/formatters";
import OrderRow from "./OrderRow";

/** Returns an array, not a fragment, so that a `Card` can put dividers between the rows. */
const renderOrderRows = orders =>
    orders.map(order => (
        <OrderRow
            key={order.id}
            order={order}
            title={order.customerName}
            subtitle={joinDetails(
                order.number && `Order ${order.number}`,
                formatTime(order.placedAt),
            )}
        />
    ));

export default renderOrderRows;
