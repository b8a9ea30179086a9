"""What the model is asked to write about a scan. Nothing in it is trusted."""

from typing import TypeVar

from pydantic import OnErrorOmit, ValidationError

from pasapas.api_model import ApiModel
from pasapas.assistant.model import AssistantUnavailableError
from pasapas.assistant.output import OpenFormLensProposal, StartProcedureProposal, WriteLetterProposal
from pasapas.assistant.parsing import extract_json_object

LetterActionProposal = StartProcedureProposal | WriteLetterProposal | OpenFormLensProposal


class LetterOutput(ApiModel):
    summary: str
    actions: list[OnErrorOmit[LetterActionProposal]] = []


class FieldProposal(ApiModel):
    line_number: int
    explanation: str
    dossier_key: str | None = None


class FormOutput(ApiModel):
    fields: list[OnErrorOmit[FieldProposal]]


OutputT = TypeVar("OutputT", LetterOutput, FormOutput)


def parse_scan_output(raw_output: str, output_type: type[OutputT]) -> OutputT:
    try:
        return output_type.model_validate_json(extract_json_object(raw_output))
    except ValidationError:
        raise AssistantUnavailableError(f"model output is not a valid {output_type.__name__}") from None
