import StatusChip from "../../Components/StatusChip";
import { LEAVE_STATUS_LABELS } from "../../Config/labels";

export const LEAVE_STATUS_TONES = {
    PENDING: "warning",
    APPROVED: "success",
    REJECTED: "error",
    CANCELLED: "neutral",
};

const LeaveStatusChip = ({ status }) => (
    <StatusChip label={LEAVE_STATUS_LABELS[status]} tone={LEAVE_STATUS_TONES[status]} />
);

export default LeaveStatusChip;
