import RecordDetailFrame from "../../Components/records/RecordDetailFrame";
import { FEEDBACK } from "../../Components/records/recordTypes";
import { FEEDBACK_KIND_LABELS } from "../../Config/labels";

const describeRecord = record => ({
    facts: { Item: record.itemName },
    texts: { [FEEDBACK_KIND_LABELS[record.kind]]: record.text },
});

const FeedbackDetailScreen = () => (
    <RecordDetailFrame type={FEEDBACK} describeRecord={describeRecord} />
);

export default FeedbackDetailScreen;
