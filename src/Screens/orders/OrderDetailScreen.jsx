import { useOrderQuery } from "../../Api/orders";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import ListRow from "../../Components/ListRow";
import LoadState from "../../Components/LoadState";
import OfflineBanner from "../../Components/OfflineBanner";
import OrderStatusChip from "../../Components/orders/OrderStatusChip";
import {
    createOrderSummary,
    describeLinePrice,
    getOrderTitle,
} from "../../Components/orders/orderText";
import Screen from "../../Components/Screen";
import UploadFailureBanner from "../../Components/UploadFailureBanner";
import useErrorToast from "../../Components/useErrorToast";
import {
    formatCount,
    formatDateTime,
    formatFullDateTime,
    formatMoney,
    joinDetails,
} from "../../Config/formatters";
import { isSupervisor } from "../../Config/roles";
import { isPlacedOrder } from "../../Domain/figures";
import { parseMoney } from "../../Domain/money";
import { usePlatform } from "../../Stores/PlatformContext";
import { useToday } from "../../Stores/useNow";
import { useIsCached, useProfile, useRecord, useRecords } from "../../Stores/useRecords";
import OrderActions from "./OrderActions";

const OrderDetail = ({ order }) => {
    const { shareSheet } = usePlatform();
    const { user, company } = useProfile();
    const withErrorToast = useErrorToast();
    const today = useToday();
    const customer = useRecord("customers", order.customerId);
    const canRefill = useIsCached("items") && Boolean(customer?.active);
    const canCancel = isPlacedOrder(order) && (isSupervisor(user) || order.date === today);

    const shareOrder = withErrorToast(() =>
        shareSheet.shareText({
            title: getOrderTitle(order),
            message: createOrderSummary(order, company.name),
        }),
    );

    return (
        <Screen
            title={getOrderTitle(order)}
            subtitle={order.customerName}
            actions={[{ icon: "share-2", label: "Share order", onPress: shareOrder }]}
            banner={<OfflineBanner />}
            footer={
                (canCancel || canRefill) && <OrderActions {...{ order, canCancel, canRefill }} />
            }
        >
            <UploadFailureBanner record={order} />
            <Card title="Summary" trailing={<OrderStatusChip order={order} />}>
                <DetailRow label="Taken" value={formatFullDateTime(order.placedAt)} />
                <DetailRow label="By" value={order.userName ?? user.name} />
                {order.remarks ? (
                    <DetailRow isStacked label="Remarks" value={order.remarks} />
                ) : null}
                {order.status === "CANCELLED" && (
                    <DetailRow
                        isStacked
                        label={`Cancelled ${formatDateTime(order.cancelledAt)}`}
                        value={order.cancelReason}
                    />
                )}
                <DetailRow isStrong label="Total" value={formatMoney(parseMoney(order.total))} />
            </Card>
            <Card variant="list" title={formatCount(order.lines.length, "item")}>
                {order.lines.map(line => (
                    <ListRow
                        key={line.itemId}
                        title={line.itemName}
                        subtitle={joinDetails(line.itemCode, describeLinePrice(line))}
                        value={formatMoney(parseMoney(line.lineTotal))}
                    />
                ))}
            </Card>
        </Screen>
    );
};

const OrderDetailScreen = ({ route }) => {
    const { orderId } = route.params;
    const ownOrder = useRecord("orders", orderId);
    const query = useOrderQuery(orderId, { enabled: ownOrder === undefined });
    const historyOrder = useRecords("histories")
        .flatMap(({ orders }) => orders)
        .find(({ id }) => id === orderId);
    const order = ownOrder ?? query.data ?? historyOrder;

    return order ? (
        <OrderDetail order={order} />
    ) : (
        <Screen title="Order">
            <LoadState skeleton="card" error={query.error} onRetry={() => query.refetch()} />
        </Screen>
    );
};

export default OrderDetailScreen;
