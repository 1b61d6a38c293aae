import { MAX_CLOCK_SKEW_MS, OFF_SITE_DISTANCE_M } from "./constants";
import { formatCount, formatDistance, formatDuration } from "./formatters";

// Each text states what was recorded, and gives the ordinary cause where there is one.
// `noun` is the singular of the kind in a summary such as "2 off-site visits".
export const ATTENTION_KINDS = {
    OFF_SITE: {
        title: "Off-site check-in",
        noun: "off-site visit",
        icon: "map-pin",
        tone: "amber",
        explanation: `The check-in was more than ${OFF_SITE_DISTANCE_M} m from the shop's pin. The pin itself may need correcting.`,
    },
    NO_POSITION: {
        title: "Check-in without a position",
        noun: "unlocated visit",
        icon: "slash",
        tone: "amber",
        explanation: "The phone found no position at check-in. This is common indoors.",
    },
    MOCKED_LOCATION: {
        title: "Simulated location",
        noun: "simulated check-in location",
        icon: "crosshair",
        tone: "red",
        explanation: "The phone reported that an app, not its GPS, supplied this position.",
    },
    MOCKED_ROUTE: {
        title: "Route partly simulated",
        noun: "partly simulated route",
        icon: "crosshair",
        tone: "red",
        explanation:
            "The phone reported that an app, not its GPS, supplied some positions. They are left out of the route and the distance.",
    },
    CLOCK_SKEW: {
        title: "Phone clock was wrong",
        noun: "clock difference",
        icon: "clock",
        tone: "violet",
        explanation: `The phone's clock differed from the server's by more than ${formatDuration(MAX_CLOCK_SKEW_MS)}, so this day's times may be off.`,
    },
    AUTO_CLOSED: {
        title: "Day closed automatically",
        noun: "auto-closed day",
        icon: "moon",
        tone: "indigo",
        explanation:
            "No end of day had arrived by 11:59 pm. The day's timeline shows the last recorded activity.",
    },
    OVERLAP: {
        title: "Duty started twice",
        noun: "overlapping session",
        icon: "smartphone",
        tone: "indigo",
        explanation:
            "Duty was started again, for example on a second phone, so the earlier session ended then.",
    },
    MISSING_REPORT: {
        title: "No day report",
        noun: "missing report",
        icon: "file-text",
        tone: "blue",
        explanation:
            "This date had duty or planned stops, and no report has arrived. It can still be filed.",
    },
    PRICE_MISMATCH: {
        title: "Order at an earlier price",
        noun: "flagged price",
        icon: "tag",
        tone: "pink",
        explanation:
            "An item's price differs from the one in force when the order was placed. The phone may not have synced since the change.",
    },
    ITEM_INACTIVE: {
        title: "Order with an inactive item",
        noun: "inactive-item order",
        icon: "package",
        tone: "pink",
        explanation: "An item in this order had been deactivated when the order arrived.",
    },
    TIMING_ANOMALY: {
        title: "Unusual timing",
        noun: "unusual timing",
        icon: "clock",
        tone: "violet",
        explanation: "The recorded time doesn't fit the times of the visit or the duty around it.",
    },
    CUSTOMER_INACTIVE: {
        title: "Inactive customer",
        noun: "inactive-customer record",
        icon: "user-x",
        tone: "cyan",
        explanation: "The customer had been deactivated when this arrived.",
    },
    CUSTOMER_REASSIGNED: {
        title: "Customer in another territory",
        noun: "reassigned-customer record",
        icon: "shuffle",
        tone: "cyan",
        explanation: "The customer had recently left this person's territories when this arrived.",
    },
    PIN_MOVED: {
        title: "Shop's pin had moved",
        noun: "moved pin",
        icon: "move",
        tone: "cyan",
        explanation: "The shop's pin had recently changed. The phone may have had the earlier one.",
    },
    NEW_OUTLET: {
        title: "New outlet added",
        noun: "new outlet",
        icon: "plus-circle",
        tone: "green",
        explanation: "This outlet was added in the field. Check that it isn't already a customer.",
    },
    FIELD_PIN: {
        title: "Pin captured in the field",
        noun: "new pin",
        icon: "map",
        tone: "green",
        explanation: "The shop had no pin, so it took the position of a check-in.",
    },
};

/** Returns the one measured fact that a row shows, or null. */
export const describeMeasurement = ({ kind, distanceM, mockedPingCount }) => {
    if (kind === "OFF_SITE") {
        return `${formatDistance(distanceM)} away`;
    }
    return kind === "MOCKED_ROUTE" ? formatCount(mockedPingCount, "position") : null;
};
