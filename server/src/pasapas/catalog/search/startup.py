from pasapas.catalog.search.links import build_link_index
from pasapas.catalog.search.passage_search import build_passage_index
from pasapas.catalog.search.procedure_search import build_procedure_index
from pasapas.catalog.search.referral_search import build_referral_index
from pasapas.catalog.search.term_mentions import build_term_index


def build_search_indexes() -> None:
    """Build every cached index, so that the first message does not wait for them."""
    build_procedure_index()
    build_passage_index()
    build_referral_index()
    build_term_index()
    build_link_index()
