import RecordListScreen from "../records/RecordListScreen";
import { FEEDBACK } from "../records/recordTypes";

const FeedbackListScreen = () => <RecordListScreen type={FEEDBACK} />;

export default FeedbackListScreen;
