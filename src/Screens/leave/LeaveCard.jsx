import { StyleSheet } from "react-native";
import AppText from "../../Components/AppText";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import UploadChip from "../../Components/UploadChip";
import UploadFailureBanner from "../../Components/UploadFailureBanner";
import { formatDate } from "../../Config/formatters";
import { LEAVE_STATUS_LABELS } from "../../Config/labels";
import { spacing } from "../../Config/theme";
import { isAwaitingDecision } from "../../Domain/leave";
import ApproverComment from "./ApproverComment";
import { formatLeaveDates, formatLeaveSummary } from "./leaveFormats";
import LeaveStatusChip, { LEAVE_STATUS_TONES } from "./LeaveStatusChip";

const describeProgress = request => {
    const { status, uploadStatus, isCancelRequested, approverName, decidedAt } = request;
    if (decidedAt) {
        return `${LEAVE_STATUS_LABELS[status]} by ${approverName} on ${formatDate(decidedAt)}`;
    }
    if (uploadStatus === "QUEUED") {
        return `Your ${isCancelRequested ? "cancellation" : "request"} uploads when you have a signal`;
    }
    return isAwaitingDecision(request) ? `Waiting for ${approverName ?? "an administrator"}` : null;
};

const LeaveCard = ({ request, onCancel }) => {
    const { status, uploadStatus, isCancelRequested } = request;
    const dates = formatLeaveDates(request);
    const progress = describeProgress(request);

    return (
        <Card>
            <ListRow
                icon="calendar"
                tone={LEAVE_STATUS_TONES[status]}
                title={dates}
                subtitle={formatLeaveSummary(request)}
                trailing={
                    <UploadChip uploadStatus={request.decidedAt ? undefined : uploadStatus}>
                        <LeaveStatusChip status={status} />
                    </UploadChip>
                }
                style={styles.heading}
            />
            <AppText>{request.reason}</AppText>
            <ApproverComment
                label={`${request.approverName}'s comment`}
                comment={request.comment}
            />
            {progress && (
                <AppText variant="caption" color="textSecondary">
                    {progress}
                </AppText>
            )}
            <UploadFailureBanner
                record={request}
                subject={isCancelRequested ? "Your cancellation" : "Your request"}
            />
            {isAwaitingDecision(request) && (
                <Button
                    isCompact
                    variant="dangerTint"
                    label="Cancel request"
                    accessibilityLabel={`Cancel request for ${dates}`}
                    onPress={() => onCancel(request)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    heading: { marginVertical: -spacing.md },
});

export default LeaveCard;
