import { useNavigation } from "@react-navigation/native";
import AppText from "../../Components/AppText";
import Avatar from "../../Components/Avatar";
import ListRow from "../../Components/ListRow";
import StatusChip from "../../Components/StatusChip";
import { formatDate, joinDetails } from "../../Config/formatters";
import { NON_VISIT_REASON_LABELS, REPORT_KIND_LABELS } from "../../Config/labels";

const TeamReportRow = ({ report }) => {
    const navigation = useNavigation();

    return (
        <ListRow
            leading={<Avatar name={report.userName} />}
            overline={formatDate(report.date)}
            title={report.userName}
            subtitle={joinDetails(
                REPORT_KIND_LABELS[report.kind],
                NON_VISIT_REASON_LABELS[report.nonVisitReason],
            )}
            trailing={report.isSuperseded && <StatusChip label="Replaced" tone="neutral" />}
            onPress={() => navigation.navigate("ReportDetail", { report })}
        >
            {report.notes ? (
                <AppText variant="caption" numberOfLines={2}>
                    {report.notes}
                </AppText>
            ) : null}
        </ListRow>
    );
};

export default TeamReportRow;
