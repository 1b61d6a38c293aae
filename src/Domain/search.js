// Indic keyboards insert zero-width joiners that change a glyph's shape but not the spelling.
const ZERO_WIDTH_PATTERN = /[\u200b-\u200d]/g;

const normalizeText = text => text.replace(ZERO_WIDTH_PATTERN, "").normalize("NFKC").toLowerCase();

/** Normalises `getText(record)` once per record, so that a keystroke only compares strings. */
export const createSearchIndex = (records, getText) => ({
    records,
    texts: records.map(record => normalizeText(getText(record))),
});

/** Returns the records whose text contains every word of `query`, in their original order. */
export const searchRecords = ({ records, texts }, query) => {
    const words = normalizeText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
        return records;
    }

    // Plain loops: without a JIT, a callback per record costs more than the comparison itself.
    const matches = [];
    for (let index = 0; index < texts.length; index++) {
        let wordIndex = 0;
        while (wordIndex < words.length && texts[index].includes(words[wordIndex])) {
            wordIndex++;
        }
        if (wordIndex === words.length) {
            matches.push(records[index]);
        }
    }
    return matches;
};
