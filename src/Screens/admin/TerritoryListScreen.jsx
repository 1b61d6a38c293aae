import { formatCount } from "../../Config/formatters";
import { collectSubtreeIds } from "../../Domain/tree";
import { useRecords } from "../../Stores/useRecords";
import { RESOURCES } from "./resources";
import TreeListScreen from "./TreeListScreen";
import useActiveCounts from "./useActiveCounts";

const TerritoryListScreen = () => {
    const territories = useRecords("territories");
    const customerCounts = useActiveCounts("customers", "territoryId");
    const countCustomers = territoryId =>
        collectSubtreeIds(territoryId, territories).reduce(
            (sum, id) => sum + (customerCounts.get(id) ?? 0),
            0,
        );

    return (
        <TreeListScreen
            resource={RESOURCES.territories}
            childNoun="territory"
            describeNode={({ id }) => formatCount(countCustomers(id), "customer")}
        />
    );
};

export default TerritoryListScreen;
