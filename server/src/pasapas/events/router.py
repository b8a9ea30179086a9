import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from pasapas.auth.service import authenticate_user
from pasapas.auth.session_token import SessionClaims, decode_session_token
from pasapas.dependencies import AppResources, Resources
from pasapas.errors import ApiError, ErrorCode
from pasapas.events.schemas import AuthenticationFrame

AUTHENTICATION_TIMEOUT_SECONDS = 5
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    """The client's first frame is `{sessionToken}`, and every frame of the server is a `ServerEvent`.

    The server answers `connected`, and repeats it whenever events may have been missed. When the session ends,
    it closes the socket with `UNAUTHORIZED_CLOSE_CODE` and an `ErrorCode` as the reason.
    """
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = decode_session_token(await _receive_session_token(websocket), resources.settings.session_secret)
            await _forward_until_disconnected(websocket, resources, claims)
        except ApiError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)


async def _receive_frame(websocket: WebSocket) -> str:
    """Return the next frame's text. Unlike `receive_text`, treat a binary frame as empty."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or ""


async def _receive_session_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            return AuthenticationFrame.model_validate_json(await _receive_frame(websocket)).session_token
    except (TimeoutError, ValidationError):
        raise ApiError(ErrorCode.NOT_AUTHENTICATED, "first frame must be {sessionToken}") from None


async def _forward_until_disconnected(websocket: WebSocket, resources: Resources, claims: SessionClaims) -> None:
    try:
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(_forward_events(websocket, resources, claims))
            while True:
                await _receive_frame(websocket)
    except ExceptionGroup as errors:
        raise errors.exceptions[0] from None


async def _forward_events(websocket: WebSocket, resources: Resources, claims: SessionClaims) -> None:
    async with resources.event_bus.open_queue(claims.user_id) as queue:
        while True:
            event = await queue.get()
            # Sign-out and deletion publish `user_changed`, so this check closes their sockets at once.
            async with resources.read_session_factory() as session:
                await authenticate_user(session, claims, resources.services.get_current_time())
            await websocket.send_text(event.model_dump_json())
