import Avatar from "../../Components/Avatar";
import StatusChip from "../../Components/StatusChip";
import { joinDetails } from "../../Config/formatters";
import { CUSTOMER_TYPE_LABELS } from "../../Config/labels";
import { hasCoordinates } from "../../Domain/geo";
import { useRecordsById } from "../../Stores/useRecords";
import PagedListScreen from "./PagedListScreen";
import { RESOURCES } from "./resources";

const FILTERS = [
    { label: "No pin", params: { hasPin: false } },
    { label: "Inactive", params: { active: false } },
    ...Object.entries(CUSTOMER_TYPE_LABELS).map(([type, label]) => ({ label, params: { type } })),
];

const findStatusChip = customer => {
    if (!customer.active) {
        return <StatusChip label="Inactive" tone="neutral" />;
    }
    return hasCoordinates(customer) ? null : <StatusChip label="No pin" tone="warning" />;
};

const CustomerListScreen = () => {
    const territoriesById = useRecordsById("territories");
    const getRowProps = customer => ({
        leading: <Avatar name={customer.name} tone={customer.active ? "primary" : "neutral"} />,
        subtitle: joinDetails(
            customer.code,
            CUSTOMER_TYPE_LABELS[customer.type],
            territoriesById.get(customer.territoryId)?.name,
        ),
        trailing: findStatusChip(customer),
    });

    return (
        <PagedListScreen
            resource={RESOURCES.customers}
            filters={FILTERS}
            getRowProps={getRowProps}
        />
    );
};

export default CustomerListScreen;
