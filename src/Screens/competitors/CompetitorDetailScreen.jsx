import { formatMoney } from "../../Config/formatters";
import { parseMoney } from "../../Domain/money";
import RecordDetailScreen from "../records/RecordDetailScreen";
import { COMPETITOR_RECORD } from "../records/recordTypes";

const describeRecord = record => ({
    facts: {
        Price: record.price && formatMoney(parseMoney(record.price)),
        "Seen at": record.customerName,
    },
    texts: { Scheme: record.scheme, Notes: record.notes },
});

const CompetitorDetailScreen = () => (
    <RecordDetailScreen type={COMPETITOR_RECORD} describeRecord={describeRecord} />
);

export default CompetitorDetailScreen;
