from enum import StrEnum

from pasapas.catalog.records.base import CatalogRecord, Code, Conditions, LocalizedText


class PlanStage(StrEnum):
    """Sections of the arrival plan, in chronological order."""

    FIRST_WEEKS = "first_weeks"
    FIRST_MONTHS = "first_months"
    FIRST_YEAR = "first_year"


class DateRule(CatalogRecord):
    """A date calculated as the dossier date at `from_key`, plus `months`, plus `days`."""

    from_key: Code
    months: int = 0
    days: int = 0
    explanation: LocalizedText
    source_id: str


class PlanRule(CatalogRecord):
    when: Conditions = {}
    """Unlike other conditions, a key without a value does not match."""
    stage: PlanStage
    reason: LocalizedText
    opens: DateRule | None = None
    deadline: DateRule | None = None


class PlanQuestion(CatalogRecord):
    dossier_key: Code
    question: LocalizedText
    hint: LocalizedText
    when: Conditions = {}
