import { useNavigation } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import DayTimeline from "../../Components/attendance/DayTimeline";
import buildDayStats from "../../Components/buildDayStats";
import Button from "../../Components/Button";
import ButtonRow from "../../Components/ButtonRow";
import Divider from "../../Components/Divider";
import IconButton from "../../Components/IconButton";
import renderOrderRows from "../../Components/orders/renderOrderRows";
import QueryState from "../../Components/QueryState";
import SectionTitle from "../../Components/SectionTitle";
import StatRow from "../../Components/StatRow";
import { getStatusChip } from "../../Components/team/memberStatus";
import { formatKilometres, joinDetails } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import RosterRow from "./RosterRow";

const MemberDay = ({ day, now }) => (
    <>
        {day.orders.length > 0 && (
            <View>
                <SectionTitle title="Orders" />
                {renderOrderRows(day.orders)}
            </View>
        )}
        {day.sessions.length > 0 && (
            <View>
                <SectionTitle title="Route" trailing={formatKilometres(day.distanceKm)} />
                <DayTimeline day={day} now={now} />
            </View>
        )}
    </>
);

/** Today's figures, orders and visits of the member who is selected on the map. */
const MemberPanel = ({ member, dayQuery, now, showsCoordinates, onClose }) => {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const openScreen = name => navigation.navigate(name, { userId: member.userId });

    return (
        <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
        >
            <RosterRow
                member={member}
                now={now}
                showsCoordinates={showsCoordinates}
                subtitle={joinDetails(getStatusChip(member, now).label, member.customerName)}
                trailing={null}
                value={null}
                action={<IconButton icon="x" label="Show everyone" onPress={onClose} />}
                style={styles.header}
            />
            <StatRow stats={buildDayStats(member)} />
            <ButtonRow>
                <Button
                    isCompact
                    variant="tint"
                    label="Full day"
                    onPress={() => openScreen("Attendance")}
                />
                <Button
                    isCompact
                    variant="tint"
                    label="Performance"
                    onPress={() => openScreen("Performance")}
                />
            </ButtonRow>
            <Divider />
            <QueryState query={dayQuery}>{day => <MemberDay day={day} now={now} />}</QueryState>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
    // Cancels the row's own padding, and aligns the close icon with the content's edge.
    header: { marginVertical: -spacing.md, paddingTop: spacing.xxs, marginRight: -spacing.md },
});

export default MemberPanel;
