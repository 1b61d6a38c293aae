import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Button from "../../Components/Button";
import IconButton from "../../Components/IconButton";
import StatusChip from "../../Components/StatusChip";
import TimelineRow from "../../Components/TimelineRow";
import UploadChip from "../../Components/UploadChip";
import useIsNarrow from "../../Components/useIsNarrow";
import {
    formatDistance,
    formatRoundedMoney,
    formatTime,
    joinDetails,
} from "../../Config/formatters";
import { VISIT_OUTCOME_LABELS } from "../../Config/labels";
import { spacing } from "../../Config/theme";
import { findDistanceM } from "../../Domain/geo";
import { useLastPing, useOpenVisit } from "../../Stores/useDuty";
import { useRecord } from "../../Stores/useRecords";

const STATUS_STYLES = {
    VISITED: { label: "Visited", tone: "success", icon: "check" },
    SKIPPED: { label: "Skipped", tone: "warning", icon: "x" },
    PENDING: { label: "Pending", tone: "neutral" },
};

const describeVisit = ({ visit, orders, orderValue }) => {
    const outcome =
        visit.outcome === "ORDER" ? "Order cancelled" : VISIT_OUTCOME_LABELS[visit.outcome];
    return joinDetails(
        formatTime(visit.checkInAt),
        orders.length > 0 ? `Order ${formatRoundedMoney(orderValue)}` : outcome,
    );
};

/** Today, a tap on a stop that is not done starts or continues its visit. */
const StopRow = ({ stop, isToday, isNext, onShowOptions, ...rowProps }) => {
    const navigation = useNavigation();
    const { customer, status } = stop;
    const territory = useRecord("territories", customer.territoryId);
    const distanceM = findDistanceM(useLastPing(), customer);
    const isOpen = useOpenVisit()?.customerId === customer.id && isToday;
    const { label, tone, icon } = STATUS_STYLES[status];
    const isActionable = isToday && status === "PENDING";
    const isNarrow = useIsNarrow();
    // On a narrow phone the whole row, which also checks in, stands in for the button.
    const hasButton = isNext && !isNarrow;

    const subtitles = {
        VISITED: () => describeVisit(stop),
        SKIPPED: () => stop.skip.reason,
        PENDING: () =>
            joinDetails(
                territory?.name,
                isToday && distanceM !== null && formatDistance(distanceM),
            ),
    };
    const openVisit = () =>
        navigation.navigate("Visit", { customerId: customer.id, stopId: stop.id });
    const openCustomer = () => navigation.navigate("CustomerDetail", { customerId: customer.id });

    return (
        <TimelineRow
            {...rowProps}
            icon={icon}
            tone={isNext ? "primary" : tone}
            isFilled={isNext || isOpen}
            overline={isNext && isNarrow && "Next stop. Tap to check in."}
            title={customer.name}
            subtitle={subtitles[status]()}
            trailing={
                !(isNext || (isNarrow && isActionable)) && (
                    <UploadChip uploadStatus={stop.uploadStatus}>
                        <StatusChip label={isOpen ? "In a visit" : label} tone={tone} />
                    </UploadChip>
                )
            }
            onPress={isActionable || isOpen ? openVisit : openCustomer}
            action={
                isActionable && (
                    <View style={[styles.actions, !hasButton && styles.afterChip]}>
                        {hasButton && <Button isCompact label="Check in" onPress={openVisit} />}
                        <IconButton
                            icon="more-vertical"
                            color="textSecondary"
                            label={`Options for ${customer.name}`}
                            onPress={onShowOptions}
                        />
                    </View>
                )
            }
        />
    );
};

const styles = StyleSheet.create({
    actions: { flexDirection: "row", alignItems: "center", marginRight: -spacing.lg },
    afterChip: { marginLeft: -spacing.md },
});

export default StopRow;
