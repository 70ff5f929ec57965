"""Typed API errors and the handlers that render them as {"code", "message"}."""

from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from siteround.schemas import ApiModel


class ErrorBody(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    status: ClassVar[HTTPStatus]

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class BadRequestError(ApiError):
    status = HTTPStatus.BAD_REQUEST


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class UnsupportedMediaTypeError(ApiError):
    status = HTTPStatus.UNSUPPORTED_MEDIA_TYPE


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


def declare_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route that can raise `error_types`."""
    return {error_type.status.value: {"model": ErrorBody} for error_type in error_types}


def build_error_response(status: int, code: str, message: str) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def render_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status, error.code, error.message)

    @app.exception_handler(RequestValidationError)
    async def render_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        field_path = ".".join(str(segment) for segment in first_error["loc"])
        message = f"{field_path}: {first_error['msg']}"
        return build_error_response(InvalidRequestError.status, "invalid_request", message)

    @app.exception_handler(HTTPException)
    async def render_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def render_database_error(_: Request, __: Exception) -> JSONResponse:
        return build_error_response(
            ServiceUnavailableError.status, "database_unavailable", "The database is unavailable"
        )
