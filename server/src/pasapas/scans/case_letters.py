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
    # Filing an old letter must not make a submitted case overdue.
    if deadline is None or (case.status is CaseStatus.SUBMITTED and deadline < today):
        return
    if case.deadline is None or case.deadline < today or case.is_deadline_met or today <= deadline < case.deadline:
        case.deadline = deadline


async def withdraw_letter_deadline(session: AsyncSession, case: Case, deadline: date | None, today: date) -> None:
    """If the locked `case` has a `deadline` that a letter no longer gives it, use its earliest remaining one."""
    if deadline is None or case.deadline != deadline:
        return
    letters = await session.scalars(select(Scan.letter).where(Scan.case_id == case.id))
    candidates = {case.own_deadline, *(letter.deadline for letter in letters if letter)}
    fallback = case.own_deadline
    if case.status is CaseStatus.SUBMITTED:
        fallback = case.deadline_at_submission if case.deadline_at_submission in candidates else None
        candidates.discard(case.deadline_at_submission)
    case.deadline = min((candidate for candidate in candidates if candidate and candidate >= today), default=fallback)


async def load_saved_letters(session: AsyncSession, case: Case, language: Language) -> list[SavedLetter]:
    """Return up to `CONTEXT_LETTER_COUNT` letters, oldest first: the serious ones, completed by the latest others."""
    query = (
        select(Scan.ocr_text, Scan.letter)
        .where(Scan.case_id == case.id, Scan.kind == ScanKind.LETTER)
        .order_by(Scan.created_at)
    )
    letters = [
        SavedLetter(
            text=text,
            summary=get_letter_summary(letter, language),
            deadline=letter.deadline,
            serious_kind=letter.visible_facts.serious_kind,
            actions=[action for action in letter.visible_actions if not action.done],
        )
        for text, letter in await session.execute(query)
        if letter
    ]
    selected_letters = sorted(letters, key=lambda letter: letter.serious_kind is not None)[-CONTEXT_LETTER_COUNT:]
    return sorted(selected_letters, key=letters.index)
