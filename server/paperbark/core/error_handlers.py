"""Renders every HTTP failure as an ErrorResponse."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from paperbark.core.errors import (
    ApiError,
    ErrorCode,
    ErrorResponse,
    RateLimitedError,
    ValidationFailedError,
    create_field_error,
)

_ERROR_CODES_BY_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    408: ErrorCode.REQUEST_TIMEOUT,
    413: ErrorCode.REQUEST_TOO_LARGE,
}


def render_api_error(error: ApiError) -> JSONResponse:
    response = JSONResponse(error.to_response().model_dump(), error.status_code)
    if isinstance(error, RateLimitedError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    if error.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def _render_http_exception(error: HTTPException) -> JSONResponse:
    code = _ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    body = ErrorResponse(code=code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return render_api_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return render_api_error(ValidationFailedError(map(create_field_error, error.errors())))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        return _render_http_exception(error)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        return _render_http_exception(HTTPException(400, "The request body is incomplete"))
