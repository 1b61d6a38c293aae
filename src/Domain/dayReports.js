import { findReportInForce } from "./duty";
import { isCounted } from "./records";

/** Returns the API's error code for a non-visit report on `date`, or null when it is allowed. */
export const findNonVisitRefusal = ({ date, today, reports, visits }) => {
    if (date > today) {
        return "report_date_in_future";
    }
    if (findReportInForce(reports, visits, date)) {
        return "report_exists";
    }
    const hasVisits = visits.some(visit => visit.date === date && isCounted(visit));
    return hasVisits ? "report_has_visits" : null;
};

/** Returns the dates before `today` that have a duty session and no report, newest first. */
export const findUnreportedDates = ({ today, dutySessions, reports, visits }) =>
    [...new Set(dutySessions.filter(isCounted).map(({ date }) => date))]
        .filter(date => date < today && !findReportInForce(reports, visits, date))
        .sort()
        .reverse();
