export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export const PING_INTERVAL_MS = 2 * MINUTE_MS;
export const PING_DISTANCE_M = 100;
export const MAX_PING_BATCH_SIZE = 500;
export const STALE_MARKER_AGE_MS = 10 * MINUTE_MS;
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

export const OFF_SITE_DISTANCE_M = 300;
export const POSITION_TIMEOUT_MS = 20 * SECOND_MS;
/** A position must be this accurate to become a customer's pin. */
export const MAX_PIN_ACCURACY_M = 50;

export const MAX_QUANTITY = 9999;
export const MAX_ORDER_LINE_COUNT = 200;
export const MAX_REMARKS_LENGTH = 500;
export const MAX_REASON_LENGTH = 500;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_NAME_LENGTH = 200;
export const MAX_CODE_LENGTH = 50;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_PHONE_LENGTH = 50;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_UNIT_LENGTH = 50;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const SYNC_INTERVAL_MS = 5 * MINUTE_MS;
/** Number of dates before today whose visits, orders and skips stay on the phone. */
export const CACHED_DAY_COUNT = 7;
