"""The causes for which a file or one of its cells is refused."""

from beatbook.imports.schemas import ImportProblem

MAX_QUOTED_LENGTH = 60


class InputError(Exception):
    def __init__(
        self,
        code: str,
        message: str,
        *,
        row: int | None = None,
        column: str | None = None,
        value: str | None = None,
        limit: int | None = None,
        other_row: int | None = None,
    ) -> None:
        super().__init__(message)
        self.problem = ImportProblem(
            code=code,
            message=message,
            row=row,
            column=column,
            value=value,
            limit=limit,
            other_row=other_row,
        )


def shorten_text(text: str) -> str:
    return text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}…"


def format_problem(problem: ImportProblem) -> str:
    """Returns a line such as `row 7, column price, value '1,234': ...`."""
    parts = {
        "row": problem.row,
        "column": problem.column,
        "value": problem.value and repr(problem.value),
    }
    location = ", ".join(f"{name} {part}" for name, part in parts.items() if part)
    return f"{location}: {problem.message}" if location else problem.message
