import StatusChip from "../../Components/StatusChip";
import UploadChip from "../../Components/UploadChip";

const ReportStatusChip = ({ report }) => (
    <UploadChip uploadStatus={report.uploadStatus}>
        {report.isSuperseded ? (
            <StatusChip label="Replaced" tone="neutral" />
        ) : (
            <StatusChip label="Sent" tone="success" />
        )}
    </UploadChip>
);

export default ReportStatusChip;
