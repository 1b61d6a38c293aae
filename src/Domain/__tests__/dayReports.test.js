import { findNonVisitRefusal, findReportInForce, findUnreportedDates } from "../dayReports";

const today = "2027-01-12";

describe("findNonVisitRefusal", () => {
    test.each([
        [null, {}],
        ["report_date_in_future", { date: "2027-01-13" }],
        ["report_exists", { reports: [{ date: today, kind: "NON_VISIT" }] }],
        ["report_has_visits", { visits: [{ date: today }] }],
        [null, { reports: [{ date: today, kind: "EOD", uploadStatus: "FAILED" }] }],
    ])("returns %s for %j", (expected, fields) => {
        expect(
            findNonVisitRefusal({ date: today, today, reports: [], visits: [], ...fields }),
        ).toBe(expected);
    });
});

describe("findUnreportedDates", () => {
    test("lists each past worked date without a report once, newest first", () => {
        const workedDates = ["2027-01-08", "2027-01-09", "2027-01-11", "2027-01-11", today];
        const dutySessions = workedDates.map(date => ({ date }));
        const reports = [{ date: "2027-01-09", kind: "EOD" }];

        expect(findUnreportedDates({ today, dutySessions, reports, visits: [] })).toEqual([
            "2027-01-11",
            "2027-01-08",
        ]);
    });
});

describe("findReportInForce", () => {
    const report = { date: today, kind: "NON_VISIT" };

    test("a visit supersedes a non-visit report", () => {
        expect(findReportInForce([report], [{ date: today }], today)).toBeNull();
    });

    test("a refused visit supersedes nothing", () => {
        const visits = [{ date: today, uploadStatus: "FAILED" }];

        expect(findReportInForce([report], visits, today)).toBe(report);
    });

    test("a refused report is not in force", () => {
        expect(findReportInForce([{ ...report, uploadStatus: "FAILED" }], [], today)).toBeNull();
    });
});
