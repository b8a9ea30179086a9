from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime

from pasapas.api_model import ApiModel
from pasapas.catalog.records.dossier_key import ValueType
from pasapas.request_text import ValueText


class UpdateStepRequest(ApiModel):
    done: bool
    updated_at: AwareDatetime


class StepResponse(ApiModel):
    """`code` is null for a step that the model wrote, outside the catalog."""

    id: UUID
    case_id: UUID
    code: str | None
    index: int
    title: str
    detail: str
    done: bool
    updated_at: datetime


class SaveFieldAnswerRequest(ApiModel):
    """A confirmed null value is a field left blank on purpose."""

    value: ValueText | None
    confirmed: bool
    updated_at: AwareDatetime


class FieldAnswerResponse(ApiModel):
    """`fieldId` is null for a field that the model wrote, outside the catalog. `index` counts across the case."""

    id: UUID
    case_id: UUID
    step_id: UUID
    field_id: str | None
    index: int
    official_label: str
    box_code: str | None
    meaning: str
    value_type: ValueType
    dossier_key: str | None
    sensitive: bool
    value: str | None
    confirmed: bool
    updated_at: datetime
