import {
    formatDistance,
    formatDuration,
    formatKilometres,
    formatRoundedMoney,
    formatTime,
    joinDetails,
    NO_BREAK_SPACE,
} from "../../Config/formatters";
import { VISIT_OUTCOME_LABELS } from "../../Config/labels";
import { isPlacedOrder, sumOrderValue } from "../../Domain/figures";
import StatusChip from "../StatusChip";
import TimelineRow from "../TimelineRow";
import UploadChip from "../UploadChip";

const FLAG_LABELS = {
    MOCKED_LOCATION: "Simulated location",
    OFF_SITE: "Off-site",
    NO_POSITION: "No position",
};
/** A shorter distance would be shown as 0.0 km. */
const MIN_TRAVEL_DISTANCE_M = 50;

const getChip = visit => {
    const flag = Object.keys(FLAG_LABELS).find(name => visit.flags?.includes(name));
    if (flag) {
        return { label: FLAG_LABELS[flag], tone: "warning" };
    }
    if (!visit.checkOutAt) {
        return { label: "In a visit", tone: "success" };
    }
    if (visit.orders.some(isPlacedOrder)) {
        return null;
    }
    if (visit.orders.length > 0) {
        return { label: "Cancelled" };
    }
    return {
        label: VISIT_OUTCOME_LABELS[visit.outcome === "SHOP_CLOSED" ? "SHOP_CLOSED" : "NO_ORDER"],
    };
};

const describeVisit = visit => {
    const checkInTime = formatTime(visit.checkInAt);
    if (visit.flags?.includes("OFF_SITE")) {
        return joinDetails(
            checkInTime,
            `${formatDistance(visit.distanceFromCustomerM)} from the shop`,
        );
    }
    return joinDetails(
        checkInTime,
        visit.checkOutAt &&
            formatDuration(Date.parse(visit.checkOutAt) - Date.parse(visit.checkInAt)),
        visit.travelDistanceM >= MIN_TRAVEL_DISTANCE_M &&
            `after${NO_BREAK_SPACE}${formatKilometres(visit.travelDistanceM / 1000)}`,
    );
};

/** `visit` comes from `numberVisits`. */
const VisitTimelineRow = ({ visit, ...rowProps }) => {
    const chip = getChip(visit);

    return (
        <TimelineRow
            marker={visit.number}
            tone="success"
            title={visit.customerName}
            subtitle={describeVisit(visit)}
            value={
                visit.orders.some(isPlacedOrder) && formatRoundedMoney(sumOrderValue(visit.orders))
            }
            trailing={
                <UploadChip uploadStatus={visit.uploadStatus}>
                    {chip && <StatusChip {...chip} />}
                </UploadChip>
            }
            {...rowProps}
        />
    );
};

export default VisitTimelineRow;
