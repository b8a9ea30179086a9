"""The catalog entries that ground a chat reply, as the model reads them."""

from datetime import date

from pydantic import ConfigDict

from pasapas.api_model import ApiModel, Euros
from pasapas.assistant.reply import ReferralReason
from pasapas.catalog.records.dossier_key import ValueType
from pasapas.catalog.search.passage_search import Passage
from pasapas.language import Language


class ReferenceEntry(ApiModel):
    """The attributes of a catalog record that the model needs."""

    model_config = ConfigDict(from_attributes=True)


class TitleEntry(ReferenceEntry):
    code: str
    title: str


class OfficeEntry(ReferenceEntry):
    name: str
    url: str


class SourceEntry(ReferenceEntry):
    id: str
    title: str
    updated_on: date


class FeeEntry(ReferenceEntry):
    label: str
    eur: Euros
    source_id: str


class StepEntry(TitleEntry):
    detail: str
    warning: str | None
    url: str | None
    term_keys: list[str]


class DocumentEntry(ReferenceEntry):
    code: str
    name: str
    accepted: str
    note: str | None
    required: bool
    max_age_months: int | None
    needs_sworn_translation: bool
    needs_apostille: bool


class ProcedureEntry(TitleEntry):
    summary: str
    audience: str
    exclusions: str
    office: OfficeEntry
    cost: str
    fees: list[FeeEntry]
    deadline_rule: str
    steps: list[StepEntry]
    documents: list[DocumentEntry]
    mistakes: list[str]
    after_submission: str
    without_response: str
    form_codes: list[str]
    term_keys: list[str]
    letter_template_codes: list[str]
    sources: list[SourceEntry]


class OptionEntry(ReferenceEntry):
    value: str
    label: str


class FieldEntry(ReferenceEntry):
    id: str
    official_label: str
    box_code: str | None
    meaning: str
    tip: str | None
    options: list[OptionEntry]
    dossier_key: str | None
    term_keys: list[str]


class TermEntry(ReferenceEntry):
    key: str
    term: str
    explanation: str


class DossierKeyEntry(ReferenceEntry):
    key: str
    label: str
    value_type: ValueType
    options: list[OptionEntry]


class LetterTemplateEntry(TitleEntry):
    purpose: str


class ConversationReference(ReferenceEntry):
    language: Language
    today: date
    procedure_index: list[TitleEntry]
    dossier_keys: list[DossierKeyEntry]
    letter_templates: list[LetterTemplateEntry]
    procedures: list[ProcedureEntry]
    fields: list[FieldEntry]
    terms: list[TermEntry]
    case_procedure_code: str | None
    matched_procedure_code: str | None
    is_follow_up: bool
    best_passages: list[Passage]
    referral: ReferralReason | None
