"""What saved letters give their case: its deadline, and context for its conversation."""

from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.assistant.context import SavedLetter
from pasapas.cases.models import Case, CaseStatus
from pasapas.language import Language
from pasapas.scans.letter_wording import get_letter_summary
from pasapas.scans.models import Scan, ScanKind

CONTEXT_LETTER_COUNT = 3


def apply_letter_deadline(case: Case, deadline: date | None, today: date) -> None:
    """Set the deadline of the locked `case`. A pending one is replaced only by an earlier one that is also pending."""
    if deadline is None:
        return
    if case.deadline is None or case.deadline < today or case.is_deadline_met or today <= deadline < case.deadline:
        case.deadline = deadline


async def withdraw_letter_deadline(session: AsyncSession, case: Case, deadline: date | None, today: date) -> None:
    """If the locked `case` has a `deadline` that a letter no longer gives it, use its earliest pending letter's."""
    if deadline is None or case.deadline != deadline:
        return
    letters = await session.scalars(select(Scan.letter).where(Scan.case_id == case.id))
    deadlines = {letter.deadline for letter in letters if letter and letter.deadline and letter.deadline >= today}
    if case.status is CaseStatus.SUBMITTED:
        deadlines -= {case.deadline_at_submission}
    case.deadline = min(deadlines, default=None)


async def load_saved_letters(session: AsyncSession, case: Case, language: Language) -> list[SavedLetter]:
    """Return the case's latest letters, oldest first."""
    query = (
        select(Scan.ocr_text, Scan.letter)
        .where(Scan.case_id == case.id, Scan.kind == ScanKind.LETTER)
        .order_by(Scan.created_at.desc())
        .limit(CONTEXT_LETTER_COUNT)
    )
    return [
        SavedLetter(text=text, summary=get_letter_summary(letter, language), deadline=letter.deadline)
        for text, letter in reversed((await session.execute(query)).all())
        if letter
    ]
