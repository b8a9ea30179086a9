"""Runs the extractor on labelled letters, and reduces its facts to what the user would see."""

import time
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from pathlib import Path

import yaml
from pydantic import BaseModel

from evals.letters.pages import build_pages
from pasapas.letters.extraction import extract_letter_facts
from pasapas.letters.facts import LetterFacts, PaymentDirection, SenderType

DELIVERY_DELAY = timedelta(days=3)
TODAY_WITHOUT_LETTER_DATE = date(2027, 12, 31)


class Amount(BaseModel):
    eur: Decimal
    direction: PaymentDirection


class Labels(BaseModel):
    sender_type: SenderType
    letter_date: date | None
    deadline: date | None = None
    amount: Amount | None = None
    is_scam: bool = False
    is_serious: bool = False


class LabelledLetter(Labels):
    id: str | int
    text: str


@dataclass(frozen=True)
class Result:
    expected: LabelledLetter
    actual: Labels
    duration_ms: float


def load_letters(paths: list[Path]) -> list[LabelledLetter]:
    return [LabelledLetter(**item) for path in paths for item in yaml.load(path.read_bytes(), yaml.CSafeLoader)]


def evaluate_letter(letter: LabelledLetter) -> Result:
    pages = build_pages(letter.text)
    today = letter.letter_date + DELIVERY_DELAY if letter.letter_date else TODAY_WITHOUT_LETTER_DATE
    # Processor time, unlike elapsed time, does not depend on the machine's other load.
    start_time = time.process_time()
    facts = extract_letter_facts(pages, today)
    return Result(letter, _get_visible_labels(facts), (time.process_time() - start_time) * 1000)


def _get_visible_labels(facts: LetterFacts) -> Labels:
    if facts.scam_reasons:
        return Labels(sender_type=SenderType.OTHER, letter_date=facts.letter_date, is_scam=True)
    amounts = [Amount(eur=amount.eur, direction=amount.payment_direction) for amount in facts.amounts]
    return Labels(
        sender_type=facts.sender_type,
        letter_date=facts.letter_date,
        deadline=facts.deadline.date if facts.deadline else None,
        amount=amounts[0] if amounts else None,
        is_serious=facts.serious_kind is not None,
    )
