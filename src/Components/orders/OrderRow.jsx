import { useNavigation } from "@react-navigation/native";
import { formatCount, formatDate, formatMoney, joinDetails } from "../../Config/formatters";
import { isPlacedOrder } from "../../Domain/figures";
import { parseMoney } from "../../Domain/money";
import AppText from "../AppText";
import ListRow from "../ListRow";
import OrderStatusChip from "./OrderStatusChip";
import { getOrderTitle } from "./orderText";

const OrderRow = ({ order, authorName, title, subtitle }) => {
    const navigation = useNavigation();
    const itemCount = formatCount(order.lines.length, "item");

    return (
        <ListRow
            icon="shopping-bag"
            tone={isPlacedOrder(order) ? "green" : "neutral"}
            title={title ?? getOrderTitle(order)}
            subtitle={subtitle ?? joinDetails(formatDate(order.placedAt), itemCount, authorName)}
            value={formatMoney(parseMoney(order.total))}
            trailing={<OrderStatusChip order={order} />}
            onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
        >
            {order.remarks ? (
                <AppText variant="caption" numberOfLines={2}>
                    “{order.remarks}”
                </AppText>
            ) : null}
        </ListRow>
    );
};

export default OrderRow;
