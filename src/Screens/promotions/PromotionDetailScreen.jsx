import { formatNumber } from "../../Config/formatters";
import { PROMOTION_TYPE_LABELS } from "../../Config/labels";
import RecordDetailScreen from "../records/RecordDetailScreen";
import { PROMOTION } from "../records/recordTypes";

const describeRecord = record => ({
    facts: { Type: PROMOTION_TYPE_LABELS[record.type], Attendees: formatNumber(record.attendees) },
    texts: { Notes: record.notes },
});

const PromotionDetailScreen = () => (
    <RecordDetailScreen type={PROMOTION} describeRecord={describeRecord} />
);

export default PromotionDetailScreen;
