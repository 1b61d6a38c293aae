const moment = require("moment-timezone");

const COMPANY_TIME_ZONE = "Asia/Kolkata";

/** Returns a moment `dayOffset` days from now, in the time zone of the test servers' company. */
const getCompanyDay = (dayOffset = 0) => moment.tz(COMPANY_TIME_ZONE).add(dayOffset, "days");

/** Returns the "YYYY-MM-DD" date that is `dayOffset` days from the company's today. */
const getCompanyDate = dayOffset => getCompanyDay(dayOffset).format("YYYY-MM-DD");

module.exports = { getCompanyDate, getCompanyDay };
