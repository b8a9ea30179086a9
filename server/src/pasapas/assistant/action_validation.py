"""Turns the model's proposals into action cards, dropping those that the catalog or the case does not back."""

from dataclasses import dataclass

from pasapas.assistant import actions, output
from pasapas.assistant.context import ConversationContext
from pasapas.assistant.deadlines import is_supported_deadline
from pasapas.assistant.redaction import REDACTION_PLACEHOLDER
from pasapas.assistant.reply import ReplyStep
from pasapas.assistant.written_dates import parse_written_date
from pasapas.catalog.catalog import Catalog
from pasapas.catalog.records.dossier_key import DossierKey
from pasapas.catalog.records.procedure import Procedure
from pasapas.dossier.validation import validate_value
from pasapas.dossier.validation_result import ValidationStatus
from pasapas.language import Language

_MAX_ACTION_COUNT = 4
_MAX_DOSSIER_VALUE_LENGTH = 200
_UNKNOWN_FORM_LABELS = {Language.EN: "Paper form", Language.FR: "Formulaire papier"}


@dataclass(frozen=True)
class ActionValidator:
    context: ConversationContext
    catalog: Catalog
    procedure: Procedure | None
    """The procedure that the reply is about."""
    reply_steps: list[ReplyStep]

    def build_actions(self, proposals: list[output.ActionProposal]) -> list[actions.Action]:
        accepted: list[actions.Action] = []
        for proposal in proposals:
            action = self._build_action(proposal)
            if action and action not in accepted:
                accepted.append(action)
        return accepted[:_MAX_ACTION_COUNT]

    def _build_action(self, proposal: output.ActionProposal) -> actions.Action | None:
        match proposal:
            case output.StartProcedureProposal():
                return self._build_start_procedure(proposal)
            case output.OpenFormLensProposal():
                return self._build_open_form_lens(proposal)
            case output.AddToDossierProposal():
                return self._build_add_to_dossier(proposal)
            case output.MarkStepDoneProposal():
                return self._build_mark_step_done(proposal)
            case output.SetDeadlineProposal():
                return self._build_set_deadline(proposal)
            case output.WriteLetterProposal():
                return self._build_write_letter(proposal)

    def _build_start_procedure(self, proposal: output.StartProcedureProposal) -> actions.Action | None:
        code = proposal.procedure_code
        payload = actions.StartProcedurePayload(
            procedure_code=code, existing_case_id=self.context.open_case_ids.get(code or "")
        )
        if code is None and self.reply_steps:
            return actions.StartProcedureAction(label=self.reply_steps[0].title, payload=payload)
        if code in self.catalog.procedures:
            return actions.StartProcedureAction(label=self.catalog.procedures[code].title, payload=payload)
        return None

    def _build_open_form_lens(self, proposal: output.OpenFormLensProposal) -> actions.Action:
        """Form Lens also reads forms outside the catalog, so an unknown code is cleared and the card is kept."""
        form = self.catalog.forms.get(proposal.form_code or "")
        return actions.OpenFormLensAction(
            label=form.short_title if form else _UNKNOWN_FORM_LABELS[self.context.language],
            payload=actions.OpenFormLensPayload(form_code=form.code if form else None),
        )

    def _build_add_to_dossier(self, proposal: output.AddToDossierProposal) -> actions.Action | None:
        definition = self.catalog.dossier_keys.get(proposal.dossier_key)
        if definition is None or definition.parts:
            return None
        value = _normalize_dossier_value(proposal.value or "", definition)
        payload = actions.AddToDossierPayload(dossier_key=definition.key, value=value)
        return actions.AddToDossierAction(label=definition.label, payload=payload)

    def _build_mark_step_done(self, proposal: output.MarkStepDoneProposal) -> actions.Action | None:
        step = next((step for step in self.context.case.steps if step.id == proposal.step_id), None)
        if step is None or step.done:
            return None
        return actions.MarkStepDoneAction(label=step.title, payload=actions.MarkStepDonePayload(step_id=step.id))

    def _build_set_deadline(self, proposal: output.SetDeadlineProposal) -> actions.Action | None:
        if not is_supported_deadline(proposal.deadline, self.context, self.procedure):
            return None
        payload = actions.SetDeadlinePayload(deadline=proposal.deadline)
        return actions.SetDeadlineAction(label=f"{proposal.deadline:%d/%m/%Y}", payload=payload)

    def _build_write_letter(self, proposal: output.WriteLetterProposal) -> actions.Action | None:
        template = self.catalog.letter_templates.get(proposal.letter_template_code)
        if template is None:
            return None
        payload = actions.WriteLetterPayload(letter_template_code=template.code)
        return actions.WriteLetterAction(label=template.title, payload=payload)


def _normalize_dossier_value(proposed_value: str, definition: DossierKey) -> str | None:
    """Return None, which makes the app ask the user, for a value that is redacted or invalid."""
    value = " ".join(proposed_value.split())
    is_redacted = REDACTION_PLACEHOLDER.strip("[]") in value.lower()
    if is_redacted or not value.isprintable() or len(value) > _MAX_DOSSIER_VALUE_LENGTH:
        return None
    has_month_name = any(map(str.isalpha, value))
    if has_month_name and (written_date := parse_written_date(value)):
        value = f"{written_date:%d/%m/%Y}"
    result = validate_value(definition.value_type, value, definition.options)
    return None if result.status is ValidationStatus.INVALID else result.value
