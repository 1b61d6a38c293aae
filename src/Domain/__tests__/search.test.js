import { createSearchIndex, searchRecords } from "../search";

const searchNames = (names, query) =>
    searchRecords(
        createSearchIndex(names, name => name),
        query,
    );

describe("searchRecords", () => {
    test("returns every record for a blank query", () => {
        expect(searchNames(["Tea", "Oil"], "  ")).toEqual(["Tea", "Oil"]);
    });

    test("matches a code fragment in any case", () => {
        expect(searchNames(["TEA-250", "OIL-1L"], "ea-2")).toEqual(["TEA-250"]);
    });

    test("requires every word, in any order", () => {
        const names = ["Masala Tea 250 g", "Masala Tea 500 g", "Garam Masala 250 g"];

        expect(searchNames(names, "250 tea")).toEqual(["Masala Tea 250 g"]);
    });

    test("treats regular expression characters as text", () => {
        expect(searchNames(["Soap (4 pack)", "Soap 4"], "(4")).toEqual(["Soap (4 pack)"]);
    });

    test.each([
        ["Tamil", "முருகன் ஸ்டோர்ஸ்", "முருக"],
        ["Devanagari", "शर्मा किराना भंडार", "किराना"],
    ])("finds a name written in %s", (_script, name, query) => {
        expect(searchNames([name, "Green Basket"], query)).toEqual([name]);
    });

    test("matches a decomposed vowel sign against its composed form", () => {
        expect(searchNames(["\u0b95\u0bcb"], "\u0b95\u0bc7\u0bbe")).toEqual(["\u0b95\u0bcb"]);
    });

    test("ignores a zero-width non-joiner in the name", () => {
        expect(searchNames(["ರಾಜ್\u200cಕುಮಾರ್"], "ರಾಜ್ಕುಮಾರ್")).toHaveLength(1);
    });
});
