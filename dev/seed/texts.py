"""What the demo executives write."""

DISCUSSIONS = [
    "Wants a counter display before the festival week.",
    "Tea is moving well. Asked about the 500 g pack.",
    "Checked shelf stock and moved older packs to the front.",
    "Explained this month's scheme on biscuits.",
    "Last delivery came a day late. Promised to follow up.",
    "Asked for a better margin on edible oil.",
    "",
    "",
]
ORDER_REMARKS = [
    "Deliver before 11 am.",
    "Call before delivery.",
    "Send fresh stock only.",
    *[""] * 7,
]
NO_ORDER_REASONS = ["Enough stock", "Owner away", "Payment pending", "Will order next visit"]
SKIP_REASONS = ["Owner away", "Road closed", "Heavy rain", "Asked to come tomorrow"]
OFF_SITE_REASONS = ["Met the owner at the godown", "The shop has moved to the next street"]
REPORT_NOTES = [
    "Good day. Tea and biscuits moved well.",
    "Market was slow after lunch.",
    "Two retailers asked for the new price list.",
    "Need display stands for three counters.",
    "",
]
NEW_OUTLET_NAMES = [
    "Sri Durga Fresh Mart",
    "Namma Angadi",
    "Hosa Belaku Stores",
    "Daily Fresh Corner",
]
