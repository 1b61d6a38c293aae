import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import buildDayStats from "../../Components/buildDayStats";
import Divider from "../../Components/Divider";
import StatRow from "../../Components/StatRow";
import { spacing } from "../../Config/theme";
import { sumTeamFigures } from "../../Domain/team";
import RosterRow from "./RosterRow";

const getUserId = member => member.userId;

const Roster = ({ members, now, showsCoordinates, onSelect }) => {
    const insets = useSafeAreaInsets();

    return (
        <FlashList
            tabIndex={0}
            data={members}
            keyExtractor={getUserId}
            ListHeaderComponent={
                <View style={styles.totals}>
                    <StatRow stats={buildDayStats(sumTeamFigures(members))} />
                </View>
            }
            renderItem={({ item }) => (
                <>
                    <Divider />
                    <RosterRow
                        member={item}
                        now={now}
                        showsCoordinates={showsCoordinates}
                        onPress={() => onSelect(item.userId)}
                    />
                </>
            )}
            contentContainerStyle={{
                paddingHorizontal: spacing.lg,
                paddingBottom: spacing.lg + insets.bottom,
            }}
        />
    );
};

const styles = StyleSheet.create({
    totals: { paddingBottom: spacing.md },
});

export default Roster;
