import { useAttendance } from "../../Api/attendance";
import { CACHED_DAY_COUNT } from "../../Config/constants";
import { mergeOwnDay } from "../../Domain/attendance";
import { addDays, getToday } from "../../Domain/dates";
import { findReportInForce } from "../../Domain/dayReports";
import { useIsCached, useProfile, useRecords } from "../../Stores/useRecords";

/**
 * Returns `{query, day, isOwn}`. The user's own recent days come from the phone until the server
 * answers, and keep the records that are still queued. `day` is undefined while there is neither.
 */
const useDay = (userId, date) => {
    const { user } = useProfile();
    const isOwn = !userId || userId === user.id;
    const query = useAttendance({ userId, date });
    const visits = useRecords("visits");
    const local = {
        visits,
        sessions: useRecords("dutySessions"),
        orders: useRecords("orders"),
        feedback: useRecords("feedback"),
        competitorRecords: useRecords("competitorRecords"),
        promotions: useRecords("promotions"),
        leaveRequests: useRecords("leaveRequests"),
        report: findReportInForce(useRecords("reports"), visits, date),
    };
    const isDateCached =
        useIsCached("dutySessions") && date >= addDays(getToday(), -CACHED_DAY_COUNT);
    const day = isOwn && isDateCached ? mergeOwnDay(query.data, local, date) : query.data;
    return { query, day, isOwn };
};

export default useDay;
