import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import Avatar from "../../Components/Avatar";
import Icon from "../../Components/Icon";
import ListRow from "../../Components/ListRow";
import StatusChip from "../../Components/StatusChip";
import {
    describeLastUpdate,
    describeProgress,
    getAvatarTone,
    getStatusChip,
} from "../../Components/team/memberStatus";
import { formatCoordinates, formatRoundedMoney } from "../../Config/formatters";
import { spacing } from "../../Config/theme";

const LOW_BATTERY_PERCENT = 20;

const Fact = ({ icon, text, label, color = "textSecondary" }) => (
    <View style={styles.fact}>
        {icon && <Icon name={icon} size="tiny" color={color} />}
        <AppText variant="caption" color={color} accessibilityHint={label} style={styles.text}>
            {text}
        </AppText>
    </View>
);

/** `rowProps` go to the `ListRow`. Without a map, `showsCoordinates` shows the position as text. */
const RosterRow = ({ member, now, showsCoordinates = false, ...rowProps }) => {
    const lastUpdate = describeLastUpdate(member, now);

    return (
        <ListRow
            leading={<Avatar name={member.name} tone={getAvatarTone(member, now)} />}
            title={member.name}
            subtitle={describeProgress(member)}
            value={member.startAt && formatRoundedMoney(member.orderValue)}
            trailing={<StatusChip {...getStatusChip(member, now)} />}
            {...rowProps}
        >
            {lastUpdate && (
                <View style={styles.facts}>
                    <Fact text={lastUpdate} />
                    {member.battery !== null && (
                        <Fact
                            icon="battery"
                            label="Battery"
                            text={`${member.battery}%`}
                            color={member.battery <= LOW_BATTERY_PERCENT ? "error" : undefined}
                        />
                    )}
                    {member.isBehind && (
                        <Fact icon="trending-down" text="Behind plan" color="warning" />
                    )}
                    {showsCoordinates && member.position && (
                        <Fact icon="map-pin" text={formatCoordinates(member.position)} />
                    )}
                </View>
            )}
        </ListRow>
    );
};

const styles = StyleSheet.create({
    facts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.xxs },
    fact: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: spacing.xs },
    text: { flexShrink: 1 },
});

export default RosterRow;
