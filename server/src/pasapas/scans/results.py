"""What is stored about a form or a letter once it has been analysed."""

from datetime import date

from pasapas.api_model import ApiModel
from pasapas.assistant.actions import Action
from pasapas.forms.outline import Outline
from pasapas.language import Language
from pasapas.letters.facts import LetterFacts


class BoxOption(Outline):
    """The box to tick for `value`. A lone tick box has the single value `yes`."""

    value: str


class FormBox(ApiModel):
    key: str
    """Identifies the box when a later analysis renumbers it: its field id, or `line:<block index>`."""
    rectangle: Outline
    field_label: str
    explanation: dict[Language, str]
    dossier_key: str | None
    box_code: str | None = None
    field_id: str | None = None
    options: list[BoxOption] = []


class FormResult(ApiModel):
    form_code: str | None = None
    """None on a form that has no template."""
    form_page: int | None = None
    quarter_turns: int = 0
    needs_year_confirmation: bool = False
    needs_model_call: bool = False
    boxes: list[FormBox] = []
    """In reading order."""


class LetterResult(ApiModel):
    facts: LetterFacts = LetterFacts()
    term_refs: list[str] = []
    summary: str | None = None
    actions: list[Action] = []

    # Set by the user.
    received_on: date | None = None
    is_deadline_corrected: bool = False
    corrected_deadline: date | None = None
    is_marked_genuine: bool = False

    @property
    def is_suspected_scam(self) -> bool:
        return bool(self.facts.scam_reasons) and not self.is_marked_genuine

    @property
    def visible_facts(self) -> LetterFacts:
        """The facts without anything that a suspected scam claims or demands."""
        if not self.is_suspected_scam:
            return self.facts
        return LetterFacts(letter_date=self.facts.letter_date, scam_reasons=self.facts.scam_reasons)

    @property
    def visible_actions(self) -> list[Action]:
        return [] if self.is_suspected_scam else self.actions

    @property
    def deadline(self) -> date | None:
        if self.is_suspected_scam:
            return None
        if self.is_deadline_corrected:
            return self.corrected_deadline
        return self.facts.deadline.date if self.facts.deadline else None

    @property
    def needs_model_call(self) -> bool:
        """A suspected scam never reaches the model, which could repeat its demand."""
        return self.summary is None and not self.is_suspected_scam
