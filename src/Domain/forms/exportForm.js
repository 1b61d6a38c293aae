import { z } from "zod";
import { countDays } from "../dates";

const MAX_EXPORT_DAY_COUNT = 93;

export const hasDateRange = kind => kind === "orders" || kind === "visits";

export const hasMonth = kind => kind === "attendance";

/** Returns the fields of the export form that select the rows of `kind`. */
export const getExportPeriod = ({ kind, from, to, month }) => {
    if (hasDateRange(kind)) {
        return { from, to };
    }
    return hasMonth(kind) ? { month } : {};
};

export const EXPORT_SCHEMA = z
    .object({
        kind: z.string(),
        format: z.string(),
        from: z.string(),
        to: z.string(),
        month: z.string(),
    })
    .refine(({ kind, from, to }) => !hasDateRange(kind) || from <= to, {
        path: ["to"],
        message: "Choose a date on or after the first date.",
    })
    .refine(
        ({ kind, from, to }) => !hasDateRange(kind) || countDays(from, to) <= MAX_EXPORT_DAY_COUNT,
        {
            path: ["to"],
            message: `One file covers up to ${MAX_EXPORT_DAY_COUNT} days. Choose a shorter period.`,
        },
    );
