"""Reads periods as a letter or its summary writes them, such as "trente (30) jours" or "two months"."""

import re

from dateutil.relativedelta import relativedelta

from pasapas.letters.french_numbers import NUMBER_IN_WORDS, parse_number

_ENGLISH_UNITS = (
    "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen "
    "eighteen nineteen"
)
_ENGLISH_TENS = "twenty thirty forty fifty sixty seventy eighty ninety"
_VALUES_BY_ENGLISH_WORD = {
    **{word: value for value, word in enumerate(_ENGLISH_UNITS.split(), start=1)},
    **{word: value * 10 for value, word in enumerate(_ENGLISH_TENS.split(), start=2)},
}
_ENGLISH_WORD = rf"(?:{'|'.join(_VALUES_BY_ENGLISH_WORD)})"

_DURATIONS_BY_UNIT = {
    **dict.fromkeys(["hour", "heure", "h"], relativedelta(hours=1)),
    **dict.fromkeys(["day", "jour", "j"], relativedelta(days=1)),
    **dict.fromkeys(["week", "semaine"], relativedelta(weeks=1)),
    **dict.fromkeys(["month", "mois"], relativedelta(months=1)),
    **dict.fromkeys(["year", "annee", "an"], relativedelta(years=1)),
}
_REPLACEMENTS_BY_IDIOM = {
    r"\bhuitaine\b": "8 jours",
    r"\bquinzaine\b": "15 jours",
    r"\bfortnight\b": "14 days",
    r"\bdans l[ea] (?=mois|semaine)": "1 ",
    # Without its leading word, "a month" is a rate, as in "€50 a month".
    r"\b(?:within|in|for|of|after|have|has|only) a ": "1 ",
}
_PERIOD_PATTERN = re.compile(
    rf"(?<!\d[,./])\b(?:(?P<english>{_ENGLISH_WORD}(?:[ -]{_ENGLISH_WORD})?)|(?P<count>\d{{1,3}}|{NUMBER_IN_WORDS}))"
    r"[ -]?(?:\([\w -]{1,25}\) )?(?:(?:calendar|working|business|clear|full|more|prochaine?s) )?"
    rf"(?P<unit>{'|'.join(_DURATIONS_BY_UNIT)})s?\b"
)


def find_periods(folded_text: str) -> set[relativedelta]:
    """Return the periods in `folded_text`, the output of `fold_text`. "48 hours" equals "2 days"."""
    for idiom, replacement in _REPLACEMENTS_BY_IDIOM.items():
        folded_text = re.sub(idiom, replacement, folded_text)
    matches = _PERIOD_PATTERN.finditer(folded_text)
    periods = {_DURATIONS_BY_UNIT[match["unit"]] * _parse_count(match) for match in matches}
    # Less than a day is a time of day, as in "à 10 heures".
    return {period for period in periods if period.days or period.months or period.years}


def _parse_count(match: re.Match[str]) -> int:
    if match["english"]:
        return sum(_VALUES_BY_ENGLISH_WORD[word] for word in re.split("[ -]", match["english"]))
    return parse_number(match["count"])
