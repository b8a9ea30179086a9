from bisect import bisect_right

from pasapas.letters.facts import Evidence
from pasapas.letters.letter_text import LetterText, Span
from pasapas.recognized_text import Rectangle

MAX_CHARACTERS_BEFORE = 150
MAX_CHARACTERS_AFTER = 90


def build_evidence(letter: LetterText, span: Span) -> Evidence:
    """Quote the printed sentence around `span`, on the page where `span` starts. An ellipsis marks each cut."""

    def get_token_index(offset: int) -> int:
        return bisect_right(letter.token_starts, offset) - 1

    sentence_start, _ = letter.get_bounds(letter.sentence_starts, span.start)
    _, sentence_end = letter.get_bounds(letter.sentence_starts, span.end - 1)
    first_index = get_token_index(max(sentence_start, span.start - MAX_CHARACTERS_BEFORE))
    last_index = get_token_index(min(sentence_end, span.end + MAX_CHARACTERS_AFTER) - 1)
    tokens = letter.tokens[first_index : last_index + 1]
    prefix = "… " if first_index > get_token_index(sentence_start) else ""
    suffix = " …" if last_index < get_token_index(sentence_end - 1) else ""

    page_index = letter.tokens[get_token_index(span.start)].page_index
    blocks = {id(token.block): token.block for token in tokens if token.page_index == page_index}
    return Evidence(
        quote=prefix + " ".join(token.printed for token in tokens) + suffix,
        page_index=page_index,
        regions=[Rectangle(x=block.x, y=block.y, w=block.w, h=block.h) for block in blocks.values()],
    )
