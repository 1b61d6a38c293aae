import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import ListRow from "../../Components/ListRow";
import QuantityStepper from "../../Components/QuantityStepper";
import StatusChip from "../../Components/StatusChip";
import useErrorToast from "../../Components/useErrorToast";
import { formatMoney, formatNumber, joinDetails } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { parseMoney } from "../../Domain/money";
import { useAccount } from "../../Stores/ServicesContext";
import { useCartLine } from "../../Stores/useCart";

/** Subscribes to its own cart line only, so that a stepper tap renders no other row. */
const ItemRow = ({ item, lastQuantity, canOrder }) => {
    const { orders } = useAccount();
    const withErrorToast = useErrorToast();
    const line = useCartLine(item.id);

    return (
        <ListRow
            title={item.name}
            subtitle={joinDetails(item.code, item.unit)}
            action={
                canOrder && (
                    <QuantityStepper
                        // The list recycles rows, and a stepper holds the text being typed.
                        key={item.id}
                        itemName={item.name}
                        value={line?.qty ?? 0}
                        onChange={withErrorToast(qty => orders.setItemQuantity(item, qty))}
                    />
                )
            }
        >
            <View style={styles.priceRow}>
                <AppText variant="bodyStrong">
                    {formatMoney(parseMoney(line?.unitPrice ?? item.price))}
                </AppText>
                {lastQuantity ? (
                    <StatusChip label={`Last time ${formatNumber(lastQuantity)}`} />
                ) : null}
            </View>
        </ListRow>
    );
};

const styles = StyleSheet.create({
    priceRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: spacing.sm,
    },
});

export default memo(ItemRow);
