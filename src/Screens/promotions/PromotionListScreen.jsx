import RecordListFrame from "../../Components/records/RecordListFrame";
import { PROMOTION } from "../../Components/records/recordTypes";

const PromotionListScreen = () => <RecordListFrame type={PROMOTION} />;

export default PromotionListScreen;
