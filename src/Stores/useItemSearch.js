import { useMemo } from "react";
import { collectSubtreeIds } from "../Domain/records";
import { createSearchIndex, searchRecords } from "../Domain/search";
import { useRecords } from "./useRecords";

const getSearchText = ({ code, name }) => `${code} ${name}`;

/** Returns the active items that match `query` by code or name, within `categoryId` if given. */
export const useItemSearch = (query, categoryId = null) => {
    const items = useRecords("items");
    const categories = useRecords("categories");

    const searchIndex = useMemo(() => {
        const categoryIds = categoryId && new Set(collectSubtreeIds(categoryId, categories));
        const listedItems = items.filter(
            item => item.active && (categoryId === null || categoryIds.has(item.subCategoryId)),
        );
        return createSearchIndex(listedItems, getSearchText);
    }, [items, categories, categoryId]);

    return useMemo(() => searchRecords(searchIndex, query), [searchIndex, query]);
};
