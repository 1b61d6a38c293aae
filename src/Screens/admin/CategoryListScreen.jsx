import { formatCount } from "../../Config/formatters";
import { useIsCached } from "../../Stores/useRecords";
import { RESOURCES } from "./resources";
import TreeListScreen from "./TreeListScreen";
import useActiveCounts from "./useActiveCounts";

const CategoryListScreen = () => {
    const hasItemCounts = useIsCached("items");
    const itemCounts = useActiveCounts("items", "subCategoryId");
    const describeCategory = ({ id, parentId, childCount }) =>
        parentId
            ? hasItemCounts && formatCount(itemCounts.get(id) ?? 0, "item")
            : formatCount(childCount, "sub-category", "sub-categories");

    return (
        <TreeListScreen
            resource={RESOURCES.categories}
            childNoun="sub-category"
            maxDepth={1}
            describeNode={describeCategory}
        />
    );
};

export default CategoryListScreen;
