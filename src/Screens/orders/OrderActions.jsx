import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useCancelOrder } from "../../Api/orders";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import ReasonSheet from "../../Components/ReasonSheet";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { createLines } from "../../Domain/cart";
import { getNowIso } from "../../Domain/dates";
import { useAccount } from "../../Stores/ServicesContext";
import { useOpenVisit } from "../../Stores/useDuty";
import { useRecord, useRecordsById } from "../../Stores/useRecords";
import { useIsOnline } from "../../Stores/useSyncStatus";

const CANCEL_REASONS = ["Customer cancelled", "Wrong items or quantity", "Duplicate order"];

/** The user's own recent orders are cancelled through the queue, all others online. */
const CancelButton = ({ order }) => {
    const { orders } = useAccount();
    const { showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const cancelOrderOnline = useCancelOrder();
    const isOnline = useIsOnline();
    const isOnPhone = useRecord("orders", order.id) !== undefined;
    const [isAskingReason, setIsAskingReason] = useState(false);

    const cancelOrder = withErrorToast(async reason => {
        await (isOnPhone
            ? orders.cancelOrder(order, reason)
            : cancelOrderOnline(order.id, { cancelledAt: getNowIso(), reason }));
        setIsAskingReason(false);
        showToast("Order cancelled");
    });

    return (
        <>
            <Button
                variant="dangerTint"
                label="Cancel order"
                isDisabled={!isOnPhone && !isOnline}
                onPress={() => setIsAskingReason(true)}
            />
            <ReasonSheet
                isDestructive
                isVisible={isAskingReason}
                title="Cancel this order?"
                message="It stops counting towards the target. This can't be undone."
                reasons={CANCEL_REASONS}
                submitLabel="Cancel order"
                onSubmit={cancelOrder}
                onClose={() => setIsAskingReason(false)}
            />
        </>
    );
};

/** Fills the cart of this customer's open visit, or else starts a visit that offers the lines. */
const RefillButton = ({ order }) => {
    const { orders } = useAccount();
    const navigation = useNavigation();
    const withErrorToast = useErrorToast();
    const itemsById = useRecordsById("items");
    const isInVisit = useOpenVisit()?.customerId === order.customerId;

    const refillCart = withErrorToast(async () => {
        await orders.setLines(createLines(order.lines, itemsById));
        navigation.replace("Cart");
    });
    const startVisit = () =>
        navigation.navigate("Visit", { customerId: order.customerId, repeatedLines: order.lines });

    return (
        <Button
            variant="outline"
            label={isInVisit ? "Refill cart" : "Order again"}
            onPress={isInVisit ? refillCart : startVisit}
        />
    );
};

const OrderActions = ({ order, canCancel, canRefill }) => (
    <ButtonRow>
        {canCancel && <CancelButton order={order} />}
        {canRefill && <RefillButton order={order} />}
    </ButtonRow>
);

export default OrderActions;
