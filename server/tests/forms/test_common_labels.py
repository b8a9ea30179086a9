import pytest

from pasapas.catalog.loader import load_catalog
from pasapas.forms.common_labels import find_common_labels, load_common_labels
from pasapas.language import Language
from pasapas.recognized_text import RecognizedBlock, RecognizedPage


def build_page(*lines):
    blocks = [RecognizedBlock(text=text, x=0.1, y=0.05 * index, w=0.3, h=0.012) for index, text in enumerate(lines)]
    return RecognizedPage(width=1000, height=1400, blocks=blocks)


def find_dossier_keys(page):
    return {match.block_index: match.dossier_key for match in find_common_labels(page)}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("NOM :", "identity.birth_surname"),
        ("1. Nom(s)", "identity.birth_surname"),
        ("Nom (en majuscules) ..........", "identity.birth_surname"),
        ("Nom : MARTIN", "identity.birth_surname"),
        ("Nom d'usage (facultatif)", "identity.usage_surname"),
        ("Prénom(s)* : ________", "identity.first_names"),
        ("Né(e) le : __/__/____", "identity.birth_date"),
        ("Date de naissance (JJ/MM/AAAA)", "identity.birth_date"),
        ("Code postal |_|_|_|_|_|", "address.postcode"),
        ("N° de Sécurité Sociale", "identity.social_security_number"),
        ("I.B.A.N.", "bank.iban"),
    ],
)
def test_label_is_found_as_forms_print_it(text, expected):
    assert find_dossier_keys(build_page(text)) == {0: expected}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("N0m", "identity.birth_surname"),
        ("Prénorn", "identity.first_names"),
        ("Code posta1", "address.postcode"),
        ("Datede naisance", "identity.birth_date"),
        ("lBAN", "bank.iban"),
    ],
)
def test_misread_label_is_found(text, expected):
    assert find_dossier_keys(build_page(text)) == {0: expected}


@pytest.mark.parametrize(
    "text",
    [
        "Nom du bailleur",
        "Nom (du bailleur) :",
        "Nom : (du bailleur)",
        "Adresse de l’employeur",
        "Date de naissance de l’enfant",
        "Indiquez votre nom et votre adresse sur chaque page.",
        "votre adresse.",
        "commune",
        "Non",
        "Pronom",
        "Date",
        "",
        "::",
    ],
)
def test_other_text_is_no_label(text):
    assert find_dossier_keys(build_page(text)) == {}


def test_labels_in_a_third_party_section_are_left_out():
    page = build_page("LE BAILLEUR", "Nom :", "Adresse :", "LE LOCATAIRE", "Nom :")

    assert find_dossier_keys(page) == {4: "identity.birth_surname"}


def test_labels_after_the_employer_name_are_about_the_employer():
    page = build_page("Nom de l’employeur :", "Adresse :", "Téléphone :")

    assert find_dossier_keys(page) == {0: "employment.employer_name"}


def test_label_that_addresses_the_user_ends_a_third_party_section():
    page = build_page("Votre conjoint", "Prénom :", "Votre adresse :", "Code postal :")

    assert find_dossier_keys(page) == {2: "address.street", 3: "address.postcode"}


def test_repeated_label_is_returned_once():
    assert find_dossier_keys(build_page("Nom", "Prénom", "Nom")) == {
        0: "identity.birth_surname",
        1: "identity.first_names",
    }


def test_labels_of_a_list_of_people_are_left_out():
    assert find_dossier_keys(build_page(*["Nom", "Prénom"] * 3)) == {}


def test_left_column_wins_when_a_tilt_raises_the_right_column():
    page = build_page("Nom", "Nom")
    page.blocks[0].x, page.blocks[0].y = 0.55, 0.04

    assert find_dossier_keys(page) == {1: "identity.birth_surname"}


def test_sideways_photo_keeps_the_recognised_order():
    page = build_page("Nom", "LE BAILLEUR", "Prénom")
    page.blocks = [
        RecognizedBlock(text=block.text, x=block.y, y=0.9 - 0.02 * len(block.text), w=0.012, h=0.02 * len(block.text))
        for block in page.blocks
    ]

    assert find_dossier_keys(page) == {0: "identity.birth_surname"}


def test_explanation_is_in_both_languages():
    [match] = find_common_labels(build_page("Code postal"))

    assert match.explanation == {
        "en": "The five digits of your postcode.",
        "fr": "Les cinq chiffres de votre code postal.",
    }


@pytest.mark.parametrize("label", load_common_labels().labels, ids=lambda label: label.dossier_key)
def test_every_wording_gives_its_own_dossier_key(label):
    for wording in label.wordings:
        assert find_dossier_keys(build_page(f"{wording} :")) == {0: label.dossier_key}, wording


def test_every_label_has_a_registered_dossier_key():
    assert {label.dossier_key for label in load_common_labels().labels} <= set(load_catalog(Language.EN).dossier_keys)


def test_every_label_is_explained_in_every_language():
    assert all(set(label.explanation) == set(Language) for label in load_common_labels().labels)
