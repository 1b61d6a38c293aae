import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import useErrorToast from "../../Components/useErrorToast";
import { formatCount, formatNumber, formatRoundedMoney } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { computeCartTotal, createLines } from "../../Domain/cart";
import { getUsualOrder, USUAL_ORDER_SAMPLE_SIZE } from "../../Domain/suggestions";
import { useAccount } from "../../Stores/ServicesContext";
import { useEarlierOrders } from "../../Stores/useCustomerHistory";
import { useRecordsById } from "../../Stores/useRecords";

const MAX_LISTED_LINE_COUNT = 5;

/** Prefers the order that the user chose to repeat, then the usual items, then the last order. */
const selectSuggestion = (earlierOrders, repeatedLines) => {
    if (repeatedLines) {
        return { title: "Order again", label: "Add these items", quantities: repeatedLines };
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
    const itemsById = useRecordsById("items");
    const { title, caption, label, quantities } = useMemo(
        () => selectSuggestion(earlierOrders, repeatedLines),
        [earlierOrders, repeatedLines],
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
            <View style={styles.lines}>
                {lines.slice(0, MAX_LISTED_LINE_COUNT).map(({ itemId, itemName, qty }) => (
                    <View key={itemId} style={styles.line}>
                        <AppText style={styles.name}>{itemName}</AppText>
                        <AppText variant="bodyStrong">× {formatNumber(qty)}</AppText>
                    </View>
                ))}
                {lines.length > MAX_LISTED_LINE_COUNT && (
                    <AppText variant="caption" color="textSecondary">
                        and {formatCount(lines.length - MAX_LISTED_LINE_COUNT, "more item")}
                    </AppText>
                )}
            </View>
            <Button
                icon="repeat"
                label={`${label} · ${formatRoundedMoney(computeCartTotal(lines))}`}
                onPress={fillCart}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    lines: { gap: spacing.sm },
    line: { flexDirection: "row", gap: spacing.md },
    name: { flex: 1 },
});

export default UsualOrderCard;
