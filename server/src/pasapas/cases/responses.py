from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.cases.models import Case
from pasapas.cases.schemas import CaseDetailResponse, CaseResponse
from pasapas.cases.titles import get_case_title
from pasapas.language import Language
from pasapas.steps.queries import list_field_answers, list_steps
from pasapas.steps.responses import build_field_answer_response, build_step_response, find_step_definition


def build_case_response(case: Case, language: Language) -> CaseResponse:
    next_step = find_step_definition(case.procedure_code, case.next_step_code, language)
    return CaseResponse(
        id=case.id,
        user_id=case.user_id,
        title=get_case_title(case, language),
        procedure_code=case.procedure_code,
        status=case.status,
        next_step_index=case.next_step_index,
        next_step_title=next_step.title if next_step else case.next_step_title,
        step_count=case.step_count,
        done_step_count=case.done_step_count,
        deadline=case.deadline,
        is_deadline_met=case.is_deadline_met,
        submitted_on=case.submitted_on,
        submission_reference=case.submission_reference,
        proof_attachment_id=case.proof_attachment_id,
        follow_up_on=case.follow_up_on,
        created_at=case.created_at,
        updated_at=case.updated_at,
    )


async def load_case_detail(session: AsyncSession, case: Case, language: Language) -> CaseDetailResponse:
    steps = await list_steps(session, case)
    answers = await list_field_answers(session, case)
    return CaseDetailResponse(
        **dict(build_case_response(case, language)),
        steps=[build_step_response(step, case.procedure_code, language) for step in steps],
        field_answers=[build_field_answer_response(answer, language) for answer in answers],
    )
