"""Base model and bounded field types of requests and responses."""

import datetime as dt
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MIN_YEAR = 2000
MAX_YEAR = 2099
MAX_PRICE = Decimal("9999999.99")
MAX_AMOUNT = Decimal("999999999999.99")


class WireModel(BaseModel):
    """Has camelCase names on the wire, and can be validated from an ORM object."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class Acknowledgement(WireModel):
    """The reply of a write that stores no record."""

    status: str = "ok"


def limit_text(max_length: int, min_length: int = 0) -> StringConstraints:
    """Constrains a `str` to what PostgreSQL can store: no NUL and no lone surrogate."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


Code = Annotated[str, limit_text(50, min_length=1)]
Name = Annotated[str, limit_text(200, min_length=1)]
SearchText = Annotated[str, limit_text(200)]
ShortText = Annotated[str, limit_text(500)]
RequiredShortText = Annotated[str, limit_text(500, min_length=1)]
LongText = Annotated[str, limit_text(2000)]
RequiredLongText = Annotated[str, limit_text(2000, min_length=1)]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
AccuracyM = Annotated[float, Field(ge=0, le=40_000_000)]


def _check_year(value: dt.date) -> dt.date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year={value.year} is outside {MIN_YEAR}..{MAX_YEAR}")
    return value


def _convert_to_utc(value: dt.datetime) -> dt.datetime:
    # The first check prevents an overflow. The second keeps the result valid as input again.
    _check_year(value)
    utc_value = value.astimezone(dt.UTC)
    _check_year(utc_value)
    return utc_value


BoundedDate = Annotated[dt.date, AfterValidator(_check_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
Month = Annotated[str, StringConstraints(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")]


def _format_money(value: Decimal) -> str:
    return f"{value:.2f}"


def _normalize_money(value: Decimal) -> Decimal:
    """Drops the sign of -0, and trailing zeros that would overflow PostgreSQL's scale."""
    return abs(value).quantize(Decimal("0.01"))


_MONEY_SERIALIZER = PlainSerializer(_format_money, return_type=str, when_used="json")
_MONEY_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^[0-9]+(\.[0-9]{1,2})?$"})

# `Money` is for responses. Requests use the bounded `Price` and `Amount`.
Money = Annotated[Decimal, _MONEY_SERIALIZER, _MONEY_SCHEMA]
Price = Annotated[
    Decimal,
    Field(ge=0, le=MAX_PRICE, decimal_places=2),
    AfterValidator(_normalize_money),
    _MONEY_SERIALIZER,
    _MONEY_SCHEMA,
]
Amount = Annotated[
    Decimal,
    Field(ge=0, le=MAX_AMOUNT, decimal_places=2),
    AfterValidator(_normalize_money),
    _MONEY_SERIALIZER,
    _MONEY_SCHEMA,
]
