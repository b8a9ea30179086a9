"""The action cards of a reply. `label` names the object; the app prints the verb."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pasapas.api_model import ApiModel


class BaseAction(ApiModel):
    label: str
    done: bool = False


class StartProcedurePayload(ApiModel):
    procedure_code: str | None
    """None starts the reply's own steps, which are outside the catalog."""
    existing_case_id: UUID | None = None
    """The case to resume when the procedure is already open."""


class StartProcedureAction(BaseAction):
    type: Literal["start_procedure"] = "start_procedure"
    payload: StartProcedurePayload


class OpenFormLensPayload(ApiModel):
    form_code: str | None


class OpenFormLensAction(BaseAction):
    type: Literal["open_form_lens"] = "open_form_lens"
    payload: OpenFormLensPayload


class AddToDossierPayload(ApiModel):
    dossier_key: str
    value: str | None
    """None makes the app ask for the value."""


class AddToDossierAction(BaseAction):
    type: Literal["add_to_dossier"] = "add_to_dossier"
    payload: AddToDossierPayload


class MarkStepDonePayload(ApiModel):
    step_id: UUID


class MarkStepDoneAction(BaseAction):
    type: Literal["mark_step_done"] = "mark_step_done"
    payload: MarkStepDonePayload


class SetDeadlinePayload(ApiModel):
    deadline: date


class SetDeadlineAction(BaseAction):
    type: Literal["set_deadline"] = "set_deadline"
    payload: SetDeadlinePayload


class WriteLetterPayload(ApiModel):
    letter_template_code: str


class WriteLetterAction(BaseAction):
    type: Literal["write_letter"] = "write_letter"
    payload: WriteLetterPayload


Action = Annotated[
    StartProcedureAction
    | OpenFormLensAction
    | AddToDossierAction
    | MarkStepDoneAction
    | SetDeadlineAction
    | WriteLetterAction,
    Field(discriminator="type"),
]
