import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "../Config/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const HeaderChip = ({ label, icon, onPress, accessibilityLabel }) => {
    const Container = onPress ? Touchable : View;

    return (
        <Container
            {...(onPress && { onPress, label: accessibilityLabel, hitSlop: spacing.md })}
            style={styles.chip}
        >
            {icon && <Icon name={icon} size="small" color="onPrimary" />}
            <AppText variant="captionMedium" color="onPrimary" style={styles.label}>
                {label}
            </AppText>
        </Container>
    );
};

const styles = StyleSheet.create({
    chip: {
        minHeight: 28,
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        paddingHorizontal: 10,
        borderRadius: radius.pill,
        backgroundColor: colors.headerChip,
    },
    label: { flexShrink: 1 },
});

export default HeaderChip;
