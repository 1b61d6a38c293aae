import RecordDetailFrame from "../../Components/records/RecordDetailFrame";
import { COMPETITOR_RECORD } from "../../Components/records/recordTypes";
import { formatMoney } from "../../Config/formatters";
import { parseMoney } from "../../Domain/money";

const describeRecord = record => ({
    facts: {
        Price: record.price && formatMoney(parseMoney(record.price)),
        "Seen at": record.customerName,
    },
    texts: { Scheme: record.scheme, Notes: record.notes },
});

const CompetitorDetailScreen = () => (
    <RecordDetailFrame type={COMPETITOR_RECORD} describeRecord={describeRecord} />
);

export default CompetitorDetailScreen;
