import Banner from "../../Components/Banner";
import Card from "../../Components/Card";
import DetailRow from "../../Components/DetailRow";
import DaySummary from "../../Components/duty/DaySummary";
import ListRow from "../../Components/ListRow";
import Screen from "../../Components/Screen";
import UploadFailureBanner from "../../Components/UploadFailureBanner";
import { formatDate, formatDateTime } from "../../Config/formatters";
import { NON_VISIT_REASON_LABELS, REPORT_KIND_LABELS } from "../../Config/labels";
import { useProfile, useRecord } from "../../Stores/useRecords";
import ReportStatusChip from "./ReportStatusChip";

/** Shows `route.params.report`, which may be a team member's. The user's own follows its upload. */
const ReportDetailScreen = ({ navigation, route }) => {
    const { user } = useProfile();
    const report = useRecord("reports", route.params.report.id) ?? route.params.report;
    const { kind, date, userId = user.id } = report;
    const isOwn = userId === user.id;

    return (
        <Screen title={REPORT_KIND_LABELS[kind]} subtitle={isOwn ? undefined : report.userName}>
            <UploadFailureBanner record={report} subject="This report" />
            {report.isSuperseded && (
                <Banner message="A visit was made on this date, so this report no longer counts." />
            )}
            <Card title={formatDate(date)} trailing={<ReportStatusChip report={report} />}>
                {kind === "NON_VISIT" && (
                    <DetailRow
                        label="Reason"
                        value={NON_VISIT_REASON_LABELS[report.nonVisitReason]}
                    />
                )}
                <DetailRow label="Submitted" value={formatDateTime(report.submittedAt)} />
                <DetailRow
                    isStacked
                    label={kind === "EOD" ? "Comments" : "Notes"}
                    value={report.notes || "None"}
                />
            </Card>
            {isOwn && kind === "EOD" && <DaySummary date={date} />}
            <Card variant="list">
                <ListRow
                    icon="clock"
                    tone="blue"
                    title="See this day"
                    subtitle="Hours, route, visits and orders"
                    onPress={() =>
                        navigation.push("Attendance", isOwn ? { date } : { userId, date })
                    }
                />
            </Card>
        </Screen>
    );
};

export default ReportDetailScreen;
