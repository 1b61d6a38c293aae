import { StyleSheet, View } from "react-native";
import { buildVisitMarkers } from "../../Components/attendance/visitMarkers";
import Card from "../../Components/Card";
import StatRow from "../../Components/StatRow";
import {
    formatDuration,
    formatKilometres,
    formatNumber,
    formatTimeRange,
} from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { getDutyInterval } from "../../Domain/attendance";
import { computeDutyDurationMs } from "../../Domain/duty";
import { usePlatform } from "../../Stores/PlatformContext";

/** The route, hours, distance and visit count of a day that has at least one duty session. */
const DaySummaryCard = ({ day, now }) => {
    const { MapView } = usePlatform();
    const markers = buildVisitMarkers(day);
    const { startAt, endAt } = getDutyInterval(day.sessions);
    const stats = [
        {
            label: formatTimeRange(startAt, endAt),
            value: formatDuration(computeDutyDurationMs(day.sessions, now)),
        },
        {
            label: "Travelled",
            value: day.distanceKm === null ? "–" : formatKilometres(day.distanceKm),
        },
        {
            label: day.visits.length === 1 ? "Visit" : "Visits",
            value: formatNumber(day.visits.length),
        },
    ];

    return (
        <Card variant="flush">
            {MapView && markers.length + day.route.length > 0 && (
                <MapView
                    markers={markers}
                    route={day.route}
                    fitKey={`${day.date}/${markers.length}/${day.route.length}`}
                    isInteractive={false}
                    style={styles.map}
                />
            )}
            <View style={styles.stats}>
                <StatRow stats={stats} />
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    map: { height: 200 },
    stats: { padding: spacing.lg },
});

export default DaySummaryCard;
