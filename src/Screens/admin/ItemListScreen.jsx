import StatusChip from "../../Components/StatusChip";
import { formatMoney, joinDetails } from "../../Config/formatters";
import { parseMoney } from "../../Domain/money";
import { useRecordsById } from "../../Stores/useRecords";
import PagedListScreen from "./PagedListScreen";
import { RESOURCES } from "./resources";

const FILTERS = [
    { label: "Active", params: { active: true } },
    { label: "Inactive", params: { active: false } },
];

const ItemListScreen = () => {
    const categoriesById = useRecordsById("categories");
    const getRowProps = item => ({
        subtitle: joinDetails(item.code, item.unit, categoriesById.get(item.subCategoryId)?.name),
        value: formatMoney(parseMoney(item.price)),
        trailing: item.active ? null : <StatusChip label="Inactive" tone="neutral" />,
    });

    return (
        <PagedListScreen resource={RESOURCES.items} filters={FILTERS} getRowProps={getRowProps} />
    );
};

export default ItemListScreen;
