from collections.abc import Sequence

from pasapas.cases.models import Case, CaseStatus
from pasapas.steps.models import Step


def update_progress(case: Case, steps: Sequence[Step]) -> None:
    """Derive the case's counts, next step and status from all of its `steps`, given in order."""
    next_step = next((step for step in steps if not step.done), None)
    case.step_count = len(steps)
    case.done_step_count = sum(step.done for step in steps)
    case.next_step_index = next_step.index if next_step else len(steps)
    case.next_step_code = next_step.code if next_step else None
    case.next_step_title = next_step.title if next_step else None
    if case.status not in (CaseStatus.SUBMITTED, CaseStatus.CLOSED):
        case.status = get_progress_status(case)


def get_progress_status(case: Case) -> CaseStatus:
    if case.step_count == 0:
        return CaseStatus.DRAFT
    return CaseStatus.READY if case.done_step_count == case.step_count else CaseStatus.IN_PROGRESS
