import RecordDetailFrame from "../../Components/records/RecordDetailFrame";
import { PROMOTION } from "../../Components/records/recordTypes";
import { formatNumber } from "../../Config/formatters";
import { PROMOTION_TYPE_LABELS } from "../../Config/labels";

const describeRecord = record => ({
    facts: { Type: PROMOTION_TYPE_LABELS[record.type], Attendees: formatNumber(record.attendees) },
    texts: { Notes: record.notes },
});

const PromotionDetailScreen = () => (
    <RecordDetailFrame type={PROMOTION} describeRecord={describeRecord} />
);

export default PromotionDetailScreen;
