import datetime as dt
from enum import StrEnum

from pydantic import Field

from beatbook.company_time import format_month, get_today
from beatbook.errors import InvalidFieldError
from beatbook.exports.writers import FileFormat
from beatbook.wire import BoundedDate, Month, WireModel

MAX_DAY_COUNT = 93


class ExportKind(StrEnum):
    CUSTOMERS = "customers"
    ITEMS = "items"
    ORDERS = "orders"
    VISITS = "visits"
    ATTENDANCE = "attendance"


class ExportQuery(WireModel):
    format: FileFormat = FileFormat.CSV
    start_date: BoundedDate | None = Field(
        default=None, alias="from", description="Orders and visits. Defaults to `to`."
    )
    end_date: BoundedDate | None = Field(
        default=None, alias="to", description="Orders and visits, inclusive. Defaults to today."
    )
    month: Month | None = Field(default=None, description="Attendance. Defaults to this month.")

    def check_options(self, kind: ExportKind) -> None:
        """Refuses a period that `kind` would ignore."""
        if self.month and kind != ExportKind.ATTENDANCE:
            raise InvalidFieldError("month", f"does not apply to kind={kind}")
        if (self.start_date or self.end_date) and kind not in (
            ExportKind.ORDERS,
            ExportKind.VISITS,
        ):
            raise InvalidFieldError(
                "from" if self.start_date else "to", f"does not apply to kind={kind}"
            )

    def get_date_range(self) -> tuple[dt.date, dt.date]:
        end_date = self.end_date or get_today()
        start_date = self.start_date or end_date
        if not 0 <= (end_date - start_date).days < MAX_DAY_COUNT:
            message = f"range {start_date}..{end_date} must cover 1 to {MAX_DAY_COUNT} days"
            raise InvalidFieldError("from", message)
        return start_date, end_date

    def get_month(self) -> str:
        return self.month or format_month(get_today())
