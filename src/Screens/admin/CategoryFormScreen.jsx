import { useCallback } from "react";
import { useRecords } from "../../Stores/useRecords";
import RecordLoader from "./RecordLoader";
import { RESOURCES } from "./resources";
import TreeNodeForm from "./TreeNodeForm";
import { useTreeOptions } from "./useTree";

const CategoryForm = ({ category }) => {
    const categoryId = category?.id;
    const hasChildren = useRecords("categories").some(({ parentId }) => parentId === categoryId);
    const canBeParent = useCallback(
        ({ id, parentId }) => !hasChildren && parentId === null && id !== categoryId,
        [hasChildren, categoryId],
    );
    const parentField = {
        label: "Sub-category of",
        hint: "Items go in sub-categories, such as Tea in Beverages.",
        options: useTreeOptions("categories", canBeParent),
    };

    return (
        <TreeNodeForm
            resource={RESOURCES.categories}
            node={category}
            childNoun="sub-category"
            parentField={parentField}
        />
    );
};

const CategoryFormScreen = () => (
    <RecordLoader resource={RESOURCES.categories}>
        {category => <CategoryForm category={category} />}
    </RecordLoader>
);

export default CategoryFormScreen;
