const MINOR_UNITS_PER_UNIT = 100;

/** Converts a decimal string from the API ("120.50") to integer minor units (12050). */
export const parseMoney = decimalString => {
    const [units, fraction = ""] = decimalString.split(".");
    return Number(units + fraction.padEnd(2, "0"));
};

/** Converts non-negative integer minor units (12050) to the API's decimal string ("120.50"). */
export const toDecimalString = minorUnits => {
    const fraction = minorUnits % MINOR_UNITS_PER_UNIT;
    const units = (minorUnits - fraction) / MINOR_UNITS_PER_UNIT;
    return `${units}.${String(fraction).padStart(2, "0")}`;
};

/** Returns the sum of the decimal strings in minor units. */
export const sumMoney = decimalStrings =>
    decimalStrings.reduce((sum, decimalString) => sum + parseMoney(decimalString), 0);
