import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Card from "../../Components/Card";
import Divider from "../../Components/Divider";
import StatRow from "../../Components/StatRow";
import StatusChip from "../../Components/StatusChip";
import { formatPercent, formatRoundedMoney } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { parseMoney } from "../../Domain/money";
import TrendChart from "./TrendChart";

const formatRatio = (value, format) => (value === null ? "–" : format(value));

const getAchievementChip = percent =>
    percent === null
        ? { label: "No target set" }
        : {
              label: `${formatPercent(percent)} of target`,
              tone: percent >= 100 ? "success" : "primary",
          };

const ValueCard = ({ totals, trend, today }) => (
    <Card>
        <View>
            <AppText variant="caption" color="textSecondary">
                Order value
            </AppText>
            <View style={styles.headline}>
                <AppText variant="display">
                    {formatRoundedMoney(parseMoney(totals.orderValue))}
                </AppText>
                <StatusChip {...getAchievementChip(totals.achievementPercent)} />
            </View>
        </View>
        <TrendChart trend={trend} today={today} />
        <Divider />
        <StatRow
            stats={[
                {
                    label: "Strike rate",
                    value: formatRatio(totals.strikeRatePercent, formatPercent),
                },
                {
                    label: "Beat adherence",
                    value: formatRatio(totals.beatAdherencePercent, formatPercent),
                },
                {
                    label: "Lines per order",
                    value: formatRatio(totals.linesPerOrder, value => value.toFixed(1)),
                },
            ]}
        />
    </Card>
);

const styles = StyleSheet.create({
    headline: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        columnGap: spacing.md,
    },
});

export default ValueCard;
