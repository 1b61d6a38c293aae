import { useMemo } from "react";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import TextBox from "../../Components/TextBox";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { MAX_REMARKS_LENGTH } from "../../Config/constants";
import { formatNumber } from "../../Config/formatters";
import { isUnusualQuantity, suggestItems } from "../../Domain/suggestions";
import { useAccount } from "../../Stores/ServicesContext";
import { useCart, useCartLines } from "../../Stores/useCart";
import { useEarlierOrders } from "../../Stores/useCustomerHistory";
import { useOpenVisit } from "../../Stores/useDuty";
import { useIsOnline } from "../../Stores/useSyncStatus";
import CartBar from "./CartBar";
import CartLineRow from "./CartLineRow";

const MAX_NAMED_LINE_COUNT = 4;

const useUsualQuantities = visit => {
    const orders = useEarlierOrders(visit);
    return useMemo(
        () => new Map(suggestItems(orders, Infinity).map(({ itemId, qty }) => [itemId, qty])),
        [orders],
    );
};

const RemarksCard = () => {
    const { orders } = useAccount();
    const withErrorToast = useErrorToast();

    return (
        <Card>
            <TextBox
                isMultiline
                isOptional
                label="Remarks"
                placeholder="Delivery day, packing or anything else"
                maxLength={MAX_REMARKS_LENGTH}
                value={useCart(({ remarks }) => remarks)}
                onChangeText={withErrorToast(orders.setRemarks)}
            />
        </Card>
    );
};

const CartScreen = ({ navigation }) => {
    const { orders } = useAccount();
    const { confirmAction, showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const isOnline = useIsOnline();
    const visit = useOpenVisit();
    const lines = useCartLines();
    const usualQuantities = useUsualQuantities(visit);
    const openCatalogue = () => navigation.navigate("Catalogue", undefined, { pop: true });

    const confirmQuantities = async () => {
        const warnings = lines
            .filter(({ itemId, qty }) => isUnusualQuantity(qty, usualQuantities.get(itemId)))
            .slice(0, MAX_NAMED_LINE_COUNT)
            .map(
                ({ itemId, itemName, qty }) =>
                    `${itemName}: ${formatNumber(qty)}, usually ${formatNumber(usualQuantities.get(itemId))}`,
            );
        return (
            warnings.length === 0 ||
            confirmAction({
                title: "Much more than usual",
                message: warnings.join("\n"),
                confirmLabel: "Place order",
                cancelLabel: "Change",
            })
        );
    };

    const placeOrder = withErrorToast(async () => {
        if (await confirmQuantities()) {
            await orders.placeOrder();
            showToast(isOnline ? "Order saved" : "Order saved on this phone");
            navigation.popTo("Visit", { customerId: visit.customerId }, { merge: true });
        }
    });

    return (
        <Screen
            title="Order cart"
            subtitle={visit?.customerName}
            banner={<OfflineBanner />}
            footer={<CartBar icon="check" label="Place order" onPress={placeOrder} />}
        >
            {lines.length === 0 ? (
                <EmptyState
                    icon="shopping-cart"
                    title="The cart is empty"
                    action={{ label: "Add items", icon: "plus", onPress: openCatalogue }}
                />
            ) : (
                <>
                    <Card variant="list">
                        {lines.map(line => (
                            <CartLineRow
                                key={line.itemId}
                                line={line}
                                usualQuantity={usualQuantities.get(line.itemId)}
                            />
                        ))}
                    </Card>
                    <Button
                        variant="tint"
                        icon="plus"
                        label="Add more items"
                        onPress={openCatalogue}
                    />
                    <RemarksCard />
                </>
            )}
        </Screen>
    );
};

export default CartScreen;
