from decimal import Decimal


def compute_ratio(numerator: Decimal | int, denominator: Decimal | int | None) -> float | None:
    """Returns None when `denominator` is missing or zero.

    The result is not rounded, so that a target that is almost met never reads as 100%.
    """
    return float(Decimal(numerator) / denominator) if denominator else None
