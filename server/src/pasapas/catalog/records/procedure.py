from enum import StrEnum

from pydantic import Field

from pasapas.api_model import Euros
from pasapas.catalog.records.base import CatalogRecord, Code, Conditions, HttpsUrl, LocalizedText, Source
from pasapas.catalog.records.document import DocumentRequirement
from pasapas.catalog.records.form import FieldDefinition
from pasapas.catalog.records.plan import PlanRule


class Topic(StrEnum):
    RESIDENCE = "residence"
    TAX = "tax"
    HEALTH = "health"
    HOUSING = "housing"
    FAMILY = "family"
    DRIVING = "driving"
    WORK_AND_MONEY = "work_and_money"


class Office(CatalogRecord):
    name: LocalizedText
    url: HttpsUrl


class Fee(CatalogRecord):
    label: LocalizedText
    eur: Euros
    source_id: str
    """The amount is shown "as of" this source's update date."""
    when: Conditions = {}


class StepDefinition(CatalogRecord):
    code: Code
    """Unique within the procedure. Stored steps refer to it, so it never changes."""
    title: LocalizedText
    detail: LocalizedText
    warning: LocalizedText | None = None
    """Shown before an irreversible or costly action."""
    url: HttpsUrl | None = None
    field_ids: list[Code] = []
    term_keys: list[Code] = []
    when: Conditions = {}


class Procedure(CatalogRecord):
    code: Code
    topic: Topic
    title: LocalizedText
    summary: LocalizedText
    keywords: LocalizedText
    audience: LocalizedText
    exclusions: LocalizedText
    office: Office
    cost: LocalizedText
    fees: list[Fee] = []
    deadline_rule: LocalizedText
    steps: list[StepDefinition] = Field(min_length=1)
    fields: list[FieldDefinition] = []
    """Fields of an online service. Those of a paper form are defined by the form."""
    documents: list[DocumentRequirement] = []
    mistakes: list[LocalizedText] = Field(min_length=1)
    after_submission: LocalizedText
    without_response: LocalizedText
    form_codes: list[Code] = []
    term_keys: list[Code] = []
    letter_template_codes: list[Code] = []
    related_procedure_codes: list[Code] = []
    plan_rules: list[PlanRule] = []
    """The first rule that matches puts the procedure in the arrival plan."""
    sources: list[Source] = Field(min_length=1)
