import { z } from "zod";
import { PRICE_TEXT, requireText } from "./rules";

export const ITEM_SCHEMA = z.object({
    name: requireText("Enter the item's name."),
    code: requireText("Enter an item code."),
    subCategoryId: requireText("Choose a sub-category."),
    unit: requireText("Enter a unit."),
    price: PRICE_TEXT,
    active: z.boolean(),
});

export const toItemValues = item => ({
    name: item?.name ?? "",
    code: item?.code ?? "",
    subCategoryId: item?.subCategoryId ?? null,
    unit: item?.unit ?? "",
    price: item?.price ?? "",
    active: item?.active ?? true,
});
