import { useNavigation } from "@react-navigation/native";
import AppText from "../../Components/AppText";
import Avatar from "../../Components/Avatar";
import ListRow from "../../Components/ListRow";
import StatusChip from "../../Components/StatusChip";
import { formatDate } from "../../Config/formatters";
import { describeReport } from "../../Config/labels";

const TeamReportRow = ({ report }) => {
    const navigation = useNavigation();

    return (
        <ListRow
            leading={<Avatar name={report.userName} />}
            overline={formatDate(report.date)}
            title={report.userName}
            subtitle={describeReport(report)}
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
