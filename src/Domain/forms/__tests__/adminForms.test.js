import { parsePin, toCustomerRequest } from "../customerForm";
import { createNodeSchema } from "../treeNodeForm";

describe("parsePin", () => {
    test.each([
        ["12.9716, 77.5946", { lat: 12.9716, lng: 77.5946 }],
        [" -33.86 -70.5 ", { lat: -33.86, lng: -70.5 }],
    ])("reads %p", (text, expected) => {
        expect(parsePin(text)).toEqual(expected);
    });

    test.each(["", "12.97", "12,97", "12,97 77,59", "91.0, 77.5", "12.9, 181.0"])(
        "refuses %p",
        text => {
            expect(parsePin(text)).toBeNull();
        },
    );
});

test("toCustomerRequest clears both coordinates for an emptied pin", () => {
    expect(toCustomerRequest({ pin: "" })).toEqual({ lat: null, lng: null });
});

describe("createNodeSchema", () => {
    const north = { id: "north", name: "North", parentId: null };

    test("refuses a sibling's name in any letter case", () => {
        const result = createNodeSchema([north]).safeParse({ name: " north ", parentId: null });

        expect(result.success).toBe(false);
    });

    test("accepts the same name under another parent", () => {
        const result = createNodeSchema([north]).safeParse({ name: "North", parentId: "north" });

        expect(result.success).toBe(true);
    });

    test("accepts the edited node's own name", () => {
        expect(createNodeSchema([north], north).safeParse(north).success).toBe(true);
    });
});
