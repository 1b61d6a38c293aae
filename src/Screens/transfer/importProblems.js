import { formatNumber, joinDetails } from "../../Config/formatters";

const RANGE_MESSAGES = {
    lat: "A latitude is between -90 and 90.",
    lng: "A longitude is between -180 and 180.",
    price: "A price can't be negative, or longer than 7 digits before the decimals.",
};

const RETYPE_ADVICE = "Format the column as Text and type it again.";
const TOO_LARGE_ADVICE = "Split it into smaller files.";

const PROBLEM_MESSAGES = {
    file_too_large: ({ limit }) => `The file is over ${limit} MB. ${TOO_LARGE_ADVICE}`,
    workbook_too_large: () => "The workbook holds too much. Copy just this list into a new file.",
    too_many_rows: ({ limit }) =>
        `The file has over ${formatNumber(limit)} rows. ${TOO_LARGE_ADVICE}`,
    too_many_columns: ({ limit }) => `The file has over ${limit} columns. Delete the extra ones.`,
    unreadable_file: () => "This file can't be read. Save it again as an Excel workbook or CSV.",
    password_protected: () => "The workbook has a password. Save a copy without one.",
    no_rows: () => "The file has no rows to import.",
    header_not_found: () =>
        "No row has the column names. Add them as in the template, including code.",
    several_sheets: () => "Several sheets hold a list. Save each one as its own file.",
    duplicate_column: () => "This column appears twice. Delete one of them.",
    malformed_csv: () => "A quotation mark is out of place or never closed.",
    extra_cell: () => "This row has more cells than there are columns. Look for a stray comma.",

    column_required: () => "This row is new, so the file needs this column.",
    value_required: () => "This cell can't be empty.",
    duplicate_code: ({ otherRow }) => `Row ${otherRow} has the same code.`,
    lost_zeros: () => `This is an existing code without its leading zeros. ${RETYPE_ADVICE}`,
    rounded_number: () => `The spreadsheet has rounded this number. ${RETYPE_ADVICE}`,
    date_cell: () => `The spreadsheet has turned this into a date. ${RETYPE_ADVICE}`,
    formula_error: () => "This cell's formula has an error.",
    lost_characters: () => "Letters were lost in saving. Save the original as an Excel workbook.",
    too_long: ({ limit }) => `Use up to ${limit} characters.`,
    unknown_choice: () => "Use Retailer, Distributor or Dealer.",
    not_a_number: () => "This isn't a number.",
    ambiguous_number: () => "This could mean thousands or decimals. Write it like 1200 or 1.20.",
    too_many_decimals: () => "A price has up to two decimals.",
    out_of_range: ({ column }) => RANGE_MESSAGES[column],
    incomplete_pin: () => "Fill in both lat and lng, or leave both empty.",
    ambiguous_name: () =>
        "Several have this name in Beatbook. Rename them so that each is different.",
};

/** Returns the user's wording for an `ImportProblem` of the API. */
export const getProblemMessage = problem =>
    PROBLEM_MESSAGES[problem.code]?.(problem) ?? "This value can't be used. Type it again.";

/** "Row 7 · price · “1,234”" */
export const formatProblemLocation = ({ row, column, value }) =>
    joinDetails(row ? `Row ${row}` : "The whole file", row && column, value && `“${value}”`);

export const REQUEST_ERROR_MESSAGES = {
    payload_too_large: `The file is too large. ${TOO_LARGE_ADVICE}`,
    import_conflict: "Someone added one of these codes just now. Nothing was imported. Try again.",
};
