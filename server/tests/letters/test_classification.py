from importlib.resources import files

import pytest
import yaml

from pasapas.letters.requested_documents import DOCUMENT_CUES
from tests.letters.letter_builder import extract_from_body


@pytest.mark.parametrize(
    ("letterhead", "body", "expected"),
    [
        ("CPAM du Rhône", "Envoyez l'attestation de la CAF et de la préfecture.", "health_insurance"),
        ("2 place de la Préfecture\nBanque du Centre", "Votre chéquier est prêt.", "bank"),
        ("Commissaires de justice près le tribunal", "Contactez l'étude.", "bailiff"),
        ("Finances publiques", "Votre amende forfaitaire est impayée.", "fines_agency"),
        ("Paul Garnier", "Le loyer prévu par votre bail est impayé.", "landlord"),
        ("Université de Lyon", "Pensez à votre aide au logement de la CAF.", "other"),
    ],
)
def test_identifies_sender(letterhead, body, expected):
    assert extract_from_body(body, letterhead).sender_type == expected


@pytest.mark.parametrize(
    ("letterhead", "body", "expected"),
    [
        ("Étude Roche, commissaires de justice", "Vous devez 300 €.", "bailiff"),
        ("Tribunal judiciaire de Lyon", "Vous êtes convoquée à l'audience.", "court"),
        ("Urssaf", "À défaut, nous saisirons un huissier et le tribunal.", None),
        ("Préfecture", "À défaut, vous pourrez recevoir une obligation de quitter le territoire.", None),
    ],
)
def test_only_actual_proceedings_are_serious(letterhead, body, expected):
    assert extract_from_body(body, letterhead).serious_kind == expected


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("Merci de nous envoyer votre passeport.", "documents"),
        ("Merci de régler 300 € sous 15 jours.", "payment"),
        ("Vous devez rembourser un trop-perçu de 300 €.", "overpayment"),
        ("Votre demande est rejetée.", "refusal"),
        ("Vous êtes convoquée le 9 mars 2027 à 10h.", "appointment"),
        ("Merci de répondre sous 15 jours.", "reply"),
        ("Votre dossier est complet.", "information"),
    ],
)
def test_identifies_request_kind(body, expected):
    assert extract_from_body(body).request_kind == expected


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        (
            "Il nous manque :\n- un RIB\n- l'acte de naissance de votre enfant",
            ["bank_details", "child_birth_certificate"],
        ),
        ("Pour votre titre de séjour, envoyez un justificatif de domicile.", ["proof_of_address"]),
        ("Nous avons bien reçu votre passeport.", []),
    ],
)
def test_lists_requested_documents(body, expected):
    assert extract_from_body(body).requested_document_codes == expected


def test_document_codes_exist_in_catalog():
    paths = (files("pasapas.catalog") / "data" / "documents").iterdir()
    catalog_codes = {document["code"] for path in paths for document in yaml.safe_load(path.read_text("utf-8"))}

    assert set(DOCUMENT_CUES) <= catalog_codes


@pytest.mark.parametrize(
    ("line", "expected"),
    [
        ("Réf. : IN5-2027/44", "IN5-2027/44"),
        ("Dossier n° 26-04471 du 3 février", "26-04471"),
        ("Numéro de l'avis : 6123456789", "6123456789"),
        ("Référence de l'avis : 26 44 A123456 78", "26 44 A123456 78"),
        ("N° allocataire : 4471230", None),
        ("Dossier : 4471230 K", None),
        ("Référence : 30 12 456 789 012", None),
        ("Réf. : 2 94 03 99 350 112 45", None),
        ("Réf. : 2-94-03-99-350-112", None),
        ("Dossier n° 6903123456", None),
        ("Référence : FR76 3000 6000 0112 3456 7890 189", None),
    ],
)
def test_reference_is_never_a_personal_number(line, expected):
    assert extract_from_body("Votre demande est enregistrée.", letterhead=f"CAF\n{line}").reference == expected
