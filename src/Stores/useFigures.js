import { computeDutyDurationMs } from "../Domain/duty";
import { computeDayFigures, computeMonthProgress } from "../Domain/figures";
import { selectCountedOnDate, sortOldestFirst } from "../Domain/records";
import { useAccount } from "./ServicesContext";
import { useNow } from "./useNow";
import { useRecords } from "./useRecords";

/** Returns the visit and order figures of `date`, and its `sessions`, duration and distance. */
export const useDayFigures = date => {
    const now = useNow();
    const visits = useRecords("visits");
    const orders = useRecords("orders");
    const sessions = sortOldestFirst(
        selectCountedOnDate(useRecords("dutySessions"), date),
        "startAt",
    );

    return {
        ...computeDayFigures({ visits, orders, date }),
        sessions,
        durationMs: computeDutyDurationMs(sessions, now),
        distanceKm: sessions.reduce((sum, { distanceKm }) => sum + distanceKm, 0),
    };
};

export const useMonthProgress = month => {
    const { records } = useAccount();
    const isOfMonth = record => record.month === month;

    return computeMonthProgress({
        month,
        summary: useRecords("summaries").find(isOfMonth),
        target: useRecords("targets").find(isOfMonth),
        cached: { orders: records.getCached("orders"), visits: records.getCached("visits") },
        confirmed: { orders: records.getConfirmed("orders") },
        merged: { orders: useRecords("orders"), visits: useRecords("visits") },
    });
};
