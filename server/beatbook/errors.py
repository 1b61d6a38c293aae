"""Domain errors and their rendering as `{code, message, fields?}`."""

import logging
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from http import HTTPStatus

import psycopg
from fastapi import FastAPI
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from sqlalchemy.exc import DBAPIError, IntegrityError
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection

API_NAME_HEADER = {"x-api-name": "beatbook"}
MAX_REPORTED_FIELD_COUNT = 20

logger = logging.getLogger(__name__)


class ErrorResponse(BaseModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


class ApiError(Exception):
    def __init__(
        self, status_code: int, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.fields = fields


class ForbiddenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(403, "forbidden", message)


class NotFoundError(ApiError):
    """The record is missing or outside the caller's scope; the reply does not say which."""

    def __init__(self, resource: str, record_id: object) -> None:
        super().__init__(404, "not_found", f"{resource} id={record_id} not found")


class ConflictError(ApiError):
    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(409, code, message, fields)


class RuleViolationError(ApiError):
    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(422, code, message, fields)


class InvalidFieldError(RuleViolationError):
    def __init__(self, wire_name: str, message: str) -> None:
        super().__init__("validation_failed", f"{wire_name}: {message}", {wire_name: message})


@contextmanager
def translate_constraint_errors(errors: Mapping[str, ApiError]) -> Iterator[None]:
    """Raises `errors[name]` when the block violates the database constraint `name`."""
    try:
        yield
    except IntegrityError as error:
        name = error.orig.diag.constraint_name if isinstance(error.orig, psycopg.Error) else None
        if name is not None and name in errors:
            raise errors[name] from None
        raise


def _convert_validation_error(error: RequestValidationError) -> ApiError:
    fields = {
        ".".join(map(str, item["loc"][1:] or item["loc"])): item["msg"]
        for item in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    }
    return RuleViolationError("validation_failed", f"invalid fields: {', '.join(fields)}", fields)


def _convert_database_error(error: psycopg.Error) -> ApiError:
    # The error's text is not logged: it can quote the failing row, coordinates included.
    logger.error(
        "database error type=%s sqlstate=%s table=%s constraint=%s",
        type(error).__name__,
        error.sqlstate,
        error.diag.table_name,
        error.diag.constraint_name,
    )
    if isinstance(error, psycopg.OperationalError):
        return ApiError(503, "database_unavailable", "the database is unavailable; retry later")
    return ApiError(500, "internal_error", "the database refused the transaction")


def _convert_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            return _convert_validation_error(error)
        case HTTPException(status_code=413):
            return ApiError(413, "payload_too_large", error.detail)
        case HTTPException():
            code = HTTPStatus(error.status_code).name.lower()
            return ApiError(error.status_code, code, error.detail)
        case DBAPIError(orig=psycopg.Error() as cause) | (psycopg.Error() as cause):
            return _convert_database_error(cause)
        case _:
            return ApiError(500, "internal_error", "unhandled server error")


def create_error_response(error: Exception) -> JSONResponse:
    api_error = _convert_error(error)
    body = ErrorResponse(code=api_error.code, message=api_error.message, fields=api_error.fields)
    # An unhandled error is rendered outside every middleware, so the header is set here too.
    headers = dict(API_NAME_HEADER)
    if isinstance(error, HTTPException):
        headers.update(error.headers or {})
    if api_error.status_code == 401:
        headers["www-authenticate"] = "Bearer"
    return JSONResponse(body.model_dump(exclude_none=True), api_error.status_code, headers)


async def _handle_error(connection: HTTPConnection, error: Exception) -> JSONResponse:
    return create_error_response(error)


def register_error_handler(app: FastAPI) -> None:
    for error_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        DBAPIError,
        psycopg.Error,
        Exception,
    ):
        app.add_exception_handler(error_type, _handle_error)
