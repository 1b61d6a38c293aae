import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import ChoiceField from "../../Components/ChoiceField";
import OfflineBanner from "../../Components/OfflineBanner";
import Screen from "../../Components/Screen";
import useErrorToast from "../../Components/useErrorToast";
import { toOptions } from "../../Config/labels";
import { isAdmin } from "../../Config/roles";
import { toMonth } from "../../Domain/dates";
import { EXPORT_SCHEMA, getExportPeriod } from "../../Domain/forms/exportForm";
import { shareExport } from "../../Services/transfer/spreadsheetFiles";
import { useAccount } from "../../Stores/ServicesContext";
import { useToday } from "../../Stores/useNow";
import { useProfile } from "../../Stores/useRecords";
import { useIsOnline } from "../../Stores/useSyncStatus";
import ExportPeriodCard from "./ExportPeriodCard";

const KIND_OPTIONS = toOptions({
    orders: "Orders",
    visits: "Visits",
    attendance: "Attendance",
    customers: "Customers",
    items: "Items",
});
const FORMAT_OPTIONS = toOptions({ xlsx: "Excel", csv: "CSV" });

const KIND_DESCRIPTIONS = {
    orders: "One row per order line, under the day the order reached the office. A cancelled order also appears on the day its cancellation arrived.",
    visits: "One row per visit, with its times, outcome and order value.",
    attendance:
        "One row per person and day, with hours, distance and leave. Hours of days that closed automatically are totalled separately.",
    customers: "Every customer with their territory and pin. The file can be edited and imported.",
    items: "Every item with its category and price. The file can be edited and imported.",
};

const ERROR_MESSAGES = {
    download_failed: "The file couldn't be made. Try again, or choose CSV.",
};

const ExportScreen = ({ route }) => {
    const account = useAccount();
    const { user } = useProfile();
    const today = useToday();
    const isOnline = useIsOnline();
    const withErrorToast = useErrorToast(ERROR_MESSAGES);
    const form = useForm({
        resolver: zodResolver(EXPORT_SCHEMA),
        defaultValues: {
            kind: route.params?.kind ?? "orders",
            format: "xlsx",
            from: today,
            to: today,
            month: toMonth(today),
        },
    });
    const { control, handleSubmit } = form;
    const kind = useWatch({ control, name: "kind" });

    const exportFile = withErrorToast(values =>
        shareExport(account, { kind, format: values.format, period: getExportPeriod(values) }),
    );

    return (
        <Screen
            title="Export"
            subtitle={isAdmin(user) ? "The whole company" : "You and your team"}
            banner={<OfflineBanner message="You're offline. Connect to export." />}
            footer={
                <Button
                    label="Export and share"
                    icon="share-2"
                    isDisabled={!isOnline}
                    onPress={handleSubmit(exportFile)}
                />
            }
        >
            <Card>
                <ChoiceField
                    control={control}
                    name="kind"
                    label="What to export"
                    options={KIND_OPTIONS}
                    hint={KIND_DESCRIPTIONS[kind]}
                />
            </Card>
            <ExportPeriodCard form={form} kind={kind} today={today} />
            <Card>
                <ChoiceField
                    control={control}
                    name="format"
                    label="File type"
                    options={FORMAT_OPTIONS}
                />
            </Card>
        </Screen>
    );
};

export default ExportScreen;
