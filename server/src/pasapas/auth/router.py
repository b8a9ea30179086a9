from fastapi import APIRouter, status

from pasapas.auth import service
from pasapas.auth.dependencies import CurrentClaims
from pasapas.auth.schemas import SignInRequest, SignInResponse
from pasapas.auth.session_token import encode_session_token
from pasapas.dependencies import AppResources, CurrentTime, DatabaseSession
from pasapas.events.dependencies import PublishEvent
from pasapas.events.schemas import EventType
from pasapas.users.schemas import UserResponse
from pasapas.users.service import upsert_user

router = APIRouter(tags=["auth"])


@router.post("/auth/google")
async def sign_in_with_google(
    body: SignInRequest, session: DatabaseSession, now: CurrentTime, resources: AppResources
) -> SignInResponse:
    identity = await resources.services.token_verifier.verify_id_token(body.id_token)
    user = await upsert_user(session, identity, body.language, now)
    claims = service.create_session(session, user, now)
    await session.commit()
    session_token = encode_session_token(claims, resources.settings.session_secret)
    return SignInResponse(session_token=session_token, user=UserResponse.model_validate(user))


@router.delete("/auth/session", status_code=status.HTTP_204_NO_CONTENT)
async def delete_session(session: DatabaseSession, claims: CurrentClaims, publish_event: PublishEvent) -> None:
    await service.revoke_session(session, claims)
    await session.commit()
    publish_event(EventType.USER_CHANGED)
