import { isCounted, selectCountedOnDate } from "./records";

const hasVisitOnDate = (visits, date) => selectCountedOnDate(visits, date).length > 0;

/** Returns the report in force on `date`, or null. A visit supersedes a non-visit report. */
export const findReportInForce = (reports, visits, date) => {
    const isSuperseded = report =>
        report.isSuperseded || (report.kind === "NON_VISIT" && hasVisitOnDate(visits, date));
    return selectCountedOnDate(reports, date).find(report => !isSuperseded(report)) ?? null;
};

/** Returns the API's error code for a non-visit report on `date`, or null when it is allowed. */
export const findNonVisitRefusal = ({ date, today, reports, visits }) => {
    if (date > today) {
        return "report_date_in_future";
    }
    if (findReportInForce(reports, visits, date)) {
        return "report_exists";
    }
    return hasVisitOnDate(visits, date) ? "report_has_visits" : null;
};

/** Returns the dates before `today` that have a duty session and no report, newest first. */
export const findUnreportedDates = ({ today, dutySessions, reports, visits }) =>
    [...new Set(dutySessions.filter(isCounted).map(({ date }) => date))]
        .filter(date => date < today && !findReportInForce(reports, visits, date))
        .sort()
        .reverse();
