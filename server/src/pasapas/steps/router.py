from uuid import UUID

from fastapi import APIRouter

from pasapas.auth.dependencies import CurrentUser
from pasapas.dependencies import CurrentTime, DatabaseSession
from pasapas.events.dependencies import PublishEvent
from pasapas.events.schemas import EventType
from pasapas.steps import service
from pasapas.steps.responses import build_field_answer_response, build_step_response
from pasapas.steps.schemas import FieldAnswerResponse, SaveFieldAnswerRequest, StepResponse, UpdateStepRequest

router = APIRouter(tags=["steps"])


@router.patch("/steps/{step_id}")
async def update_step(
    step_id: UUID,
    body: UpdateStepRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
) -> StepResponse:
    """The later `updatedAt` wins. The response is the stored record."""
    case, step = await service.update_step(session, user, step_id, body, now)
    await session.commit()
    publish_event(EventType.CASE_CHANGED, case.id)
    return build_step_response(step, case.procedure_code, user.language)


@router.put("/field-answers/{answer_id}")
async def save_field_answer(
    answer_id: UUID,
    body: SaveFieldAnswerRequest,
    session: DatabaseSession,
    user: CurrentUser,
    now: CurrentTime,
    publish_event: PublishEvent,
) -> FieldAnswerResponse:
    """The later `updatedAt` wins. A valid value is normalised; an invalid one is kept as typed, unconfirmed."""
    answer = await service.save_field_answer(session, user, answer_id, body, now)
    await session.commit()
    publish_event(EventType.CASE_CHANGED, answer.case_id)
    return build_field_answer_response(answer, user.language)
