"""Finds the supporting documents that a letter asks for."""

from pasapas.letters.cues import load_cues
from pasapas.letters.letter_text import LetterText, Span
from pasapas.letters.tokens import BULLETS

DOCUMENT_CUES = load_cues("documents")
_CUES = load_cues("document_requests")


def find_requested_document_codes(letter: LetterText) -> list[str]:
    """Return catalog document codes in reading order. Of overlapping names, the longer one counts."""
    if not _CUES["request"].occurs_in(letter.text):
        return []
    mentions = [(span, code) for code, cue in DOCUMENT_CUES.items() for span in letter.find_spans(cue.pattern)]
    codes = []
    previous_end = 0
    for span, code in sorted(mentions, key=lambda mention: (mention[0].start, -mention[0].end)):
        if span.start >= previous_end and _is_requested(span):
            codes.append(code)
        previous_end = max(previous_end, span.end)
    return list(dict.fromkeys(codes))


def _is_requested(span: Span) -> bool:
    if _CUES["subject_prefix"].is_suffix_of(span.before) or _CUES["not_a_request"].occurs_in(span.before):
        return False
    is_list_item = span.sentence.startswith(tuple(BULLETS)) or span.sentence[:1].isdigit()
    if is_list_item or _CUES["list_introduction"].occurs_in(span.lead_in.rpartition(". ")[2]):
        return _CUES["request"].occurs_in(span.lead_in + span.before)
    return _CUES["request"].occurs_in(span.before)
