"""Checks that hold for every record of the catalog."""

import re
from urllib.parse import urlsplit

import pytest
import yaml
from pydantic import ValidationError

from pasapas.catalog.loader import DATA_DIRECTORY, load_catalog
from pasapas.catalog.records.base import ChoiceOption
from pasapas.language import Language

CATALOG = load_catalog(Language.EN)
SOURCED_RECORDS = [
    *CATALOG.procedures.values(),
    *CATALOG.forms.values(),
    *CATALOG.letter_templates.values(),
    *CATALOG.help_services.values(),
]
MAX_UNTRANSLATED_WORD_COUNT = 6


def get_code(record):
    return record.code


def list_translations(node):
    if isinstance(node, dict):
        return [node] if isinstance(node.get("en"), str) else list_translations(list(node.values()))
    return [item for child in node for item in list_translations(child)] if isinstance(node, list) else []


def list_allowed_values(dossier_key):
    definition = CATALOG.dossier_keys[dossier_key]
    return ["yes", "no"] if definition.value_type == "boolean" else [option.value for option in definition.options]


def list_invalid_conditions(records):
    pairs = [(key, value) for record in records for key, values in record.when.items() for value in values]
    return [(key, value) for key, value in pairs if value not in list_allowed_values(key)]


def list_date_rules(procedure):
    return [date_rule for rule in procedure.plan_rules for date_rule in (rule.opens, rule.deadline) if date_rule]


def find_placeholders(text):
    return set(re.findall(r"\{(\w+)\}", text))


each_procedure = pytest.mark.parametrize("procedure", CATALOG.procedures.values(), ids=get_code)
each_template = pytest.mark.parametrize("template", CATALOG.letter_templates.values(), ids=get_code)


def test_rejects_text_that_lacks_a_language():
    with pytest.raises(ValidationError, match="exactly the keys en and fr"):
        ChoiceOption.model_validate({"value": "single", "label": {"en": "Single"}}, context=Language.EN)


def test_loads_the_same_procedures_in_both_languages():
    assert list(load_catalog(Language.FR).procedures) == list(CATALOG.procedures)


def test_every_sentence_is_translated():
    files = [yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader) for path in DATA_DIRECTORY.rglob("*.yaml")]

    identical_texts = [text["en"] for text in list_translations(files) if text["en"] == text["fr"]]

    assert [text for text in identical_texts if len(text.split()) > MAX_UNTRANSLATED_WORD_COUNT] == []


@pytest.mark.parametrize("record", SOURCED_RECORDS, ids=get_code)
def test_record_cites_official_sources(record):
    hosts = [urlsplit(source.url).hostname for source in record.sources]

    assert hosts
    assert [host for host in hosts if not host.endswith((".gouv.fr", ".ameli.fr", ".caf.fr"))] == []


def test_a_source_has_the_same_date_wherever_it_is_cited():
    sources = [source for record in SOURCED_RECORDS for source in record.sources]
    dates = {source.id: source.updated_on for source in sources}

    assert [source.id for source in sources if source.updated_on != dates[source.id]] == []


@each_procedure
def test_procedure_refers_to_existing_records(procedure):
    assert set(procedure.form_codes) <= set(CATALOG.forms)
    assert set(procedure.letter_template_codes) <= set(CATALOG.letter_templates)
    assert set(procedure.related_procedure_codes) <= set(CATALOG.procedures) - {procedure.code}
    assert {document.code for document in procedure.documents} <= set(CATALOG.document_types)
    assert {field_id for step in procedure.steps for field_id in step.field_ids} <= set(CATALOG.fields)
    assert {key for record in [procedure, *procedure.steps] for key in record.term_keys} <= set(CATALOG.terms)


@each_procedure
def test_procedure_repeats_no_step_or_field(procedure):
    identifiers = [identifier for step in procedure.steps for identifier in (step.code, *step.field_ids)]

    assert sorted(identifiers) == sorted(set(identifiers))


@each_procedure
def test_fees_and_date_rules_cite_a_source_of_their_procedure(procedure):
    cited_ids = {record.source_id for record in [*procedure.fees, *list_date_rules(procedure)]}

    assert cited_ids <= {source.id for source in procedure.sources}


def test_date_rules_count_from_a_dossier_date():
    keys = {rule.from_key for procedure in CATALOG.procedures.values() for rule in list_date_rules(procedure)}

    assert {CATALOG.dossier_keys[key].value_type for key in keys} == {"date"}


@each_procedure
def test_procedure_conditions_use_values_of_their_dossier_key(procedure):
    records = [*procedure.steps, *procedure.fees, *procedure.documents, *procedure.plan_rules]

    assert list_invalid_conditions(records) == []


def test_field_and_question_conditions_use_values_of_their_dossier_key():
    assert list_invalid_conditions([*CATALOG.fields.values(), *CATALOG.plan_questions]) == []


def test_every_dossier_key_reference_exists():
    inputs = [letter_input for template in CATALOG.letter_templates.values() for letter_input in template.inputs]
    keys = {record.dossier_key for record in [*CATALOG.fields.values(), *CATALOG.plan_questions, *inputs]}
    keys |= {document.expiry_key for document in CATALOG.document_types.values()}
    keys |= {part for definition in CATALOG.dossier_keys.values() for part in definition.parts}

    assert keys - {None} <= set(CATALOG.dossier_keys)


def test_fields_refer_to_existing_terms():
    assert {key for field in CATALOG.fields.values() for key in field.term_keys} <= set(CATALOG.terms)


def test_fields_have_the_type_and_options_of_their_dossier_key():
    for field in [field for field in CATALOG.fields.values() if field.dossier_key]:
        assert field.value_type == CATALOG.dossier_keys[field.dossier_key].value_type, field.id
        assert {option.value for option in field.options} <= set(list_allowed_values(field.dossier_key)), field.id


def test_choices_and_only_choices_have_options():
    records = [*CATALOG.fields.values(), *CATALOG.dossier_keys.values()]

    assert [record for record in records if (record.value_type == "choice") != bool(record.options)] == []


def test_identifiers_are_sensitive_by_default():
    identifier_types = {"iban", "tax_number", "social_security_number"}

    assert {key.sensitive for key in CATALOG.dossier_keys.values() if key.value_type in identifier_types} == {True}


@each_template
def test_letter_placeholders_are_exactly_its_inputs(template):
    text = " ".join(passage.french for passage in [template.subject, *template.paragraphs])

    assert find_placeholders(text) == {letter_input.name for letter_input in template.inputs}


@each_template
def test_letter_passages_have_the_same_placeholders_in_both_languages(template):
    for passage in [template.subject, *template.paragraphs]:
        assert find_placeholders(passage.english) == find_placeholders(passage.french)
