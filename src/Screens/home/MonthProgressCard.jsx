import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import ProgressBar from "../../Components/ProgressBar";
import {
    formatCount,
    formatMonthName,
    formatNumber,
    formatPercent,
    formatRoundedMoney,
} from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { computeAchievementPercent } from "../../Domain/figures";
import { useMonthProgress } from "../../Stores/useFigures";

const Measure = ({ bar, text, note }) => (
    <View style={styles.measure}>
        {bar.percent !== null && <ProgressBar {...bar} />}
        <View style={styles.captions}>
            {[text, note].filter(Boolean).map(caption => (
                <AppText key={caption} variant="caption" color="textSecondary">
                    {caption}
                </AppText>
            ))}
        </View>
    </View>
);

const MonthProgressCard = ({ month }) => {
    const navigation = useNavigation();
    const progress = useMonthProgress(month);
    const { orderValue, queuedValue, valueTarget, valuePercent, visitCount, visitPercent } =
        progress;
    const hasTarget = valuePercent !== null;

    return (
        <Card
            title={`${formatMonthName(month)} target`}
            trailing={
                <AppText variant="bodyStrong" color={hasTarget ? "primary" : "textSecondary"}>
                    {hasTarget ? formatPercent(valuePercent) : "No target set"}
                </AppText>
            }
            onPress={() => navigation.navigate("Performance")}
        >
            <Measure
                bar={{
                    label: "Order value against target",
                    percent: valuePercent,
                    pendingPercent: computeAchievementPercent(queuedValue, valueTarget),
                }}
                text={`${formatRoundedMoney(orderValue)} ${hasTarget ? `of ${formatRoundedMoney(valueTarget)}` : "ordered this month"}`}
                note={queuedValue > 0 && `+ ${formatRoundedMoney(queuedValue)} to upload`}
            />
            {visitPercent !== null && (
                <Measure
                    bar={{ label: "Visits against target", percent: visitPercent, tone: "success" }}
                    text={`${formatNumber(visitCount)} of ${formatCount(progress.visitTarget, "visit")}`}
                    note={formatPercent(visitPercent)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    measure: { gap: spacing.sm },
    captions: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        columnGap: spacing.md,
    },
});

export default MonthProgressCard;
