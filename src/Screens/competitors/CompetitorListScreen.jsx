import RecordListScreen from "../records/RecordListScreen";
import { COMPETITOR_RECORD } from "../records/recordTypes";

const CompetitorListScreen = () => <RecordListScreen type={COMPETITOR_RECORD} />;

export default CompetitorListScreen;
