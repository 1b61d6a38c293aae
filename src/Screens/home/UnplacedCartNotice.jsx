import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import AppText from "../../Components/AppText";
import Banner from "../../Components/Banner";
import BottomSheet from "../../Components/BottomSheet";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import LineSummary from "../../Components/orders/LineSummary";
import useErrorToast from "../../Components/useErrorToast";
import { formatCount, formatDate, joinDetails } from "../../Config/formatters";
import { useAccount } from "../../Stores/ServicesContext";

/** Announces a `cart` whose visit ended without a check-out, and offers to order or discard it. */
const UnplacedCartNotice = ({ cart: { customerId, customerName, date, lines } }) => {
    const { orders } = useAccount();
    const navigation = useNavigation();
    const withErrorToast = useErrorToast();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    const discardCart = withErrorToast(() => orders.discardUnplacedCart(customerId));
    const openVisit = () => {
        setIsSheetOpen(false);
        navigation.navigate("Visit", { customerId });
    };

    return (
        <>
            <Banner
                tone="warning"
                icon="shopping-cart"
                title="Cart not ordered"
                message={customerName}
                action={{ label: "Review", onPress: () => setIsSheetOpen(true) }}
            />
            <BottomSheet
                isVisible={isSheetOpen}
                title={customerName}
                subtitle={joinDetails(formatDate(date), formatCount(lines.length, "item"))}
                onClose={() => setIsSheetOpen(false)}
                footer={
                    <ButtonRow>
                        <Button variant="dangerTint" label="Discard" onPress={discardCart} />
                        <Button label="Check in" onPress={openVisit} />
                    </ButtonRow>
                }
            >
                <AppText color="textSecondary">
                    The visit ended before this cart was ordered. Your next visit here offers it
                    again, at that day's prices.
                </AppText>
                <LineSummary lines={lines} />
            </BottomSheet>
        </>
    );
};

export default UnplacedCartNotice;
