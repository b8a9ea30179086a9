"""What the model is asked to write for a chat message. Nothing in it is trusted."""

from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import OnErrorOmit

from pasapas.api_model import ApiModel
from pasapas.assistant.reply import ReferralReason, ReplyField, ReplyStep


class StartProcedureProposal(ApiModel):
    type: Literal["start_procedure"]
    procedure_code: str | None


class OpenFormLensProposal(ApiModel):
    type: Literal["open_form_lens"]
    form_code: str | None = None


class AddToDossierProposal(ApiModel):
    type: Literal["add_to_dossier"]
    dossier_key: str
    value: str | None = None


class MarkStepDoneProposal(ApiModel):
    type: Literal["mark_step_done"]
    step_id: UUID


class SetDeadlineProposal(ApiModel):
    type: Literal["set_deadline"]
    deadline: date


class WriteLetterProposal(ApiModel):
    type: Literal["write_letter"]
    letter_template_code: str


ActionProposal = (
    StartProcedureProposal
    | OpenFormLensProposal
    | AddToDossierProposal
    | MarkStepDoneProposal
    | SetDeadlineProposal
    | WriteLetterProposal
)


class ConversationOutput(ApiModel):
    text: str
    procedure_code: str | None = None
    source_ids: list[str] = []
    actions: list[OnErrorOmit[ActionProposal]] = []
    term_refs: list[str] = []
    referral: ReferralReason | None = None
    steps: list[ReplyStep] | None = None
    fields: list[OnErrorOmit[ReplyField]] | None = None
    deadline: str | None = None
