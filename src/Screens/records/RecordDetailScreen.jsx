import { useNavigation, useRoute } from "@react-navigation/native";
import { useFieldRecord } from "../../Api/fieldRecords";
import Banner from "../../Components/Banner";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import ListRow from "../../Components/ListRow";
import OfflineBanner from "../../Components/OfflineBanner";
import QueryState from "../../Components/QueryState";
import Screen from "../../Components/Screen";
import UploadChip from "../../Components/UploadChip";
import { formatDate, formatDateTime } from "../../Config/formatters";
import PhotoGrid from "../photos/PhotoGrid";
import { getAuthorName } from "./recordTypes";

const renderRows = (rows, rowProps) =>
    Object.entries(rows)
        .filter(([, value]) => value)
        .map(([label, value]) => (
            <DetailRow key={label} label={label} value={value} {...rowProps} />
        ));

const RecordDetails = ({ type, record, facts, texts }) => {
    const navigation = useNavigation();
    const textRows = renderRows(texts, { isStacked: true });

    return (
        <>
            {record.uploadStatus === "FAILED" && (
                <Banner
                    tone="error"
                    message="This wasn't accepted. See why in Uploads."
                    action={{ label: "Uploads", onPress: () => navigation.navigate("Uploads") }}
                />
            )}
            <Card variant="rows">
                <ListRow
                    icon={type.icon}
                    tone={type.tone}
                    title={type.summarizeRecord(record).title}
                    subtitle={formatDate(record.date)}
                    trailing={
                        record.uploadStatus && <UploadChip uploadStatus={record.uploadStatus} />
                    }
                />
            </Card>
            {textRows.length > 0 && <Card>{textRows}</Card>}
            {record.photoUrls?.length > 0 && (
                <Card title="Photos">
                    <PhotoGrid urls={record.photoUrls} />
                </Card>
            )}
            <Card title="Details">
                {renderRows({
                    ...facts,
                    "Recorded by": getAuthorName(record),
                    "Recorded at": formatDateTime(record.createdAt),
                })}
            </Card>
        </>
    );
};

/**
 * Shows the record of `type` that the route's `id` names. `describeRecord(record)` returns its
 * short `facts` and long `texts`, each as `{label: value}`; empty values are left out.
 */
const RecordDetailScreen = ({ type, describeRecord }) => {
    const query = useFieldRecord(type.kind, useRoute().params.id);

    return (
        <Screen title={type.title} banner={<OfflineBanner />}>
            <QueryState query={query} skeleton="card">
                {record => (
                    <RecordDetails type={type} record={record} {...describeRecord(record)} />
                )}
            </QueryState>
        </Screen>
    );
};

export default RecordDetailScreen;
