import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import IconButton from "../../Components/IconButton";
import QuantityStepper from "../../Components/QuantityStepper";
import StatusChip from "../../Components/StatusChip";
import useErrorToast from "../../Components/useErrorToast";
import { formatMoney, formatNumber, joinDetails } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { computeLineTotal } from "../../Domain/cart";
import { parseMoney } from "../../Domain/money";
import { isUnusualQuantity } from "../../Domain/suggestions";
import { useAccount } from "../../Stores/ServicesContext";

const CartLineRow = ({ line, usualQuantity }) => {
    const { orders } = useAccount();
    const withErrorToast = useErrorToast();
    const setQuantity = withErrorToast(qty => orders.setLineQuantity(line, qty));

    return (
        <View style={styles.line}>
            <View style={styles.row}>
                <View style={styles.fill}>
                    <AppText variant="bodyMedium">{line.itemName}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        {joinDetails(
                            line.itemCode,
                            `${formatMoney(parseMoney(line.unitPrice))} / ${line.unit}`,
                        )}
                    </AppText>
                </View>
                <View style={styles.remove}>
                    <IconButton
                        icon="trash-2"
                        color="textSecondary"
                        label={`Remove ${line.itemName}`}
                        onPress={() => setQuantity(0)}
                    />
                </View>
            </View>
            <View style={[styles.row, styles.wrapping]}>
                <QuantityStepper itemName={line.itemName} value={line.qty} onChange={setQuantity} />
                {isUnusualQuantity(line.qty, usualQuantity) && (
                    <StatusChip
                        tone="warning"
                        icon="alert-triangle"
                        label={`Usually ${formatNumber(usualQuantity)}`}
                    />
                )}
                <AppText variant="bodyStrong" align="right" style={styles.total}>
                    {formatMoney(computeLineTotal(line))}
                </AppText>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    line: { paddingVertical: spacing.sm, gap: spacing.xxs },
    row: { flexDirection: "row", alignItems: "center", columnGap: spacing.md },
    wrapping: { flexWrap: "wrap" },
    fill: { flex: 1 },
    remove: { marginRight: -spacing.md },
    total: { flexGrow: 1 },
});

export default memo(CartLineRow);
