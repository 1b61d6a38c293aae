import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useLiveTeam } from "../../Api/team";
import AppText from "../../Components/AppText";
import buildDayStats from "../../Components/buildDayStats";
import Card from "../../Components/Card";
import Divider from "../../Components/Divider";
import ErrorState from "../../Components/ErrorState";
import ListRow from "../../Components/ListRow";
import Skeleton from "../../Components/Skeleton";
import StatRow from "../../Components/StatRow";
import { describeDutyCount } from "../../Components/team/memberStatus";
import { getErrorMessage } from "../../Config/errorMessages";
import { formatAge, joinDetails } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { sumTeamFigures } from "../../Domain/team";
import { useIsOnline } from "../../Stores/useSyncStatus";

const MAX_NAME_COUNT = 4;

const GROUPS = [
    {
        label: "not started",
        icon: "clock",
        tone: "error",
        matches: member => member.status === "NOT_STARTED" && !member.nonVisitReason,
    },
    {
        label: "behind plan",
        icon: "trending-down",
        tone: "warning",
        matches: member => member.isBehind,
        describe: member =>
            `${member.name} (${member.visitedStopCount} of ${member.plannedStopCount})`,
    },
    {
        label: "not sending location",
        icon: "wifi-off",
        tone: "neutral",
        matches: member => member.isStale || member.isLocationOff,
    },
];

const listNames = (members, describe = ({ name }) => name) => {
    const names = members.slice(0, MAX_NAME_COUNT).map(describe).join(", ");
    const otherCount = members.length - MAX_NAME_COUNT;
    return otherCount > 0 ? `${names} and ${otherCount} more` : names;
};

const MemberGroups = ({ members }) => {
    const navigation = useNavigation();
    const groups = GROUPS.map(group => ({
        ...group,
        members: members.filter(group.matches),
    })).filter(group => group.members.length > 0);

    return (
        groups.length > 0 && (
            <View style={styles.groups}>
                <Divider />
                {groups.map(group => (
                    <ListRow
                        key={group.label}
                        icon={group.icon}
                        tone={group.tone}
                        title={`${group.members.length} ${group.label}`}
                        subtitle={listNames(group.members, group.describe)}
                        onPress={() => navigation.navigate("TeamMap")}
                    />
                ))}
            </View>
        )
    );
};

/** Tells a head, on Home, who has not started and who is behind. */
const TeamSummaryCard = () => {
    const { query, members } = useLiveTeam();
    const isOnline = useIsOnline();

    if (!query.data) {
        return query.error ? (
            <Card title="Team today">
                <ErrorState
                    isCompact
                    title="Couldn't load your team"
                    message={getErrorMessage(query.error)}
                    onRetry={() => query.refetch()}
                />
            </Card>
        ) : (
            <Skeleton variant="card" count={1} />
        );
    }
    if (members.length === 0) {
        return (
            <Card title="Team today">
                <AppText color="textSecondary">Nobody reports to you yet.</AppText>
            </Card>
        );
    }
    const age = !isOnline && formatAge(query.dataUpdatedAt);
    return (
        <Card title="Team today" trailing={joinDetails(describeDutyCount(members), age)}>
            <StatRow stats={buildDayStats(sumTeamFigures(members))} />
            <MemberGroups members={members} />
        </Card>
    );
};

const styles = StyleSheet.create({
    // The last row has padding of its own.
    groups: { marginBottom: -spacing.md },
});

export default TeamSummaryCard;
