import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import LineSummary from "../../Components/orders/LineSummary";
import useErrorToast from "../../Components/useErrorToast";
import { formatDate, formatRoundedMoney } from "../../Config/formatters";
import { computeCartTotal, createLines } from "../../Domain/cart";
import { getUsualOrder, USUAL_ORDER_SAMPLE_SIZE } from "../../Domain/suggestions";
import { getUnplacedCartKey } from "../../Services/field/unplacedCarts";
import { useAccount } from "../../Stores/ServicesContext";
import { useEarlierOrders } from "../../Stores/useCustomerHistory";
import { useDraft } from "../../Stores/useDraft";
import { useRecordsById } from "../../Stores/useRecords";

const MAX_LISTED_LINE_COUNT = 5;

/** Returns the first of these: the order to repeat, an unplaced cart, the usual items, the last order. */
const selectSuggestion = ({ repeatedLines, unplacedCart, earlierOrders }) => {
    if (repeatedLines) {
        return { title: "Order again", label: "Add these items", quantities: repeatedLines };
    }
    if (unplacedCart) {
        return {
            title: "Cart not ordered",
            caption: formatDate(unplacedCart.date),
            label: "Add these items",
            quantities: unplacedCart.lines,
        };
    }
    const usualQuantities = getUsualOrder(earlierOrders);
    if (usualQuantities.length === 0) {
        return {
            title: "Last order",
            label: "Add these items",
            quantities: earlierOrders.at(-1)?.lines ?? [],
        };
    }
    const orderCount = Math.min(earlierOrders.length, USUAL_ORDER_SAMPLE_SIZE);
    return {
        title: "Usual order",
        caption: `From the last ${orderCount} orders`,
        label: "Add usual items",
        quantities: usualQuantities,
    };
};

const UsualOrderCard = ({ visit, repeatedLines }) => {
    const { orders } = useAccount();
    const navigation = useNavigation();
    const withErrorToast = useErrorToast();
    const earlierOrders = useEarlierOrders(visit);
    const unplacedCart = useDraft(getUnplacedCartKey(visit.customerId));
    const itemsById = useRecordsById("items");
    const { title, caption, label, quantities } = useMemo(
        () => selectSuggestion({ repeatedLines, unplacedCart, earlierOrders }),
        [repeatedLines, unplacedCart, earlierOrders],
    );
    const lines = createLines(quantities, itemsById);
    if (lines.length === 0) {
        return null;
    }

    const fillCart = withErrorToast(async () => {
        await orders.setLines(lines);
        navigation.navigate("Cart");
    });

    return (
        <Card title={title} trailing={caption}>
            <LineSummary lines={lines} limit={MAX_LISTED_LINE_COUNT} />
            <Button
                icon="repeat"
                label={`${label} · ${formatRoundedMoney(computeCartTotal(lines))}`}
                onPress={fillCart}
            />
        </Card>
    );
};

export default UsualOrderCard;
