import StatusChip from "../StatusChip";
import UploadChip from "../UploadChip";

const OrderStatusChip = ({ order }) =>
    order.status === "CANCELLED" && order.uploadStatus !== "FAILED" ? (
        <StatusChip label="Cancelled" tone="neutral" icon={order.uploadStatus && "upload-cloud"} />
    ) : (
        <UploadChip uploadStatus={order.uploadStatus}>
            <StatusChip label="Placed" tone="success" />
        </UploadChip>
    );

export default OrderStatusChip;
