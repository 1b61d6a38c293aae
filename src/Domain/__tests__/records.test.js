import { mergeRecords, sortNewestFirst } from "../records";

const buildChange = fields => ({
    recordId: "a",
    isUpdate: false,
    uploadStatus: "QUEUED",
    ...fields,
});

test("a queued record appears with its later update", () => {
    const changes = [
        buildChange({ fields: { status: "QUEUED", total: "5.00" } }),
        buildChange({ isUpdate: true, fields: { status: "CANCELLED" } }),
    ];

    expect(mergeRecords([], changes)).toEqual([
        { id: "a", status: "CANCELLED", total: "5.00", uploadStatus: "QUEUED" },
    ]);
});

test("a cached record wins over the change that creates it", () => {
    const cachedRecords = [{ id: "a", status: "PLACED" }];

    const records = mergeRecords(cachedRecords, [buildChange({ fields: { status: "QUEUED" } })]);

    expect(records).toEqual(cachedRecords);
});

test("an update of an unknown record creates nothing", () => {
    expect(mergeRecords([], [buildChange({ isUpdate: true })])).toEqual([]);
});

test("a queued update does not hide that its record failed", () => {
    const changes = [buildChange({ uploadStatus: "FAILED" }), buildChange({ isUpdate: true })];

    expect(mergeRecords([], changes)).toMatchObject([{ uploadStatus: "FAILED" }]);
});

test("sortNewestFirst compares instants, whatever their offsets", () => {
    const records = [{ at: "2027-01-12T10:00:00+05:30" }, { at: "2027-01-12T05:00:00Z" }];

    expect(sortNewestFirst(records, "at")).toEqual([records[1], records[0]]);
});
