import RecordListScreen from "../records/RecordListScreen";
import { PROMOTION } from "../records/recordTypes";

const PromotionListScreen = () => <RecordListScreen type={PROMOTION} />;

export default PromotionListScreen;
