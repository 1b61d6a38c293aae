import RecordListFrame from "../../Components/records/RecordListFrame";
import { COACHING_CALL } from "../../Components/records/recordTypes";
import { isSupervisor } from "../../Config/roles";
import { useProfile } from "../../Stores/useRecords";

const CoachingListScreen = () => {
    const canCreate = isSupervisor(useProfile().user);

    return (
        <RecordListFrame type={COACHING_CALL} canCreate={canCreate} isAuthorShown={!canCreate} />
    );
};

export default CoachingListScreen;
