import { findFirstOverlapDate } from "../leave";

const buildRequest = fields => ({
    from: "2027-03-02",
    to: "2027-03-04",
    status: "PENDING",
    ...fields,
});

describe("findFirstOverlapDate", () => {
    test.each([
        ["2027-03-01", "2027-03-01", null],
        ["2027-03-01", "2027-03-09", "2027-03-02"],
        ["2027-03-04", "2027-03-05", "2027-03-04"],
        ["2027-03-05", "2027-03-06", null],
    ])("%s..%s against 2 to 4 March gives %s", (from, to, expected) => {
        expect(findFirstOverlapDate([buildRequest()], { from, to })).toBe(expected);
    });

    test.each([
        { status: "REJECTED" },
        { status: "CANCELLED" },
        { isCancelRequested: true },
        { uploadStatus: "FAILED" },
    ])("ignores a request with %j", fields => {
        const range = { from: "2027-03-02", to: "2027-03-02" };
        expect(findFirstOverlapDate([buildRequest(fields)], range)).toBeNull();
    });

    test("counts approved leave whose cancellation came too late", () => {
        const request = buildRequest({
            status: "APPROVED",
            isCancelRequested: true,
            uploadStatus: "FAILED",
        });
        const range = { from: "2027-03-02", to: "2027-03-02" };
        expect(findFirstOverlapDate([request], range)).toBe("2027-03-02");
    });
});
