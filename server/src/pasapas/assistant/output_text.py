"""Makes text that a model wrote safe to store and show."""

import re

from pasapas.assistant.redaction import REDACTION_PLACEHOLDER
from pasapas.catalog.search.links import LINK_PATTERN, is_catalog_link

MAX_OUTPUT_TEXT_LENGTH = 6000

_REMOVED_LINK = "[…]"
_MASKED_VALUE = "••••"
# PostgreSQL rejects NUL and lone surrogates, and invisible characters can disguise a link.
_INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0b-\x1f\x7f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ud800-\udfff]"
)
_MARKDOWN_LINK = re.compile(r"\[([^\[\]]+)\]\((\S+)\)")


def clean_output_text(text: str) -> str:
    """Return `text` as plain text without control characters or links from outside the catalog."""
    text = _INVISIBLE_CHARACTERS.sub("", text[:MAX_OUTPUT_TEXT_LENGTH]).replace("**", "")
    text = _MARKDOWN_LINK.sub(r"\1 (\2)", text.replace(REDACTION_PLACEHOLDER, _MASKED_VALUE))
    return LINK_PATTERN.sub(lambda link: link[0] if is_catalog_link(link[0]) else _REMOVED_LINK, text).strip()
