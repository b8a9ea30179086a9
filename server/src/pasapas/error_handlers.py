import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from pasapas.assistant.model import AssistantUnavailableError
from pasapas.errors import STATUS_BY_ERROR_CODE, ApiError, ErrorCode, ErrorResponse

logger = logging.getLogger(__name__)

_MAX_REPORTED_VALIDATION_ERRORS = 5
_ERROR_CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


def _build_error_response(code: ErrorCode, message: str) -> JSONResponse:
    status = STATUS_BY_ERROR_CODE[code]
    headers = {"WWW-Authenticate": "Bearer"} if status is HTTPStatus.UNAUTHORIZED else None
    return JSONResponse(ErrorResponse(code=code, message=message).model_dump(), status, headers)


def register_error_handlers(app: FastAPI) -> None:
    """Give every error the body `{code, message}`."""

    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return _build_error_response(error.code, str(error))

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_request: Request, error: RequestValidationError) -> JSONResponse:
        # FastAPI's own handler echoes the input, which may be personal and may not be serialisable.
        details = error.errors()[:_MAX_REPORTED_VALIDATION_ERRORS]
        message = "; ".join(f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in details)
        return _build_error_response(ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = _ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        body = ErrorResponse(code=code, message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(AssistantUnavailableError)
    async def handle_unavailable_assistant(_request: Request, error: AssistantUnavailableError) -> JSONResponse:
        logger.warning("assistant is unavailable: %s", error)
        return _build_error_response(ErrorCode.ASSISTANT_UNAVAILABLE, str(error))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_unavailable_database(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database is unavailable: %s", error)
        return _build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette raises the error again after this response, and uvicorn logs it.
        return _build_error_response(ErrorCode.INTERNAL_ERROR, "internal server error")
