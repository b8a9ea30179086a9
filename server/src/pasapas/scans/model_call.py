"""Runs the model's part of an analysis between two transactions, so that no database connection is held."""

import asyncio
import logging
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.assistant.context import CaseState, ConversationContext
from pasapas.assistant.gateway import Prompt, call_model
from pasapas.assistant.model import AssistantUnavailableError
from pasapas.clock import get_paris_date
from pasapas.dependencies import Resources
from pasapas.errors import ApiError
from pasapas.messages.context import load_open_case_ids
from pasapas.messages.sending import STORAGE_MARGIN_SECONDS
from pasapas.quota.service import reserve_model_call
from pasapas.recognized_text import RecognizedPage
from pasapas.scans.form_explanation import apply_form_output, build_form_prompt
from pasapas.scans.letter_analysis import apply_letter_output
from pasapas.scans.letter_prompt import build_letter_prompt
from pasapas.scans.models import Scan
from pasapas.scans.queries import get_scan, load_pages
from pasapas.steps.sensitivity import get_sensitive_values
from pasapas.users.models import User

logger = logging.getLogger(__name__)


async def complete_analysis(
    session: AsyncSession, user: User, scan_id: UUID, resources: Resources, *, is_retry: bool = False
) -> Scan:
    """Commit the session, call the model if the scan needs it, and return the scan.

    An unavailable model or a spent quota is no error: the scan keeps what code found, and still needs a model call.
    With `is_retry`, a spent quota raises `assistant_limit_reached`, since retrying again that day cannot succeed.
    """
    now = resources.services.get_current_time()
    scan = await get_scan(session, user, scan_id, lock=True)
    if not scan.is_model_output_missing(now) or not await _try_reserve_model_call(session, user, now, is_retry):
        await session.commit()
        return scan

    timeout_seconds = resources.settings.assistant_timeout_seconds
    due_at = now + timedelta(seconds=timeout_seconds + STORAGE_MARGIN_SECONDS)
    scan.model_output_due_at = due_at
    pages = await load_pages(session, scan)
    context = await _load_context(session, user, scan, now)
    await session.commit()

    try:
        prompt = await asyncio.to_thread(_build_prompt, scan, pages, context)
        model = resources.services.assistant_model
        raw_output = await call_model(model, prompt, context.sensitive_values, timeout_seconds)
        # Read again, since the user may have corrected or deleted the scan during the call.
        scan = await get_scan(session, user, scan_id, lock=True)
        await _store_output(scan, pages, raw_output, context)
    except AssistantUnavailableError as error:
        logger.warning("assistant is unavailable for scan %s: %s", scan_id, error)
    finally:
        # Whatever the outcome, the user can retry without waiting for `due_at`.
        is_same_attempt = (Scan.id == scan_id) & (Scan.model_output_due_at == due_at)
        await session.execute(update(Scan).where(is_same_attempt).values(model_output_due_at=None))
        await session.commit()
    return await get_scan(session, user, scan_id)


async def _try_reserve_model_call(session: AsyncSession, user: User, now: datetime, is_retry: bool) -> bool:
    try:
        await reserve_model_call(session, user, now)
    except ApiError as error:
        if is_retry:
            raise
        logger.info("model call skipped for user %s: %s", user.id, error)
        return False
    return True


async def _load_context(session: AsyncSession, user: User, scan: Scan, now: datetime) -> ConversationContext:
    """Describe the scan as a conversation without messages or steps, so that chat's code validates its actions."""
    return ConversationContext(
        language=user.language,
        today=get_paris_date(now),
        message="",
        case=CaseState(id=scan.case_id or scan.id),
        sensitive_values=await get_sensitive_values(session, user),
        open_case_ids=await load_open_case_ids(session, user),
    )


def _build_prompt(scan: Scan, pages: list[RecognizedPage], context: ConversationContext) -> Prompt:
    if scan.form:
        return build_form_prompt(scan.form, pages[0], context)
    if scan.letter:
        return build_letter_prompt(scan.letter, pages, context)
    raise ValueError(f"scan {scan.id} has neither a form nor a letter")


async def _store_output(scan: Scan, pages: list[RecognizedPage], raw_output: str, context: ConversationContext) -> None:
    if scan.form and scan.form.needs_model_call:
        scan.form = await asyncio.to_thread(apply_form_output, scan.form, pages[0], raw_output)
    if scan.letter and scan.letter.needs_model_call:
        scan.letter = await asyncio.to_thread(apply_letter_output, scan.letter, pages, raw_output, context)
