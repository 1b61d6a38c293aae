import { isSupervisor } from "../../Config/roles";
import { useProfile } from "../../Stores/useRecords";
import RecordListScreen from "../records/RecordListScreen";
import { COACHING_CALL } from "../records/recordTypes";

const CoachingListScreen = () => {
    const canCreate = isSupervisor(useProfile().user);

    return (
        <RecordListScreen type={COACHING_CALL} canCreate={canCreate} isAuthorShown={!canCreate} />
    );
};

export default CoachingListScreen;
