import RecordListFrame from "../../Components/records/RecordListFrame";
import { COMPETITOR_RECORD } from "../../Components/records/recordTypes";

const CompetitorListScreen = () => <RecordListFrame type={COMPETITOR_RECORD} />;

export default CompetitorListScreen;
