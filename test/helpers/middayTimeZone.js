/**
 * Returns a time zone in which it is now between 12:00 and 13:00. A test company in that zone has
 * a morning behind it and no 23:59 close within the test. The "Etc/GMT" signs are inverted.
 */
export const getMiddayTimeZone = () => {
    const hoursBehindUtc = new Date().getUTCHours() - 12;
    return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
};
