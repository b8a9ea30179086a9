"""The errors that the API answers with. The app translates `code`; `message` is for developers."""

from enum import StrEnum
from http import HTTPStatus

from pasapas.api_model import ApiModel


class ErrorCode(StrEnum):
    NOT_AUTHENTICATED = "not_authenticated"
    SESSION_EXPIRED = "session_expired"
    ACCOUNT_DELETED = "account_deleted"
    INVALID_ID_TOKEN = "invalid_id_token"
    NOT_FOUND = "not_found"
    CASE_CLOSED = "case_closed"
    PROCEDURE_ALREADY_STARTED = "procedure_already_started"
    MESSAGE_IN_PROGRESS = "message_in_progress"
    ARCHIVE_NOT_READY = "archive_not_ready"
    STORAGE_LIMIT_REACHED = "storage_limit_reached"
    PAYLOAD_TOO_LARGE = "payload_too_large"
    INVALID_REQUEST = "invalid_request"
    INVALID_IMAGE = "invalid_image"
    TEXT_UNREADABLE = "text_unreadable"
    MESSAGE_LIMIT_REACHED = "message_limit_reached"
    ASSISTANT_LIMIT_REACHED = "assistant_limit_reached"
    INTERNAL_ERROR = "internal_error"
    ASSISTANT_UNAVAILABLE = "assistant_unavailable"
    SERVICE_UNAVAILABLE = "service_unavailable"


STATUS_BY_ERROR_CODE = {
    ErrorCode.NOT_AUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.SESSION_EXPIRED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.ACCOUNT_DELETED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_ID_TOKEN: HTTPStatus.UNAUTHORIZED,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.CASE_CLOSED: HTTPStatus.CONFLICT,
    ErrorCode.PROCEDURE_ALREADY_STARTED: HTTPStatus.CONFLICT,
    ErrorCode.MESSAGE_IN_PROGRESS: HTTPStatus.CONFLICT,
    ErrorCode.ARCHIVE_NOT_READY: HTTPStatus.CONFLICT,
    ErrorCode.STORAGE_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.INVALID_REQUEST: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.INVALID_IMAGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.TEXT_UNREADABLE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.MESSAGE_LIMIT_REACHED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.ASSISTANT_LIMIT_REACHED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.ASSISTANT_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """A refusal that the caller can act on. `message` names ids, counts and limits, never personal data."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code


class NotFoundError(ApiError):
    """The record does not exist or is another user's. The two cases must look the same."""

    def __init__(self, record_name: str, record_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{record_name} {record_id} does not exist")
