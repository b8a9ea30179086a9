import unicodedata

_REPLACEMENTS = str.maketrans({"œ": "oe", "æ": "ae", "’": "'", "‘": "'"})


def fold_text(text: str) -> str:
    """Return `text` in lower case, without accents, ligatures, no-break spaces or typographic apostrophes."""
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFKD", text.casefold().translate(_REPLACEMENTS))
    return "".join(character for character in decomposed if not unicodedata.combining(character))
