"""Applies the user's corrections to a scan, and keeps its case's deadline in step."""

import asyncio
from datetime import date
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.cases.service import get_case
from pasapas.clock import get_paris_date
from pasapas.dependencies import Resources
from pasapas.errors import ApiError, ErrorCode
from pasapas.recognized_text import RecognizedPage
from pasapas.scans.case_letters import apply_letter_deadline, withdraw_letter_deadline
from pasapas.scans.creation import build_attachment_links
from pasapas.scans.form_analysis import analyze_form, analyze_unknown_form
from pasapas.scans.letter_analysis import apply_letter_corrections
from pasapas.scans.model_call import complete_analysis
from pasapas.scans.models import Scan, ScanKind
from pasapas.scans.queries import get_scan, load_pages
from pasapas.scans.results import FormResult
from pasapas.scans.schemas import UpdateScanRequest
from pasapas.users.models import User
from pasapas.users.service import lock_user

MIN_RECEIVED_ON = date(2000, 1, 1)

_FORM_FIELD_NAMES = {"is_year_confirmed"}
_LETTER_FIELD_NAMES = {"deadline", "received_on", "is_marked_genuine"}


async def update_scan(
    session: AsyncSession, user: User, scan_id: UUID, request: UpdateScanRequest, resources: Resources
) -> Scan:
    """Commit the changes, and call the model if they make that necessary."""
    now = resources.services.get_current_time()
    today = get_paris_date(now)

    # Cases are locked before the scan, as when a case is deleted. The user's lock keeps `case_id` stable until then.
    await lock_user(session, user)
    previous_case_id = (await get_scan(session, user, scan_id)).case_id
    case_id = request.case_id if "case_id" in request.model_fields_set else previous_case_id
    previous_case = await get_case(session, user, previous_case_id, lock=True) if previous_case_id else None
    case = await get_case(session, user, case_id, lock=True) if case_id else None
    scan = await get_scan(session, user, scan_id, lock=True)
    _check_corrections(scan, request, today)
    previous_deadline, needed_model_call = scan.deadline, scan.needs_model_call

    scan.case_id = case_id
    if request.attachment_ids is not None:
        scan.attachments = await build_attachment_links(session, user, request.attachment_ids)
    await _apply_corrections(session, scan, request)

    if (case_id, scan.deadline) != (previous_case_id, previous_deadline):
        if previous_case:
            await withdraw_letter_deadline(session, previous_case, previous_deadline, today)
            previous_case.updated_at = now
        if case:
            apply_letter_deadline(case, scan.deadline, today)
            case.updated_at = now

    if scan.needs_model_call and not needed_model_call:
        return await complete_analysis(session, user, scan_id, resources)
    await session.commit()
    return scan


def _check_corrections(scan: Scan, request: UpdateScanRequest, today: date) -> None:
    for name in sorted(_LETTER_FIELD_NAMES if scan.kind is ScanKind.FORM else _FORM_FIELD_NAMES):
        if getattr(request, name) is not None:
            raise ApiError(ErrorCode.INVALID_REQUEST, f"{to_camel(name)} does not apply to a scan of kind {scan.kind}")
    # A receipt date in the future would postpone the deadline.
    if request.received_on and not MIN_RECEIVED_ON <= request.received_on <= today:
        raise ApiError(ErrorCode.INVALID_REQUEST, f"receivedOn must be between {MIN_RECEIVED_ON} and {today}")


async def _apply_corrections(session: AsyncSession, scan: Scan, request: UpdateScanRequest) -> None:
    if scan.form and request.is_year_confirmed is not None:
        [page] = await load_pages(session, scan)
        scan.form = await asyncio.to_thread(_apply_year_answer, scan.form, page, request.is_year_confirmed)
    if scan.letter and request.model_fields_set & _LETTER_FIELD_NAMES:
        pages, scanned_on = await load_pages(session, scan), get_paris_date(scan.created_at)
        scan.letter = await asyncio.to_thread(apply_letter_corrections, scan.letter, pages, request, scanned_on)


def _apply_year_answer(form: FormResult, page: RecognizedPage, is_year_confirmed: bool) -> FormResult:
    if not is_year_confirmed:
        return analyze_unknown_form(page) if form.form_code else form
    # Matching again lets the user take back a refusal.
    known_form = form if form.form_code else analyze_form(page)
    return known_form.model_copy(update={"needs_year_confirmation": False}) if known_form.form_code else form
