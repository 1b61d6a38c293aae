import { formatDate, formatDuration, formatTime, joinDetails } from "../../Config/formatters";
import { VISIT_OUTCOME_LABELS } from "../../Config/labels";
import AppText from "../AppText";
import ListRow from "../ListRow";
import StatusChip from "../StatusChip";
import UploadChip from "../UploadChip";

const VisitRow = ({ visit, authorName }) => {
    const { checkInAt, checkOutAt, outcome, outcomeReason, discussion } = visit;
    const duration = checkOutAt
        ? formatDuration(Date.parse(checkOutAt) - Date.parse(checkInAt))
        : "In progress";

    return (
        <ListRow
            icon="map-pin"
            tone="blue"
            title={formatDate(checkInAt)}
            subtitle={joinDetails(formatTime(checkInAt), duration, authorName, outcomeReason)}
            trailing={
                <UploadChip uploadStatus={visit.uploadStatus}>
                    {outcome && (
                        <StatusChip
                            label={VISIT_OUTCOME_LABELS[outcome]}
                            tone={outcome === "ORDER" ? "success" : "neutral"}
                        />
                    )}
                </UploadChip>
            }
        >
            {discussion ? <AppText variant="caption">“{discussion}”</AppText> : null}
        </ListRow>
    );
};

export default VisitRow;
