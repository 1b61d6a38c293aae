import { useState } from "react";
import Button from "../../Components/Button";
import ReasonSheet from "../../Components/ReasonSheet";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import { formatCount } from "../../Config/formatters";
import { VISIT_OUTCOME_LABELS } from "../../Config/labels";
import { useAccount } from "../../Stores/ServicesContext";

const SHOP_CLOSED_ANSWER = VISIT_OUTCOME_LABELS.SHOP_CLOSED;
const ANSWERS = [
    SHOP_CLOSED_ANSWER,
    "Enough stock",
    "Owner away",
    "Payment pending",
    "Price too high",
];

const convertAnswerToOutcome = answer =>
    answer === SHOP_CLOSED_ANSWER
        ? { outcome: "SHOP_CLOSED" }
        : { outcome: "NO_ORDER", outcomeReason: answer };

/** Checks out of the open `visit`. It asks first about an unordered cart or a missing order. */
const CheckOutButton = ({ visit, onCheckedOut, ...buttonProps }) => {
    const { orders, visits } = useAccount();
    const { confirmAction } = useOverlay();
    const withErrorToast = useErrorToast();
    const [isAskingOutcome, setIsAskingOutcome] = useState(false);

    const checkOut = withErrorToast(async outcomeFields => {
        await visits.checkOut(outcomeFields);
        setIsAskingOutcome(false);
        onCheckedOut?.();
    });

    const startCheckOut = async () => {
        const lineCount = orders.getCart().lines.length;
        const cartWarning = `${formatCount(lineCount, "item")} in the cart will not be ordered.`;
        if (!visits.hasOrder(visit)) {
            setIsAskingOutcome(true);
        } else if (
            lineCount === 0 ||
            (await confirmAction({
                title: "Leave the cart?",
                message: cartWarning,
                confirmLabel: "Check out",
                isDestructive: true,
            }))
        ) {
            await checkOut();
        }
    };

    const hasCart = isAskingOutcome && orders.getCart().lines.length > 0;

    return (
        <>
            <Button icon="log-out" label="Check out" onPress={startCheckOut} {...buttonProps} />
            <ReasonSheet
                isVisible={isAskingOutcome}
                title="Why no order?"
                subtitle={visit.customerName}
                message={
                    hasCart
                        ? "The cart has not been ordered. Close this to go back and place it."
                        : undefined
                }
                reasons={ANSWERS}
                submitLabel={hasCart ? "Discard cart and check out" : "Check out"}
                isDestructive={hasCart}
                onSubmit={answer => checkOut(convertAnswerToOutcome(answer))}
                onClose={() => setIsAskingOutcome(false)}
            />
        </>
    );
};

export default CheckOutButton;
