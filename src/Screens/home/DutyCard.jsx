import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import buildDayStats from "../../Components/buildDayStats";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ChipRow from "../../Components/ChipRow";
import Divider from "../../Components/Divider";
import useStartDay from "../../Components/duty/useStartDay";
import StatRow from "../../Components/StatRow";
import StatusChip from "../../Components/StatusChip";
import useErrorToast from "../../Components/useErrorToast";
import useOverlay from "../../Components/useOverlay";
import {
    formatCount,
    formatDuration,
    formatKilometres,
    formatTimeRange,
    joinDetails,
} from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { findReportInForce } from "../../Domain/dayReports";
import { useAccount } from "../../Stores/ServicesContext";
import { useActiveSession } from "../../Stores/useDuty";
import { useDayFigures } from "../../Stores/useFigures";
import { useRecords } from "../../Stores/useRecords";

const END_DAY_PROMPT = {
    title: "End your day?",
    message: "Today's report is already filed. Tracking stops, and any open visit is checked out.",
    confirmLabel: "End day",
};

const describeDay = ({ isOnDuty, figures, stopCount }) => {
    const { sessions, durationMs, distanceKm } = figures;
    if (sessions.length === 0) {
        return {
            chip: { label: "Off duty", icon: "moon" },
            headline: "Not started",
            detail:
                stopCount > 0 ? `${formatCount(stopCount, "stop")} planned` : "No stops planned",
        };
    }
    const { endAt } = sessions.at(-1);
    const openChip = isOnDuty
        ? { label: "On duty", icon: "radio", tone: "success" }
        : { label: "Other phone", icon: "smartphone", tone: "warning" };
    return {
        chip: endAt ? { label: "Day ended", icon: "check" } : openChip,
        headline: formatDuration(durationMs),
        detail: joinDetails(
            formatTimeRange(sessions[0].startAt, endAt),
            formatKilometres(distanceKm),
        ),
    };
};

const DutyCard = ({ today, stopCount }) => {
    const { duty } = useAccount();
    const navigation = useNavigation();
    const { confirmAction, showToast } = useOverlay();
    const withErrorToast = useErrorToast();
    const startDay = useStartDay();
    const isOnDuty = useActiveSession() !== null;
    const figures = useDayFigures(today);
    const report = findReportInForce(useRecords("reports"), useRecords("visits"), today);
    const { chip, headline, detail } = describeDay({ isOnDuty, figures, stopCount });

    const endDay = withErrorToast(async () => {
        if (report === null) {
            navigation.navigate("EndOfDay");
        } else if (await confirmAction(END_DAY_PROMPT)) {
            await duty.endDay();
            showToast("Your day has ended");
        }
    });

    return (
        <Card>
            <View style={styles.row}>
                <View style={styles.summary}>
                    <ChipRow>
                        <StatusChip {...chip} />
                    </ChipRow>
                    <AppText variant="title">{headline}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        {detail}
                    </AppText>
                </View>
                {isOnDuty ? (
                    <Button label="End day" variant="dangerTint" onPress={endDay} />
                ) : (
                    <Button
                        label="Start day"
                        variant={figures.sessions.length > 0 ? "tint" : "primary"}
                        onPress={startDay}
                    />
                )}
            </View>
            <Divider />
            <StatRow stats={buildDayStats({ ...figures, plannedStopCount: stopCount })} />
        </Card>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    summary: { flex: 1, gap: spacing.xxs },
});

export default DutyCard;
