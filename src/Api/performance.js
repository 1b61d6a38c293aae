import { useApiQuery } from "./useApiQuery";

/** @typedef {import("./schema").components["schemas"]["PerformanceRead"]} Performance */

/** `data` is the `Performance` of the caller's team, or else of `userId` (default: the caller). */
export const usePerformance = ({ isTeam, userId, startDate, endDate }) =>
    useApiQuery(isTeam ? "/team/performance" : "/performance", {
        userId,
        from: startDate,
        to: endDate,
    });
