from enum import StrEnum


class Flag(StrEnum):
    """An anomaly on a duty session, visit or order that the server accepted."""

    AUTO_CLOSED = "AUTO_CLOSED"
    CLOCK_SKEW = "CLOCK_SKEW"
    CUSTOMER_INACTIVE = "CUSTOMER_INACTIVE"
    CUSTOMER_REASSIGNED = "CUSTOMER_REASSIGNED"
    ITEM_INACTIVE = "ITEM_INACTIVE"
    MOCKED_LOCATION = "MOCKED_LOCATION"
    NO_POSITION = "NO_POSITION"
    OFF_SITE = "OFF_SITE"
    OVERLAP = "OVERLAP"
    PIN_MOVED = "PIN_MOVED"
    PRICE_MISMATCH = "PRICE_MISMATCH"
    TIMING_ANOMALY = "TIMING_ANOMALY"


def collect_flags(conditions: dict[Flag, bool]) -> list[str]:
    return sorted(flag.value for flag, is_set in conditions.items() if is_set)


def update_flags(flags: list[str], conditions: dict[Flag, bool]) -> list[str]:
    """Returns `flags` with each key of `conditions` set or cleared."""
    return sorted([*(flag for flag in flags if flag not in conditions), *collect_flags(conditions)])
