from collections.abc import Mapping
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.assistant.referrals import build_letter_referral
from pasapas.catalog.dossier_values import resolve_dossier_value
from pasapas.catalog.loader import load_catalog
from pasapas.dossier.values import get_non_sensitive_values
from pasapas.language import Language
from pasapas.scans.letter_wording import get_amount_label, get_letter_summary
from pasapas.scans.models import Scan
from pasapas.scans.results import FormResult, LetterResult
from pasapas.scans.schemas import (
    ScamWarning,
    ScanAmountResponse,
    ScanBoxResponse,
    ScanPageSize,
    ScanResponse,
    ScanSummaryResponse,
)
from pasapas.users.models import User

_EMPTY_FORM = FormResult()
_EMPTY_LETTER = LetterResult()


def build_scan_summary(scan: Scan) -> ScanSummaryResponse:
    form = scan.form or _EMPTY_FORM
    facts = scan.letter.visible_facts if scan.letter else None
    return ScanSummaryResponse(
        id=scan.id,
        kind=scan.kind,
        case_id=scan.case_id,
        form_code=form.form_code,
        form_page=form.form_page,
        sender_type=facts.sender_type if facts else None,
        letter_date=facts.letter_date if facts else None,
        deadline=scan.deadline,
        created_at=scan.created_at,
    )


async def load_scan_response(session: AsyncSession, user: User, scan: Scan, now: datetime) -> ScanResponse:
    """Suggested values are read from the dossier each time, so a value that becomes sensitive leaves the scan."""
    form, letter = scan.form or _EMPTY_FORM, scan.letter or _EMPTY_LETTER
    facts = letter.visible_facts
    dossier_values = await get_non_sensitive_values(session, user) if form.boxes else {}
    return ScanResponse(
        **dict(build_scan_summary(scan)),
        user_id=scan.user_id,
        status=scan.get_status(now),
        is_assistant_unavailable=scan.is_model_output_missing(now),
        attachment_ids=[link.attachment_id for link in scan.attachments],
        pages=[ScanPageSize(**size) for size in scan.page_sizes],
        ocr_text=scan.ocr_text,
        boxes=_build_boxes(scan, form, dossier_values, user.language),
        quarter_turns=form.quarter_turns,
        needs_year_confirmation=form.needs_year_confirmation,
        summary=get_letter_summary(letter, user.language),
        actions=letter.visible_actions,
        deadline_source=facts.deadline,
        is_deadline_corrected=letter.is_deadline_corrected,
        unresolved_period=facts.unresolved_period,
        received_on=letter.received_on,
        key_dates=facts.key_dates,
        amounts=[
            ScanAmountResponse(**dict(amount), label=get_amount_label(amount, user.language))
            for amount in facts.amounts
        ],
        reference=facts.reference,
        serious_kind=facts.serious_kind,
        referral=build_letter_referral([facts.serious_kind]) if facts.serious_kind else None,
        cautions=facts.cautions,
        term_refs=letter.term_refs,
        requested_document_codes=facts.requested_document_codes,
        scam_warning=ScamWarning(reasons=facts.scam_reasons) if facts.scam_reasons else None,
        is_marked_genuine=letter.is_marked_genuine,
    )


def _build_boxes(
    scan: Scan, form: FormResult, dossier_values: Mapping[str, str], language: Language
) -> list[ScanBoxResponse]:
    definitions = load_catalog(language).dossier_keys
    answers = {answer.box_key: answer for answer in scan.box_answers}
    responses = []
    for number, box in enumerate(form.boxes, 1):
        definition, answer = definitions.get(box.dossier_key or ""), answers.get(box.key)
        responses.append(
            ScanBoxResponse(
                **dict(box.rectangle),
                n=number,
                field_label=box.field_label,
                explanation=box.explanation[language],
                suggested_value=resolve_dossier_value(definition, dossier_values) if definition else None,
                dossier_key=box.dossier_key,
                box_code=box.box_code,
                field_id=box.field_id,
                options=box.options,
                value=answer.value if answer else None,
                done=answer.done if answer else False,
                updated_at=answer.updated_at if answer else scan.created_at,
            )
        )
    return responses
