import { StyleSheet, View } from "react-native";
import { colors, radius, shadow, spacing } from "../Config/theme";
import AppText from "./AppText";
import IconBadge from "./IconBadge";
import Touchable from "./Touchable";

const MAX_BADGE_COUNT = 99;

const Tile = ({ label, icon, tone, badgeCount = 0, onPress }) => (
    <Touchable
        label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
        onPress={onPress}
        style={styles.tile}
    >
        <View>
            <IconBadge icon={icon} tone={tone} />
            {badgeCount > 0 && (
                <View style={styles.badge}>
                    <AppText variant="captionStrong" color="onPrimary" allowFontScaling={false}>
                        {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                    </AppText>
                </View>
            )}
        </View>
        <AppText
            variant="captionMedium"
            align="center"
            numberOfLines={label.includes(" ") ? 2 : 1}
            adjustsFontSizeToFit
        >
            {label}
        </AppText>
    </Touchable>
);

/** Three columns of `tiles`, each `{label, icon, tone, badgeCount?, onPress}`. */
const TileGrid = ({ tiles }) => (
    <View style={styles.grid}>
        {tiles.map(({ label, icon, tone, badgeCount, onPress }) => (
            <View key={label} style={styles.cell}>
                <Tile {...{ label, icon, tone, badgeCount, onPress }} />
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.md / 2 },
    cell: { width: "33.33%", padding: spacing.md / 2 },
    tile: {
        flexGrow: 1,
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.md,
        borderRadius: radius.card,
        backgroundColor: colors.surface,
        ...shadow.card,
    },
    badge: {
        position: "absolute",
        top: -6,
        right: -10,
        minWidth: 22,
        height: 22,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: spacing.xs,
        borderRadius: radius.pill,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.error,
    },
});

export default TileGrid;
