from pasapas.assistant.redaction import REDACTION_PLACEHOLDER
from pasapas.cases.models import Case
from pasapas.catalog.loader import load_catalog
from pasapas.language import Language

MAX_TITLE_LENGTH = 80
MAX_OPENING_WORDS_LENGTH = 50

_VALUE_MASK = "••••"
_DEFAULT_TITLES = {Language.EN: "New case", Language.FR: "Nouvelle démarche"}


def get_case_title(case: Case, language: Language) -> str:
    """Return the user's own title, else the procedure's in `language`, else the first message's opening words."""
    if case.custom_title:
        return case.custom_title
    if procedure := load_catalog(language).procedures.get(case.procedure_code or case.suggested_procedure_code or ""):
        return shorten_text(procedure.title, MAX_TITLE_LENGTH)
    return case.opening_words or _DEFAULT_TITLES[language]


def extract_opening_words(redacted_text: str) -> str:
    """Take a message after redaction, since the app shows titles unmasked."""
    masked_text = redacted_text.replace(REDACTION_PLACEHOLDER, _VALUE_MASK)
    return shorten_text(" ".join(masked_text.split()), MAX_OPENING_WORDS_LENGTH)


def shorten_text(text: str, max_length: int) -> str:
    """Cut `text` after a whole word. Unlike `textwrap.shorten`, keep the start of text that has no spaces."""
    if len(text) <= max_length:
        return text
    return text[:max_length].rsplit(" ", 1)[0][: max_length - 1] + "…"
