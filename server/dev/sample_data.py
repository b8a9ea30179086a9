"""A fictional user with a filled dossier and two cases, created through the API's own service functions."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from dev.catalog_model import CatalogModel
from dev.sample_dossier import build_sample_dossier
from pasapas.assistant.conversation import generate_reply
from pasapas.auth.token_verifier import Identity
from pasapas.cases.models import Case
from pasapas.cases.procedures import start_procedure
from pasapas.cases.schemas import CreateCaseRequest, StartProcedureRequest, UpdateCaseRequest
from pasapas.cases.service import create_case, update_case
from pasapas.catalog.dossier_values import resolve_dossier_value
from pasapas.catalog.loader import load_catalog
from pasapas.clock import get_paris_date, get_system_time
from pasapas.database.engine import open_database
from pasapas.dossier.schemas import SaveDossierEntryRequest
from pasapas.dossier.service import save_entry
from pasapas.dossier.values import get_valid_values
from pasapas.language import Language
from pasapas.messages.context import load_conversation_context
from pasapas.messages.exchange import store_reply, store_user_message
from pasapas.messages.schemas import SendMessageRequest
from pasapas.settings import Settings
from pasapas.steps.queries import list_field_answers, list_steps
from pasapas.steps.schemas import SaveFieldAnswerRequest, UpdateStepRequest
from pasapas.steps.service import save_field_answer, update_step
from pasapas.users.models import User
from pasapas.users.service import upsert_user


@dataclass(frozen=True)
class SampleCase:
    procedure_code: str
    days_until_deadline: int
    done_step_count: int
    first_message: str
    follow_up_message: str


SAMPLE_CASES = [
    SampleCase(
        procedure_code="first_tax_return",
        days_until_deadline=14,
        done_step_count=2,
        first_message="I just arrived and need to declare income",
        follow_up_message="What does foyer fiscal mean?",
    ),
    SampleCase(
        procedure_code="housing_aid",
        days_until_deadline=2,
        done_step_count=3,
        first_message="Can I get housing aid from the CAF to help with my rent?",
        follow_up_message="What is my next step?",
    ),
]


async def create_sample_user(settings: Settings, identity: Identity) -> None:
    """Create the user of `identity` with the sample data, unless that user exists."""
    now = get_system_time()
    async with open_database(settings) as session_factory, session_factory.begin() as session:
        user = await upsert_user(session, identity, Language.EN, now)
        if user.created_at == now:
            await _fill_dossier(session, user, now)
            for sample in SAMPLE_CASES:
                await _create_sample_case(session, user, sample, get_system_time())


async def _fill_dossier(session: AsyncSession, user: User, now: datetime) -> None:
    for key, value in build_sample_dossier(get_paris_date(now)).items():
        definition = load_catalog(user.language).dossier_keys[key]
        request = SaveDossierEntryRequest(
            group=definition.group, label=definition.label, value=value, sensitive=definition.sensitive, updated_at=now
        )
        await save_entry(session, user, key, request, now)


async def _create_sample_case(session: AsyncSession, user: User, sample: SampleCase, now: datetime) -> None:
    case = await create_case(session, user, CreateCaseRequest(id=uuid4()), now)
    await _add_exchange(session, user, case, sample.first_message, now)
    await start_procedure(session, user, case.id, StartProcedureRequest(procedure_code=sample.procedure_code), now)
    await _complete_steps(session, user, case, sample.done_step_count, now)
    deadline = get_paris_date(now) + timedelta(days=sample.days_until_deadline)
    await update_case(session, user, case.id, UpdateCaseRequest(deadline=deadline), now)
    await _add_exchange(session, user, case, sample.follow_up_message, now)


async def _add_exchange(session: AsyncSession, user: User, case: Case, text: str, now: datetime) -> None:
    message = await store_user_message(session, case, SendMessageRequest(id=uuid4(), text=text), now, reply_due_at=now)
    reply = await generate_reply(CatalogModel(), await load_conversation_context(session, user, case, text, now))
    for action in reply.actions:
        action.done = action.type == "start_procedure" and action.payload.procedure_code == reply.procedure_code
    await store_reply(session, case, message, reply, now)


async def _complete_steps(session: AsyncSession, user: User, case: Case, step_count: int, now: datetime) -> None:
    """Mark the first `step_count` steps done, and answer their fields from the dossier."""
    step_ids = [step.id for step in await list_steps(session, case)][:step_count]
    for step_id in step_ids:
        await update_step(session, user, step_id, UpdateStepRequest(done=True, updated_at=now), now)
    dossier_values = await get_valid_values(session, user)
    for answer in await list_field_answers(session, case):
        if answer.step_id in step_ids and answer.dossier_key:
            value = resolve_dossier_value(load_catalog(user.language).dossier_keys[answer.dossier_key], dossier_values)
            request = SaveFieldAnswerRequest(value=value, confirmed=value is not None, updated_at=now)
            await save_field_answer(session, user, answer.id, request, now)
