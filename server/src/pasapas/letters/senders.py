"""Identifies the sender. The letterhead decides, since a letter's body often names other offices."""

from collections import Counter

from pasapas.letters.cues import load_cues
from pasapas.letters.facts import SenderType
from pasapas.letters.letter_text import LetterText

LETTERHEAD_SCORE = 10
COMPANY_SCORE = 8
SIGNATURE_SCORE = 3
BODY_SCORE = 1
VOCABULARY_SCORE = 2
MAX_VOCABULARY_TERM_COUNT = 3
MIN_SCORE = 3

_NAMES = load_cues("sender_names")
_VOCABULARY = load_cues("sender_vocabulary")
_CUES = load_cues("letterhead")


def identify_sender(letter: LetterText) -> SenderType:
    subject = _CUES["subject_label"].pattern.search(letter.text, 0, letter.body_start)
    letterhead_end = subject.start() if subject else letter.body_start
    mentions = sorted(
        (match.start(), -match.end(), sender)
        for sender, cue in _NAMES.items()
        for match in cue.pattern.finditer(letter.text)
        if not _CUES["not_a_sender_prefix"].is_suffix_of(letter.text[max(0, match.start() - 30) : match.start()])
    )

    scores: Counter[str] = Counter()
    for start, _, sender in mentions:
        scores[sender] = max(scores[sender], SIGNATURE_SCORE if start >= letter.body_end else BODY_SCORE)
    if mentions and mentions[0][0] < letterhead_end:
        scores[mentions[0][2]] = LETTERHEAD_SCORE
    elif _CUES["company_form"].occurs_in(letter.text[:letterhead_end]):
        scores[SenderType.OTHER] = COMPANY_SCORE
        scores[SenderType.LANDLORD] = scores[SenderType.BANK] = COMPANY_SCORE - MIN_SCORE
    for sender, cue in _VOCABULARY.items():
        terms = {match[0] for match in cue.pattern.finditer(letter.text)}
        scores[sender] += VOCABULARY_SCORE * min(len(terms), MAX_VOCABULARY_TERM_COUNT)

    [(sender, score)] = scores.most_common(1)
    # The tax administration also collects fines, under its own letterhead.
    if sender == SenderType.TAX_OFFICE and _CUES["fine_collection"].occurs_in(letter.text[: letter.body_end]):
        return SenderType.FINES_AGENCY
    return SenderType(sender) if score >= MIN_SCORE else SenderType.OTHER
