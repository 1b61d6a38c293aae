import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import { formatCount, formatMoney } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { computeCartTotal } from "../../Domain/cart";
import { useCartLines } from "../../Stores/useCart";

/** The cart's line count and total, beside a button that is disabled while the cart is empty. */
const CartBar = buttonProps => {
    const lines = useCartLines();

    return (
        <View style={styles.bar}>
            <View role="status" aria-label="Cart total" style={styles.total}>
                <AppText variant="caption" color="textSecondary">
                    {formatCount(lines.length, "item")}
                </AppText>
                <AppText variant="title">{formatMoney(computeCartTotal(lines))}</AppText>
            </View>
            <Button isDisabled={lines.length === 0} style={styles.button} {...buttonProps} />
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
    total: { flexGrow: 8 },
    button: { flexGrow: 1 },
});

export default CartBar;
