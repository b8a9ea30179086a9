"""Builds the prompt that asks for a letter's summary and actions."""

from datetime import date
from pathlib import Path

from pasapas.api_model import ApiModel
from pasapas.assistant.context import ConversationContext
from pasapas.assistant.gateway import Prompt
from pasapas.assistant.reference import LetterTemplateEntry, ReferenceEntry, TitleEntry
from pasapas.catalog.loader import load_catalog
from pasapas.language import Language
from pasapas.recognized_text import RecognizedPage
from pasapas.scans.model_output import LetterOutput
from pasapas.scans.page_text import list_model_lines
from pasapas.scans.results import LetterResult

LETTER_SCHEMA_NAME = "letter_summary"

_INSTRUCTIONS = Path(__file__).with_name("letter_instructions.txt").read_text(encoding="utf-8")


class LetterReference(ReferenceEntry):
    language: Language
    today: date
    procedure_index: list[TitleEntry]
    letter_templates: list[LetterTemplateEntry]
    forms: list[TitleEntry]


class KeyDateEntry(ApiModel):
    role: str
    date: str
    is_calculated: bool


class AmountEntry(ApiModel):
    kind: str
    eur: str
    payment_direction: str


class FactsEntry(ApiModel):
    """The facts as strings, which `call_model` redacts. Quotes are left out: trimming may cut an identifier in two."""

    sender_type: str
    letter_date: str | None
    request_kind: str
    deadline: str | None
    key_dates: list[KeyDateEntry]
    amounts: list[AmountEntry]
    serious_kind: str | None
    cautions: list[str]
    requested_document_codes: list[str]


class LetterUserData(ApiModel):
    lines: list[str]
    facts: FactsEntry


def build_letter_prompt(letter: LetterResult, pages: list[RecognizedPage], context: ConversationContext) -> Prompt:
    catalog = load_catalog(context.language)
    reference = {
        "language": context.language,
        "today": context.today,
        "procedure_index": catalog.procedures.values(),
        "letter_templates": catalog.letter_templates.values(),
        "forms": catalog.forms.values(),
    }
    return Prompt(
        schema_name=LETTER_SCHEMA_NAME,
        output_type=LetterOutput,
        instructions=_INSTRUCTIONS,
        reference=LetterReference.model_validate(reference),
        user_data=LetterUserData(lines=list_model_lines(pages, context.sensitive_values), facts=_build_facts(letter)),
    )


def _build_facts(letter: LetterResult) -> FactsEntry:
    facts = letter.facts
    return FactsEntry(
        sender_type=facts.sender_type,
        letter_date=_format_date(facts.letter_date) if facts.letter_date else None,
        request_kind=facts.request_kind,
        deadline=_format_date(letter.deadline) if letter.deadline else None,
        key_dates=[
            KeyDateEntry(role=key_date.role, date=_format_date(key_date.date), is_calculated=key_date.is_calculated)
            for key_date in facts.key_dates
        ],
        amounts=[
            AmountEntry(kind=amount.kind, eur=f"{amount.eur:.2f}", payment_direction=amount.payment_direction)
            for amount in facts.amounts
        ],
        serious_kind=facts.serious_kind,
        cautions=list(facts.cautions),
        requested_document_codes=facts.requested_document_codes,
    )


def _format_date(value: date) -> str:
    return f"{value:%d/%m/%Y}"
