import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { POLL_INTERVAL_MS, useLiveTeam } from "../../Api/team";
import OfflineBanner from "../../Components/OfflineBanner";
import QueryState from "../../Components/QueryState";
import Screen from "../../Components/Screen";
import EmptyTeam from "../../Components/team/EmptyTeam";
import { describeDutyCount } from "../../Components/team/memberStatus";
import { SECOND_MS } from "../../Config/constants";
import { joinDetails } from "../../Config/formatters";
import { colors, spacing } from "../../Config/theme";
import { toDate } from "../../Domain/dates";
import useAndroidBack from "../../Routes/useAndroidBack";
import { usePlatform } from "../../Stores/PlatformContext";
import { useIsOnline } from "../../Stores/useSyncStatus";
import MapSheet, { SHEET_DETENTS } from "./MapSheet";
import MemberPanel from "./MemberPanel";
import Roster from "./Roster";
import TeamMap from "./TeamMap";
import useMemberDay from "./useMemberDay";

const TeamView = ({ members, now }) => {
    const { MapView } = usePlatform();
    const [selectedId, setSelectedId] = useState(null);
    const [detent, setDetent] = useState("half");
    const [height, setHeight] = useState(0);
    const selectedMember = members.find(({ userId }) => userId === selectedId);
    const dayQuery = useMemberDay(selectedMember, toDate(now));
    const clearSelection = () => setSelectedId(null);
    useAndroidBack(Boolean(selectedMember), clearSelection);

    const selectMember = userId => {
        setSelectedId(userId);
        setDetent("half");
    };

    const panel = selectedMember ? (
        <MemberPanel
            key={selectedId}
            member={selectedMember}
            dayQuery={dayQuery}
            now={now}
            showsCoordinates={!MapView}
            onClose={clearSelection}
        />
    ) : (
        <Roster members={members} now={now} showsCoordinates={!MapView} onSelect={selectMember} />
    );

    if (!MapView) {
        return <View style={styles.list}>{panel}</View>;
    }
    return (
        <View style={styles.map} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
            {height > 0 && (
                <>
                    <TeamMap
                        members={members}
                        selectedId={selectedId}
                        day={dayQuery.data}
                        now={now}
                        bottomInset={Math.round(
                            height * Math.min(SHEET_DETENTS[detent], SHEET_DETENTS.half),
                        )}
                        onSelect={selectMember}
                    />
                    <MapSheet availableHeight={height} detent={detent} onDetentChange={setDetent}>
                        {panel}
                    </MapSheet>
                </>
            )}
        </View>
    );
};

const describeConnection = (isLive, isFailing) => {
    if (isLive) {
        return "Live";
    }
    return isFailing ? "Not updating" : `Updates every ${POLL_INTERVAL_MS / SECOND_MS} s`;
};

const TeamMapScreen = ({ navigation }) => {
    const { query, members, now, isLive } = useLiveTeam();
    const isOnline = useIsOnline();
    const hasMembers = members.length > 0;

    return (
        <Screen
            title="Team map"
            subtitle={
                hasMembers &&
                joinDetails(
                    describeConnection(isLive, !isOnline || query.isError),
                    describeDutyCount(members),
                )
            }
            actions={[
                {
                    icon: "bar-chart-2",
                    label: "Team performance",
                    onPress: () => navigation.navigate("Performance", { isTeam: true }),
                },
            ]}
            banner={<OfflineBanner query={query} />}
            isScrollable={!hasMembers}
        >
            <QueryState query={query}>
                {() => (hasMembers ? <TeamView members={members} now={now} /> : <EmptyTeam />)}
            </QueryState>
        </Screen>
    );
};

const styles = StyleSheet.create({
    map: { flex: 1 },
    list: { flex: 1, paddingTop: spacing.lg, backgroundColor: colors.surface },
});

export default TeamMapScreen;
