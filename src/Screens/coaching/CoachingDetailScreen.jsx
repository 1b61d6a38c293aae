import RecordDetailFrame from "../../Components/records/RecordDetailFrame";
import { COACHING_CALL } from "../../Components/records/recordTypes";
import RatingStars from "./RatingStars";

const describeRecord = record => ({
    facts: { Markets: record.markets },
    texts: {
        Rating: <RatingStars rating={record.rating} />,
        Observations: record.observations,
        "Action points": record.actions,
    },
});

const CoachingDetailScreen = () => (
    <RecordDetailFrame type={COACHING_CALL} describeRecord={describeRecord} />
);

export default CoachingDetailScreen;
