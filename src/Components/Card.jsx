import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, shadow, spacing } from "../Config/theme";
import Divider from "./Divider";
import SectionTitle from "./SectionTitle";
import Touchable from "./Touchable";

const insertDividers = children =>
    Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
        </Fragment>
    ));

/**
 * `variant`: "padded" spaces its children, "list" divides rows, "rows" stacks rows without
 * dividers, and "flush" has no padding and clips its children.
 */
const Card = ({ title, trailing, action, variant = "padded", onPress, label, style, children }) => {
    const Container = onPress ? Touchable : View;
    const hasRows = variant === "list" || variant === "rows";

    return (
        <Container
            {...(onPress && { onPress, label })}
            style={[styles.card, hasRows ? styles.rows : styles[variant], style]}
        >
            {title ? (
                <SectionTitle
                    title={title}
                    trailing={trailing}
                    action={action}
                    style={hasRows && styles.rowsTitle}
                />
            ) : null}
            {variant === "list" ? insertDividers(children) : children}
        </Container>
    );
};

const styles = StyleSheet.create({
    card: { backgroundColor: colors.surface, borderRadius: radius.card, ...shadow.card },
    padded: { padding: spacing.lg, gap: spacing.md },
    rows: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    flush: { overflow: "hidden" },
    rowsTitle: { paddingTop: spacing.md },
});

export default Card;
