import { FEEDBACK_KIND_LABELS } from "../../Config/labels";
import RecordDetailScreen from "../records/RecordDetailScreen";
import { FEEDBACK } from "../records/recordTypes";

const describeRecord = record => ({
    facts: { Item: record.itemName },
    texts: { [FEEDBACK_KIND_LABELS[record.kind]]: record.text },
});

const FeedbackDetailScreen = () => (
    <RecordDetailScreen type={FEEDBACK} describeRecord={describeRecord} />
);

export default FeedbackDetailScreen;
