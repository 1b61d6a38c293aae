import { StyleSheet, View } from "react-native";
import IconButton from "../../Components/IconButton";
import TimelineRow from "../../Components/TimelineRow";
import { joinDetails } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { hasCoordinates } from "../../Domain/geo";

const PlanStopRow = ({ stop, index, stopCount, territoryName, onMove, onRemove }) => (
    <TimelineRow
        marker={index + 1}
        tone="primary"
        title={stop.name}
        subtitle={joinDetails(territoryName, !hasCoordinates(stop) && "No map pin")}
        isFirst={index === 0}
        isLast={index === stopCount - 1}
        action={
            <View style={styles.actions}>
                <IconButton
                    icon="move"
                    label={`Move ${stop.name}`}
                    isDisabled={stopCount === 1}
                    onPress={onMove}
                />
                <IconButton icon="x" label={`Remove ${stop.name}`} onPress={onRemove} />
            </View>
        }
    />
);

const styles = StyleSheet.create({
    actions: { flexDirection: "row", marginHorizontal: -spacing.md },
});

export default PlanStopRow;
