from datetime import date

from evals.letters.pages import build_pages
from pasapas.letters.extraction import extract_letter_facts

TODAY = date(2027, 3, 4)


def extract_from_text(text, received_on=None):
    return extract_letter_facts(build_pages(text), TODAY, received_on)


def extract_from_body(body, letterhead="CAF du Rhône", footer="", received_on=None):
    """Extract the facts of a letter dated 1 March 2027."""
    text = f"{letterhead}\nLyon, le 1er mars 2027\n\nMadame,\n{body}\nVeuillez agréer nos salutations.\n{footer}"
    return extract_from_text(text, received_on)
