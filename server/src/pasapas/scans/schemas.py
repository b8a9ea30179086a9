from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from pasapas.api_model import ApiModel
from pasapas.assistant.actions import Action
from pasapas.assistant.reply import Referral
from pasapas.forms.outline import Outline
from pasapas.letters.facts import Caution, Evidence, KeyDate, LetterAmount, ScamFinding, SenderType, SeriousKind
from pasapas.pagination import Page
from pasapas.recognized_text import RecognizedPage
from pasapas.request_text import ValueText
from pasapas.scans.models import ScanKind, ScanStatus
from pasapas.scans.results import BoxOption

MAX_PAGE_COUNT = 5

AttachmentIds = Annotated[list[UUID], Field(max_length=MAX_PAGE_COUNT)]
"""The photos in page order."""


class CreateScanRequest(ApiModel):
    id: UUID
    kind: ScanKind
    case_id: UUID | None = None
    attachment_ids: AttachmentIds = []
    pages: list[RecognizedPage] = Field(min_length=1, max_length=MAX_PAGE_COUNT)

    @model_validator(mode="after")
    def check_form_page_count(self) -> Self:
        if self.kind is ScanKind.FORM and len(self.pages) != 1:
            raise ValueError(f"a form scan must have 1 page, got {len(self.pages)}")
        return self


class UpdateScanRequest(ApiModel):
    """An omitted field stays as it is. Null clears `caseId`, `deadline` and `receivedOn`.

    `isYearConfirmed` applies to forms: false means that the paper is another year's, so it is read as an unknown form.
    `deadline`, `receivedOn` and `isMarkedGenuine` apply to letters.
    """

    attachment_ids: AttachmentIds | None = None
    case_id: UUID | None = None
    is_year_confirmed: bool | None = None
    deadline: date | None = None
    received_on: date | None = None
    is_marked_genuine: bool | None = None


class SaveScanBoxRequest(ApiModel):
    done: bool
    value: ValueText | None
    updated_at: AwareDatetime


class ScanPageSize(ApiModel):
    width: int
    height: int


class ScanBoxResponse(Outline):
    """`n` counts from 1 in reading order. On an unknown form, `fieldId` is null and the rectangle marks the label."""

    n: int
    field_label: str
    explanation: str
    suggested_value: str | None
    dossier_key: str | None
    box_code: str | None
    field_id: str | None
    options: list[BoxOption]
    value: str | None
    done: bool
    updated_at: datetime


class ScanAmountResponse(LetterAmount):
    label: str


class ScamWarning(ApiModel):
    reasons: list[ScamFinding]


class ScanSummaryResponse(ApiModel):
    id: UUID
    kind: ScanKind
    case_id: UUID | None
    form_code: str | None
    form_page: int | None
    sender_type: SenderType | None
    letter_date: date | None
    deadline: date | None
    created_at: datetime


class ScanResponse(ScanSummaryResponse):
    """The other kind's fields are null, empty or false.

    `scamWarning` remains after `isMarkedGenuine`. After a correction, `deadlineSource` remains the date that was read.
    """

    user_id: UUID
    status: ScanStatus
    is_assistant_unavailable: bool
    attachment_ids: list[UUID]
    pages: list[ScanPageSize]
    ocr_text: str

    boxes: list[ScanBoxResponse]
    quarter_turns: int
    needs_year_confirmation: bool

    summary: str | None
    actions: list[Action]
    deadline_source: KeyDate | None
    is_deadline_corrected: bool
    unresolved_period: Evidence | None
    received_on: date | None
    key_dates: list[KeyDate]
    amounts: list[ScanAmountResponse]
    reference: str | None
    serious_kind: SeriousKind | None
    referral: Referral | None
    cautions: list[Caution]
    term_refs: list[str]
    requested_document_codes: list[str]
    scam_warning: ScamWarning | None
    is_marked_genuine: bool


class ScanPageResponse(Page[ScanSummaryResponse]):
    pass
