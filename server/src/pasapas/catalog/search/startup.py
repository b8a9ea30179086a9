from pasapas.catalog.search.term_mentions import build_term_spellings


def build_search_indexes() -> None:
    """Build every cached index, so that the first message does not wait for them."""
    build_term_spellings()
