import StatusChip from "./StatusChip";

const CHIPS = {
    QUEUED: { label: "Queued", tone: "primary", icon: "upload-cloud" },
    FAILED: { label: "Not sent", tone: "error", icon: "alert-circle" },
};

/** Shows a record's `uploadStatus`, or `children` once the record has been uploaded. */
const UploadChip = ({ uploadStatus, children = null }) =>
    uploadStatus ? <StatusChip {...CHIPS[uploadStatus]} /> : children;

export default UploadChip;
