import { useMemo } from "react";
import { collectSubtreeIds } from "../Domain/tree";
import { useRecords } from "./useRecords";
import { useSearch } from "./useSearch";

const getSearchText = ({ code, name }) => `${code} ${name}`;

/** Returns the active items that match `query` by code or name, within `categoryId` if given. */
export const useItemSearch = (query, categoryId = null) => {
    const items = useRecords("items");
    const categories = useRecords("categories");

    const listedItems = useMemo(() => {
        const categoryIds = categoryId && new Set(collectSubtreeIds(categoryId, categories));
        return items.filter(
            item => item.active && (categoryId === null || categoryIds.has(item.subCategoryId)),
        );
    }, [items, categories, categoryId]);

    return useSearch(listedItems, getSearchText, query);
};
