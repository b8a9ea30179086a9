from pasapas.catalog.loader import load_catalog
from pasapas.catalog.records.procedure import StepDefinition
from pasapas.language import Language
from pasapas.steps.models import FieldAnswer, Step
from pasapas.steps.schemas import FieldAnswerResponse, StepResponse
from pasapas.steps.sensitivity import is_answer_sensitive


def find_step_definition(
    procedure_code: str | None, step_code: str | None, language: Language
) -> StepDefinition | None:
    procedure = load_catalog(language).procedures.get(procedure_code or "")
    if procedure is None:
        return None
    return next((definition for definition in procedure.steps if definition.code == step_code), None)


def build_step_response(step: Step, procedure_code: str | None, language: Language) -> StepResponse:
    definition = find_step_definition(procedure_code, step.code, language) or step
    return StepResponse(
        id=step.id,
        case_id=step.case_id,
        code=step.code,
        index=step.index,
        title=definition.title,
        detail=definition.detail,
        done=step.done,
        updated_at=step.updated_at,
    )


def build_field_answer_response(answer: FieldAnswer, language: Language) -> FieldAnswerResponse:
    definition = load_catalog(language).fields.get(answer.field_id or "") or answer
    return FieldAnswerResponse(
        id=answer.id,
        case_id=answer.case_id,
        step_id=answer.step_id,
        field_id=answer.field_id,
        index=answer.index,
        official_label=definition.official_label,
        box_code=definition.box_code,
        meaning=definition.meaning,
        value_type=answer.value_type,
        dossier_key=answer.dossier_key,
        sensitive=is_answer_sensitive(answer),
        value=answer.value,
        confirmed=answer.confirmed,
        updated_at=answer.updated_at,
    )
