from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import StringConstraints, model_validator

from pasapas.api_model import ApiModel
from pasapas.cases.models import CaseStatus
from pasapas.cases.titles import MAX_TITLE_LENGTH
from pasapas.pagination import Page
from pasapas.request_text import WITHOUT_NUL
from pasapas.steps.schemas import FieldAnswerResponse, StepResponse

Title = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH), WITHOUT_NUL]
Reference = Annotated[str, StringConstraints(strip_whitespace=True, max_length=200), WITHOUT_NUL]
ProcedureCode = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_]{1,60}$")]


class CreateCaseRequest(ApiModel):
    id: UUID
    title: Title | None = None


class UpdateCaseRequest(ApiModel):
    """An omitted field stays as it is, and null clears it. A cleared title is automatic again."""

    title: Title | None = None
    deadline: date | None = None
    follow_up_on: date | None = None


class SubmitCaseRequest(ApiModel):
    submitted_on: date
    reference: Reference | None = None
    proof_attachment_id: UUID | None = None
    follow_up_on: date | None = None


class StartProcedureRequest(ApiModel):
    """Names either a catalog procedure, or the reply whose own steps and fields are used."""

    procedure_code: ProcedureCode | None = None
    message_id: UUID | None = None

    @model_validator(mode="after")
    def check_single_source(self) -> Self:
        if (self.procedure_code is None) == (self.message_id is None):
            raise ValueError("exactly one of procedureCode and messageId is required")
        return self


class CaseResponse(ApiModel):
    """`nextStepIndex` equals `stepCount` when no step is left."""

    id: UUID
    user_id: UUID
    title: str
    procedure_code: str | None
    status: CaseStatus
    next_step_index: int
    next_step_title: str | None
    step_count: int
    done_step_count: int
    deadline: date | None
    is_deadline_met: bool
    submitted_on: date | None
    submission_reference: str | None
    proof_attachment_id: UUID | None
    follow_up_on: date | None
    created_at: datetime
    updated_at: datetime


class CaseDetailResponse(CaseResponse):
    steps: list[StepResponse]
    field_answers: list[FieldAnswerResponse]


class CasePageResponse(Page[CaseResponse]):
    pass
