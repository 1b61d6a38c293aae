import { useNavigation } from "@react-navigation/native";
import Button from "../../Components/Button";
import CacheState from "../../Components/CacheState";
import Card from "../../Components/Card";
import ChipRow from "../../Components/ChipRow";
import useCustomerContact from "../../Components/customers/useCustomerContact";
import useCustomerSubtitle from "../../Components/customers/useCustomerSubtitle";
import VisitRow from "../../Components/customers/VisitRow";
import HeaderChip from "../../Components/HeaderChip";
import ListRow from "../../Components/ListRow";
import OfflineBanner from "../../Components/OfflineBanner";
import OrderRow from "../../Components/orders/OrderRow";
import Screen from "../../Components/Screen";
import TextBox from "../../Components/TextBox";
import TileGrid from "../../Components/TileGrid";
import useErrorToast from "../../Components/useErrorToast";
import useIsNarrow from "../../Components/useIsNarrow";
import { MAX_NOTES_LENGTH, OFF_SITE_DISTANCE_M } from "../../Config/constants";
import {
    formatCount,
    formatDistance,
    formatDuration,
    formatMoney,
    formatTime,
} from "../../Config/formatters";
import { computeCartTotal } from "../../Domain/cart";
import { isPlacedOrder } from "../../Domain/figures";
import { DISCUSSION_KEY } from "../../Services/field/visits";
import { useAccount } from "../../Stores/ServicesContext";
import { useCart, useCartLines } from "../../Stores/useCart";
import { useCustomerHistory } from "../../Stores/useCustomerHistory";
import { useDraft } from "../../Stores/useDraft";
import { useNow } from "../../Stores/useNow";
import CheckOutButton from "./CheckOutButton";
import UsualOrderCard from "./UsualOrderCard";

const RECENT_ORDER_COUNT = 2;

const VISIT_TILES = [
    { label: "Take order", icon: "shopping-cart", tone: "blue", route: "Catalogue" },
    { label: "Feedback", icon: "message-square", tone: "pink", route: "FeedbackForm" },
    { label: "Competitor", icon: "eye", tone: "violet", route: "CompetitorForm" },
];

const getPositionChip = ({ checkInLat, distanceFromCustomerM }) => {
    if (checkInLat === null) {
        return { icon: "alert-triangle", label: "No position" };
    }
    return distanceFromCustomerM > OFF_SITE_DISTANCE_M
        ? {
              icon: "alert-triangle",
              label: `${formatDistance(distanceFromCustomerM)} from the shop`,
          }
        : { icon: "check-circle", label: "At the shop" };
};

const VisitChips = ({ visit }) => {
    const duration = formatDuration(useNow() - Date.parse(visit.checkInAt));
    const prefix = useIsNarrow() ? "" : "Checked in ";
    return (
        <ChipRow>
            <HeaderChip
                icon="clock"
                label={`${prefix}${formatTime(visit.checkInAt)} · ${duration}`}
            />
            <HeaderChip {...getPositionChip(visit)} />
        </ChipRow>
    );
};

const DiscussionCard = ({ visit }) => {
    const { visits } = useAccount();
    const withErrorToast = useErrorToast();
    useDraft(DISCUSSION_KEY);

    return (
        <Card title="Discussion">
            <TextBox
                isMultiline
                accessibilityLabel="Discussion"
                placeholder="What did you talk about?"
                maxLength={MAX_NOTES_LENGTH}
                value={visits.getDiscussion(visit)}
                onChangeText={withErrorToast(text => visits.saveDiscussion(visit, text))}
            />
        </Card>
    );
};

const CartCard = () => {
    const navigation = useNavigation();
    const cartLines = useCartLines();

    return (
        <Card variant="rows">
            <ListRow
                icon="shopping-cart"
                tone="warning"
                title={formatMoney(computeCartTotal(cartLines))}
                subtitle={`${formatCount(cartLines.length, "item")}, not ordered yet`}
                action={<Button label="Review" onPress={() => navigation.navigate("Cart")} />}
            />
        </Card>
    );
};

const OpenVisit = ({ visit, customer, repeatedLines, onCheckedOut }) => {
    const navigation = useNavigation();
    const { callCustomer } = useCustomerContact(customer);
    const hasCart = useCart(({ lines }) => lines.length > 0);
    const orders = useCustomerHistory("orders", customer.id);
    const lastVisit = useCustomerHistory("visits", customer.id).find(({ id }) => id !== visit.id);
    const visitOrders = orders.filter(({ visitId }) => visitId === visit.id);
    const recentOrders = orders
        .filter(({ visitId }) => visitId !== visit.id)
        .slice(0, RECENT_ORDER_COUNT);
    const hasOrder = visitOrders.some(isPlacedOrder);
    const navigateWithCustomer = route => navigation.navigate(route, { customerId: customer.id });

    return (
        <Screen
            title={customer.name}
            subtitle={useCustomerSubtitle(customer)}
            actions={[callCustomer && { icon: "phone", label: "Call", onPress: callCustomer }]}
            header={<VisitChips visit={visit} />}
            banner={<OfflineBanner />}
            footer={
                <CheckOutButton
                    visit={visit}
                    variant={hasOrder ? "primary" : "outline"}
                    onCheckedOut={onCheckedOut}
                />
            }
        >
            {hasCart && <CartCard />}
            {visitOrders.length > 0 && (
                <Card variant="list" title="Ordered in this visit">
                    {visitOrders.map(order => (
                        <OrderRow key={order.id} order={order} />
                    ))}
                </Card>
            )}
            {!hasCart && !hasOrder && (
                <CacheState collection="items" skeleton="card">
                    <UsualOrderCard visit={visit} repeatedLines={repeatedLines} />
                </CacheState>
            )}
            <TileGrid
                tiles={VISIT_TILES.map(({ route, ...tile }) => ({
                    ...tile,
                    onPress: () => navigateWithCustomer(route),
                }))}
            />
            <DiscussionCard visit={visit} />
            {(lastVisit || recentOrders.length > 0) && (
                <Card
                    variant="list"
                    title="History"
                    action={{
                        label: "See all",
                        onPress: () => navigateWithCustomer("CustomerDetail"),
                    }}
                >
                    {recentOrders.map(order => (
                        <OrderRow key={order.id} order={order} />
                    ))}
                    {lastVisit && <VisitRow visit={lastVisit} />}
                </Card>
            )}
        </Screen>
    );
};

export default OpenVisit;
