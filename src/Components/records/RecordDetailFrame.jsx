import { useRoute } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useFieldRecord } from "../../Api/fieldRecords";
import { formatDate, formatDateTime, joinDetails } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import AppText from "../AppText";
import Card from "../Card";
import ChipRow from "../ChipRow";
import DetailRow from "../DetailRow";
import Divider from "../Divider";
import IconBadge from "../IconBadge";
import OfflineBanner from "../OfflineBanner";
import PhotoGrid from "../photos/PhotoGrid";
import QueryState from "../QueryState";
import Screen from "../Screen";
import StatusChip from "../StatusChip";
import UploadChip from "../UploadChip";
import UploadFailureBanner from "../UploadFailureBanner";
import { getAuthorName } from "./recordTypes";

const renderRows = (rows, rowProps) =>
    Object.entries(rows)
        .filter(([, value]) => value)
        .map(([label, value]) => (
            <DetailRow key={label} label={label} value={value} {...rowProps} />
        ));

const RecordDetails = ({ type, record, facts, texts }) => {
    const textRows = renderRows(texts, { isStacked: true });

    return (
        <>
            <UploadFailureBanner record={record} />
            <Card>
                <View style={styles.summary}>
                    <IconBadge icon={type.icon} tone={type.tone} />
                    <View style={styles.titles}>
                        <AppText variant="subheading">{type.summarizeRecord(record).title}</AppText>
                        <ChipRow>
                            <StatusChip
                                icon="calendar"
                                tone="neutral"
                                label={formatDate(record.date)}
                            />
                            <UploadChip uploadStatus={record.uploadStatus} />
                        </ChipRow>
                    </View>
                </View>
                {renderRows(facts)}
                {textRows.length > 0 && <Divider />}
                {textRows}
            </Card>
            {record.photoUrls?.length > 0 && (
                <Card title="Photos">
                    <PhotoGrid urls={record.photoUrls} />
                </Card>
            )}
            <AppText variant="caption" color="textSecondary" align="center">
                {joinDetails(
                    `Recorded by ${getAuthorName(record)}`,
                    formatDateTime(record.createdAt),
                )}
            </AppText>
        </>
    );
};

/**
 * Shows the record of `type` that the route's `id` names. `describeRecord(record)` returns its
 * short `facts` and long `texts`, each as `{label: value}`; empty values are left out.
 */
const RecordDetailFrame = ({ type, describeRecord }) => {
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

const styles = StyleSheet.create({
    summary: { flexDirection: "row", gap: spacing.md },
    titles: { flex: 1, gap: spacing.xs },
});

export default RecordDetailFrame;
