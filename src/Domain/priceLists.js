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
    const listInForce = findPriceListInForce(
        priceLists,
        isFuture ? priceList.effectiveFrom : today,
    );
    if (listInForce.id !== priceList.id) {
        return "REPLACED";
    }
    return isFuture ? "SCHEDULED" : "IN_FORCE";
};
