from datetime import date

from pasapas.letters.facts import LetterFacts
from pasapas.recognized_text import RecognizedPage


def extract_letter_facts(pages: list[RecognizedPage], today: date, received_on: date | None = None) -> LetterFacts:
    """Read the facts of one letter. `received_on` is the start of the periods that count from receipt."""
    return LetterFacts()
