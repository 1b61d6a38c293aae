import { findChangedTargets, TARGETS_SCHEMA } from "../targetForm";

test("findChangedTargets returns only the members whose figures differ", () => {
    const target = { valueTarget: "300000.00", visitTarget: 200 };
    const members = [
        { userId: "unchanged", target },
        { userId: "cleared", target },
        { userId: "unset", target: null },
        { userId: "new", target: null },
    ];
    const formValues = {
        unchanged: { valueTarget: "300000.0", visitTarget: "200" },
        cleared: { valueTarget: "", visitTarget: "" },
        unset: { valueTarget: "", visitTarget: "" },
        new: { valueTarget: "1250.5", visitTarget: "30" },
    };

    expect(findChangedTargets({ members, month: "2027-01", formValues })).toEqual([
        { userId: "cleared", month: "2027-01", valueTarget: "0.00", visitTarget: 0 },
        { userId: "new", month: "2027-01", valueTarget: "1250.50", visitTarget: 30 },
    ]);
});

test.each(["12,50", "-5", "1.234", "1e5"])("the schema refuses the value %s", valueTarget => {
    expect(TARGETS_SCHEMA.safeParse({ user: { valueTarget, visitTarget: "" } }).success).toBe(
        false,
    );
});
