import { StyleSheet, View } from "react-native";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import Divider from "../../Components/Divider";
import ProgressBar from "../../Components/ProgressBar";
import { formatKilometres, formatNumber, formatRoundedMoney } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { parseMoney } from "../../Domain/money";

const TargetRow = ({ label, achieved, target, percent }) => (
    <View style={styles.target}>
        <DetailRow label={label} value={percent === null ? achieved : `${achieved} of ${target}`} />
        {percent !== null && (
            <ProgressBar
                label={`${label} against target`}
                percent={percent}
                tone={percent >= 100 ? "success" : "primary"}
            />
        )}
    </View>
);

const formatShare = (count, totalCount) => `${formatNumber(count)} of ${formatNumber(totalCount)}`;

/** The counts behind the ratios. */
const ActivityCard = ({ totals }) => (
    <Card title="Targets and activity">
        <TargetRow
            label="Value"
            achieved={formatRoundedMoney(parseMoney(totals.orderValue))}
            target={formatRoundedMoney(parseMoney(totals.valueTarget))}
            percent={totals.achievementPercent}
        />
        <TargetRow
            label="Visits"
            achieved={formatNumber(totals.visitCount)}
            target={formatNumber(totals.visitTarget)}
            percent={totals.visitAchievementPercent}
        />
        <Divider />
        <DetailRow
            label="Productive visits"
            value={formatShare(totals.productiveVisitCount, totals.visitCount)}
        />
        <DetailRow
            label="Planned stops visited"
            value={formatShare(totals.visitedStopCount, totals.plannedStopCount)}
        />
        <DetailRow label="Orders" value={formatNumber(totals.orderCount)} />
        <DetailRow label="Distance" value={formatKilometres(totals.distanceKm)} />
    </Card>
);

const styles = StyleSheet.create({
    target: { gap: spacing.xs },
});

export default ActivityCard;
