import { MAX_ORDER_LINE_COUNT, OFF_SITE_DISTANCE_M } from "./constants";

/** What the user reads for each error code of the API and of the app's services. */
const ERROR_MESSAGES = {
    network_error: "Can't reach the server. Check your connection and try again.",
    internal_error: "The server had a problem. Try again in a moment.",
    database_unavailable: "The server is unavailable right now. Try again in a moment.",
    storage_failed: "Your phone couldn't save this. Free up some storage space and try again.",
    storage_format_unknown: "Your saved work needs a newer version of Beatbook. Update the app.",

    invalid_credentials: "That employee ID or password isn't right. Check both and try again.",
    invalid_refresh_token: "You've been signed out. Sign in again to continue.",
    disabled: "Account disabled. Ask your administrator to enable it.",
    too_many_attempts: "Too many wrong passwords. Wait a few minutes and try again.",
    wrong_password: "That isn't your current password.",
    forbidden: "Your role doesn't allow this.",
    not_found: "This is no longer available to you. Ask your head or your administrator.",
    validation_failed: "Some details weren't accepted. Check them and try again.",
    payload_too_large: "This is too large to send.",
    invalid_file: "This photo can't be read. Discard it and take it again.",
    image_too_large: "This photo is too large to send.",
    id_conflict: "A different version of this has already been saved.",

    permission_required: "Beatbook needs your location to start your day.",
    location_disabled: "Location is switched off. Switch it on to start your day.",
    clock_skew:
        "Your phone's clock is wrong. Open Settings, then Date & time, switch on automatic time and try again.",
    day_closed: "Today has closed. You can start your next day after midnight.",
    not_on_duty: "Start your day first.",
    visit_already_open: "Another visit is still open. Check out of it first.",
    off_site_reason_required: `This check-in was over ${OFF_SITE_DISTANCE_M} m from the shop and needs a reason.`,
    no_open_visit: "Check in at a customer to take an order.",
    cart_empty: "Add at least one item.",
    too_many_lines: `An order holds up to ${MAX_ORDER_LINE_COUNT} items. Place this one, then start another.`,
    unknown_price: "A price in this order isn't one of the company's prices.",
    unknown_item: "An item in this order isn't in the company's catalogue.",
    cancellation_window_closed: "You can cancel an order only on its day. Ask your head.",
    order_after_check_out: "This order was placed after the visit had ended.",

    report_exists: "There is already a report for that date.",
    report_has_visits: "You made visits on that date. Send an end-of-day report instead.",
    report_date_in_future: "A report can't be for a future date.",
    leave_not_pending: "This leave request has already been decided or cancelled.",
    leave_overlap: "You already have leave on some of these dates. Choose other dates.",
};

const FALLBACK_MESSAGE = "Something went wrong. Please try again.";

/** Returns the user's wording for `error`. `screenMessages` adds or overrides codes. */
export const getErrorMessage = (error, screenMessages = {}) =>
    screenMessages[error.code] ?? ERROR_MESSAGES[error.code] ?? FALLBACK_MESSAGE;
