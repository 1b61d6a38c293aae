import { useNavigation } from "@react-navigation/native";
import Card from "../../Components/Card";
import ListRow from "../../Components/ListRow";
import renderOrderRows from "../../Components/orders/renderOrderRows";
import UploadChip from "../../Components/UploadChip";
import { formatDateTime, formatRoundedMoney } from "../../Config/formatters";
import { describeReport, FEEDBACK_KIND_LABELS, PROMOTION_TYPE_LABELS } from "../../Config/labels";
import { sumOrderValue } from "../../Domain/figures";

const RECORD_KINDS = [
    {
        collection: "feedback",
        screen: "FeedbackDetail",
        icon: "message-square",
        tone: "pink",
        describe: ({ kind, customerName }) => [FEEDBACK_KIND_LABELS[kind], customerName],
    },
    {
        collection: "competitorRecords",
        screen: "CompetitorDetail",
        icon: "eye",
        tone: "violet",
        describe: ({ brand, product }) => [`Competitor: ${brand}`, product],
    },
    {
        collection: "promotions",
        screen: "PromotionDetail",
        icon: "flag",
        tone: "red",
        describe: ({ type, place }) => [PROMOTION_TYPE_LABELS[type], place],
    },
];

const renderUploadChip = ({ uploadStatus }) =>
    uploadStatus && <UploadChip uploadStatus={uploadStatus} />;

/** The orders, field records and report of one day. Each row opens its own screen. */
const DayRecords = ({ day }) => {
    const navigation = useNavigation();
    const { orders, report } = day;
    const recordRows = RECORD_KINDS.flatMap(({ collection, screen, describe, ...badgeProps }) =>
        day[collection].map(record => {
            const [title, subtitle] = describe(record);
            return (
                <ListRow
                    key={record.id}
                    title={title}
                    subtitle={subtitle}
                    trailing={renderUploadChip(record)}
                    onPress={() => navigation.navigate(screen, { id: record.id })}
                    {...badgeProps}
                />
            );
        }),
    );

    return (
        <>
            {orders.length > 0 && (
                <Card
                    variant="list"
                    title="Orders"
                    trailing={formatRoundedMoney(sumOrderValue(orders))}
                >
                    {renderOrderRows(orders)}
                </Card>
            )}
            {recordRows.length > 0 && (
                <Card variant="list" title="Records">
                    {recordRows}
                </Card>
            )}
            {report && (
                <Card variant="list">
                    <ListRow
                        icon="clipboard"
                        tone="amber"
                        title={describeReport(report)}
                        subtitle={report.notes || `Submitted ${formatDateTime(report.submittedAt)}`}
                        trailing={renderUploadChip(report)}
                        onPress={() => navigation.navigate("ReportDetail", { report })}
                    />
                </Card>
            )}
        </>
    );
};

export default DayRecords;
