import RecordDetailScreen from "../records/RecordDetailScreen";
import { COACHING_CALL } from "../records/recordTypes";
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
    <RecordDetailScreen type={COACHING_CALL} describeRecord={describeRecord} />
);

export default CoachingDetailScreen;
