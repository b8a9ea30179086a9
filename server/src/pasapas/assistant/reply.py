"""A validated reply, ready to be stored."""

from datetime import date
from enum import StrEnum

from pasapas.api_model import ApiModel
from pasapas.assistant.actions import Action
from pasapas.catalog.records.base import Source


class ReferralReason(StrEnum):
    LEGAL_DISPUTE = "legal_dispute"
    UNCERTAIN = "uncertain"
    URGENT = "urgent"


class Referral(ApiModel):
    reason: ReferralReason
    help_service_codes: list[str]


class ReplyStep(ApiModel):
    """A step that the model wrote for a procedure outside the catalog."""

    title: str
    detail: str


class ReplyField(ApiModel):
    """A field that the model wrote for a procedure outside the catalog."""

    step_index: int
    """Zero-based index into the reply's steps."""
    official_label: str
    meaning: str
    box_code: str | None = None
    dossier_key: str | None = None


class AssistantReply(ApiModel):
    text: str
    actions: list[Action] = []
    term_refs: list[str] = []
    sources: list[Source] = []
    referral: Referral | None = None
    steps: list[ReplyStep] = []
    fields: list[ReplyField] = []
    deadline: date | None = None
    """The date of the reply's `set_deadline` action. The case changes only when the user taps it."""
    procedure_code: str | None = None
    """The catalog procedure that the reply is about. It gives a new case its title."""
