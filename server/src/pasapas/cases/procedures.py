from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.cases.models import Case
from pasapas.cases.progress import update_progress
from pasapas.cases.schemas import StartProcedureRequest
from pasapas.cases.service import get_case
from pasapas.catalog.loader import load_catalog
from pasapas.errors import ApiError, ErrorCode, NotFoundError
from pasapas.messages.service import get_message
from pasapas.steps.catalog_steps import reconcile_catalog_steps
from pasapas.steps.queries import list_steps
from pasapas.steps.reply_steps import create_reply_steps
from pasapas.users.models import User


async def start_procedure(
    session: AsyncSession, user: User, case_id: UUID, request: StartProcedureRequest, now: datetime
) -> Case:
    """Create the case's steps and empty answers. Starting the same procedure again never overwrites any."""
    case = await get_case(session, user, case_id, lock=True)
    is_started = bool(case.procedure_code or case.procedure_message_id)
    if is_started and (case.procedure_code, case.procedure_message_id) != (request.procedure_code, request.message_id):
        raise ApiError(ErrorCode.PROCEDURE_ALREADY_STARTED, f"case {case_id} already follows another procedure")

    catalog = load_catalog(user.language)
    if request.procedure_code:
        if request.procedure_code not in catalog.procedures:
            raise NotFoundError("procedure", request.procedure_code)
        await reconcile_catalog_steps(session, user, case, catalog.procedures[request.procedure_code], now)
    elif request.message_id and not is_started:
        message = await get_message(session, user, request.message_id)
        if message.reply is None or not message.reply.steps:
            raise ApiError(ErrorCode.INVALID_REQUEST, f"message {message.id} has no steps")
        await create_reply_steps(session, case, message.reply, catalog, now)

    update_progress(case, await list_steps(session, case))
    if not is_started:
        case.procedure_code = request.procedure_code
        case.procedure_message_id = request.message_id
        case.updated_at = now
    return case
