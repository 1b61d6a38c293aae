import RecordListFrame from "../../Components/records/RecordListFrame";
import { FEEDBACK } from "../../Components/records/recordTypes";

const FeedbackListScreen = () => <RecordListFrame type={FEEDBACK} />;

export default FeedbackListScreen;
