"""Typed errors that services raise, and the body in which REST and Socket.IO report them."""

import math
from collections.abc import Iterable
from enum import StrEnum, auto
from typing import ClassVar, TypeVar

from pydantic import ConfigDict, Field, ValidationError
from pydantic_core import ErrorDetails

from paperbark.core.schemas import ApiModel

InputT = TypeVar("InputT", bound=ApiModel)


class ErrorCode(StrEnum):
    BAD_REQUEST = auto()
    UNAUTHENTICATED = auto()
    ACCOUNT_DELETED = auto()
    INVALID_CODE = auto()
    MEMBERSHIP_REQUIRED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    REQUEST_TIMEOUT = auto()
    INVITATION_UNAVAILABLE = auto()
    PAGE_CONFLICT = auto()
    REQUEST_TOO_LARGE = auto()
    FILE_TOO_LARGE = auto()
    IMAGE_TOO_LARGE = auto()
    UNSUPPORTED_FILE_TYPE = auto()
    VALIDATION_FAILED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class FieldError(ApiModel):
    field: str
    code: str
    message: str


class ErrorResponse(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: ErrorCode
    message: str
    field_errors: list[FieldError] = Field(default_factory=list, exclude_if=lambda value: not value)


class ApiError(Exception):
    """Base class. The message goes to the caller, so it never contains the caller's text."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self))


class UnauthenticatedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHENTICATED


class AccountDeletedError(ApiError):
    status_code = 401
    code = ErrorCode.ACCOUNT_DELETED

    def __init__(self) -> None:
        super().__init__("The account of this session was deleted")


class InvalidCodeError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_CODE


class MembershipRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.MEMBERSHIP_REQUIRED

    def __init__(self) -> None:
        super().__init__("The client has no active membership of this firm")


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND

    def __init__(self, resource_name: str) -> None:
        super().__init__(f"{resource_name} not found")


class InvitationUnavailableError(ApiError):
    status_code = 409
    code = ErrorCode.INVITATION_UNAVAILABLE


class PageConflictError(ApiError):
    status_code = 409
    code = ErrorCode.PAGE_CONFLICT


class FileTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.FILE_TOO_LARGE

    def __init__(self, max_bytes: int) -> None:
        super().__init__(f"file exceeds {max_bytes} bytes")


class ImageTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.IMAGE_TOO_LARGE

    def __init__(self, max_pixels: int) -> None:
        super().__init__(f"file is an image of more than {max_pixels} pixels")


class UnsupportedFileTypeError(ApiError):
    status_code = 415
    code = ErrorCode.UNSUPPORTED_FILE_TYPE


class ValidationFailedError(ApiError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED

    def __init__(self, field_errors: Iterable[FieldError]) -> None:
        super().__init__("One or more fields are invalid")
        self.field_errors = list(field_errors)

    def to_response(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self), field_errors=self.field_errors)


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED

    def __init__(self, retry_after_seconds: float) -> None:
        self.retry_after_seconds = max(1, math.ceil(retry_after_seconds))
        super().__init__(f"Rate limit exceeded; retry after {self.retry_after_seconds} seconds")


class InternalError(ApiError):
    status_code = 500
    code = ErrorCode.INTERNAL_ERROR

    def __init__(self) -> None:
        super().__init__("Internal server error")


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE


def create_field_error(details: ErrorDetails) -> FieldError:
    field_names = [part for part in details["loc"] if isinstance(part, str)]
    return FieldError(
        field=field_names[-1] if field_names else "body",
        code=details["type"],
        message=_get_field_error_message(details),
    )


def _get_field_error_message(details: ErrorDetails) -> str:
    if details["type"].startswith("date_"):
        return "Input should be a valid date in the format YYYY-MM-DD"
    if details["type"] in ("decimal_parsing", "decimal_type"):
        return 'Input should be a decimal string such as "148.50"'
    # A parser's message (UUID, email address, JSON) quotes part of the input.
    quotes_input = not {"error", "reason"}.isdisjoint(details.get("ctx", {}))
    return "Input has an invalid format" if quotes_input else details["msg"]


def parse_input(input_type: type[InputT], data: object) -> InputT:
    """Validate input that FastAPI does not parse, such as a socket payload or the upload form."""
    try:
        return input_type.model_validate(data)
    except ValidationError as error:
        raise ValidationFailedError(map(create_field_error, error.errors())) from error
