import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Avatar from "../../Components/Avatar";
import ProgressBar from "../../Components/ProgressBar";
import Touchable from "../../Components/Touchable";
import {
    formatCount,
    formatPercent,
    formatRoundedMoney,
    joinDetails,
} from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { parseMoney } from "../../Domain/money";

const RankingRow = ({ member, onPress }) => {
    const { name, achievementPercent } = member;
    const hasTarget = achievementPercent !== null;
    const isTargetMet = achievementPercent >= 100;
    const achievement = hasTarget ? formatPercent(achievementPercent) : "No target set";
    const figures = joinDetails(
        formatRoundedMoney(parseMoney(member.orderValue)),
        formatCount(member.visitCount, "visit"),
        isTargetMet && "Target met",
    );

    return (
        <Touchable
            label={joinDetails(name, achievement, figures)}
            onPress={onPress}
            style={styles.row}
        >
            <Avatar name={name} tone={isTargetMet ? "success" : "primary"} />
            <View style={styles.body}>
                <View style={styles.titles}>
                    <AppText variant="bodyMedium" numberOfLines={2} style={styles.name}>
                        {name}
                    </AppText>
                    <AppText
                        variant={hasTarget ? "bodyStrong" : "caption"}
                        color={hasTarget ? "text" : "textSecondary"}
                    >
                        {achievement}
                    </AppText>
                </View>
                {hasTarget && (
                    <ProgressBar
                        label={`${name}, value against target`}
                        percent={achievementPercent}
                        tone={isTargetMet ? "success" : "primary"}
                    />
                )}
                <AppText variant="caption" color="textSecondary">
                    {figures}
                </AppText>
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    body: { flex: 1, gap: spacing.xs },
    titles: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    name: { flex: 1 },
});

export default RankingRow;
