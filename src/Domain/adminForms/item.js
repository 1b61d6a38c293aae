import { z } from "zod";
import { requireChoice, requireText } from "./fields";

export const ITEM_SCHEMA = z.object({
    name: requireText("Enter the item's name."),
    code: requireText("Enter an item code."),
    subCategoryId: requireChoice("Choose a sub-category."),
    unit: requireText("Enter a unit."),
    price: z
        .string()
        .trim()
        .regex(/^\d{1,7}(\.\d{1,2})?$/, "Enter a price like 120.50, without commas."),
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
