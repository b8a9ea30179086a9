import pytest

from pasapas.assistant.referrals import HELP_SERVICES_BY_REASON, OFFICES_BY_TOPIC
from pasapas.catalog.loader import load_catalog
from pasapas.catalog.search.passage_search import Section
from pasapas.catalog.search.procedure_search import rank_procedures
from pasapas.catalog.search.query import parse_query
from pasapas.catalog.search.search_data import load_search_data
from pasapas.catalog.search.term_mentions import find_term_keys
from pasapas.language import Language

CATALOG = load_catalog(Language.EN)
SEARCH_DATA = load_search_data()


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        pytest.param("how to exchnage my drivng licnece", "driving_licence_exchange", id="typos"),
        pytest.param("prelevement a la source trop eleve", "withholding_rate", id="no accents"),
        pytest.param("moi vouloir ecole pour enfant", "school_enrolment", id="learner French"),
        pytest.param("my titre de séjour runs out soon", "residence_permit_renewal", id="mixed languages"),
        pytest.param("I left some savings in Canada", "foreign_accounts", id="procedure not named"),
        pytest.param("I already have a carte Vitale but need a GP", "primary_doctor", id="already has another"),
        pytest.param("il me faut un compte car je suis payé demain", "bank_account", id="French car"),
    ],
)
def test_ranks_the_expected_procedure_first(message, expected):
    assert rank_procedures(parse_query(message))[0].code == expected


@pytest.mark.parametrize("message", ["", "???", "🙂", "你好", "bonjour", "I need help with my papers"])
def test_ranks_nothing_for_a_message_without_a_subject(message):
    assert rank_procedures(parse_query(message)) == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Joignez un RIB et votre AVIS D'IMPOT, puis un autre RIB.", ["rib", "avis_impot"]),
        ("Vos titres de\nséjour", ["titre_sejour"]),
        ("Les foyers fiscaux", ["foyer_fiscal"]),
        ("Un café terrible", []),
    ],
)
def test_finds_terms_in_french_text(text, expected):
    assert find_term_keys(text) == expected


def test_finds_every_term_by_its_own_name():
    assert [key for key, term in CATALOG.terms.items() if key not in find_term_keys(term.term)] == []


def test_every_procedure_has_example_phrasings():
    assert set(SEARCH_DATA.phrasings) == set(CATALOG.procedures)


def test_cues_and_sections_use_defined_concepts():
    cues = [cue for record in [*SEARCH_DATA.phrasings.values(), *SEARCH_DATA.referral_rules] for cue in record.cues]
    concepts = {concept for cue in cues for group in cue for concept in group} | {f"ask_{name}" for name in Section}

    assert concepts <= set(SEARCH_DATA.synonyms)


def test_referrals_name_existing_help_services():
    code_lists = [rule.help_service_codes for rule in SEARCH_DATA.referral_rules]
    codes = set(OFFICES_BY_TOPIC.values()).union(*code_lists, *HELP_SERVICES_BY_REASON.values())

    assert codes <= set(CATALOG.help_services)
