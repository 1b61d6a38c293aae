from enum import StrEnum

from pydantic import Field

from beatbook.wire import WireModel


class ImportKind(StrEnum):
    CUSTOMERS = "customers"
    ITEMS = "items"


class ImportStatus(StrEnum):
    PREVIEW = "PREVIEW"
    APPLIED = "APPLIED"
    REJECTED = "REJECTED"


class ImportProblem(WireModel):
    code: str
    message: str
    row: int | None = Field(default=None, description="As numbered by a spreadsheet program.")
    column: str | None = None
    value: str | None = None
    limit: int | None = Field(default=None, description="The bound that was exceeded.")
    other_row: int | None = Field(default=None, description="The first row with the same code.")


class ValueChange(WireModel):
    column: str
    previous_value: str
    value: str


class RowPreview(WireModel):
    row: int
    code: str
    name: str
    changes: list[ValueChange] = Field(description="Empty for a new record.")


class ImportResult(WireModel):
    """The counts are complete. Each list holds only its first entries."""

    status: ImportStatus
    sheet_name: str | None = None
    ignored_columns: list[str] = Field(default=[])
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    new_group_count: int = 0
    error_count: int = 0
    created: list[RowPreview] = Field(default=[])
    updated: list[RowPreview] = Field(default=[])
    new_groups: list[str] = Field(default=[], description="New territories or categories.")
    errors: list[ImportProblem] = Field(default=[])
