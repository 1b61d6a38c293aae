import { useApiWrite, usePagedQuery } from "./useApiQuery";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** `data` is an array of {@link Schemas["PriceListRead"]}, latest effective date first. */
export const usePriceLists = () => usePagedQuery("/price-lists");

/** @returns {(request: Schemas["PriceListCreate"]) => Promise} */
export const usePublishPriceList = () => {
    const sendWrite = useApiWrite();
    return request => sendWrite(api => api.post("/price-lists", request));
};

export const useWithdrawPriceList = () => {
    const sendWrite = useApiWrite();
    return priceListId => sendWrite(api => api.delete(`/price-lists/${priceListId}`));
};
