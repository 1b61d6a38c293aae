import { z } from "zod";
import { requireText } from "./formRules";

export const MAX_VERSION_LENGTH = 50;

export const priceListSchema = z.object({
    version: requireText("Name this version."),
    effectiveFrom: z.string(),
    document: z.object({ mediaId: z.string(), uri: z.string() }, "Choose the PDF."),
});

const compareNewestFirst = (first, second) =>
    second.effectiveFrom.localeCompare(first.effectiveFrom) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt);

/** Of several lists with one `effectiveFrom`, the one uploaded last is in force. */
export const findPriceListInForce = (priceLists, date) =>
    priceLists.filter(({ effectiveFrom }) => effectiveFrom <= date).sort(compareNewestFirst)[0];

/** Returns the list that takes over first after `date`, or undefined. */
export const findNextPriceList = (priceLists, date) => {
    const futureDates = priceLists.map(list => list.effectiveFrom).filter(from => from > date);
    return futureDates.length > 0
        ? findPriceListInForce(priceLists, futureDates.sort()[0])
        : undefined;
};

/** Returns "IN_FORCE", "SCHEDULED" or "REPLACED" for `priceList`, one of `priceLists`. */
export const getPriceListStatus = (priceList, priceLists, today) => {
    const isFuture = priceList.effectiveFrom > today;
    const winner = findPriceListInForce(priceLists, isFuture ? priceList.effectiveFrom : today);
    if (winner.id !== priceList.id) {
        return "REPLACED";
    }
    return isFuture ? "SCHEDULED" : "IN_FORCE";
};
