"""Fictional letters and forms, as text recognition returns them."""

from tests.forms.pages import build_page, list_anchors

LINE_SPACING = 0.04

TAX_LETTER = [
    "DIRECTION GÉNÉRALE DES FINANCES PUBLIQUES",
    "Service des impôts des particuliers de Paris 11e",
    "Paris, le 4 janvier 2027",
    "Objet : avis d'impôt sur le revenu",
    "Madame, Monsieur,",
    "Vous devez payer la somme de 1 412,50 € au plus tard le 15 février 2027.",
]
CAF_HEADER = ["Caisse d'allocations familiales de Paris", "Paris, le 4 janvier 2027", "Madame, Monsieur,"]
DOCUMENT_REQUEST_LETTER = [
    *CAF_HEADER,
    "Pour étudier votre demande d'aide au logement, il nous manque des pièces.",
    "Merci de nous envoyer votre relevé d'identité bancaire dans un délai de 15 jours",
    "à compter de la réception de ce courrier.",
]
OVERPAYMENT_LETTER = [
    *CAF_HEADER,
    "Vous avez reçu un trop-perçu de 640,00 €.",
    "Vous devez rembourser cette somme avant le 4 mars 2027.",
]
FINE_LETTER = [
    "ANTAI - Agence nationale de traitement automatisé des infractions",
    "AVIS DE CONTRAVENTION",
    "Date de l'avis de contravention : 04/01/2027",
    "Le montant de l'amende minorée est de 45 € si vous payez avant le 19/01/2027.",
]
REMOVAL_ORDER_LETTER = [
    "PRÉFECTURE DU RHÔNE",
    "Lyon, le 4 janvier 2027",
    "Arrêté portant obligation de quitter le territoire français",
    "Article 1 : vous êtes obligé de quitter le territoire français.",
    "Vous pouvez former un recours devant le tribunal administratif dans un délai de 30 jours.",
]
SCAM_LETTER = [
    "Assurance Maladie",
    "Paris, le 4 janvier 2027",
    "Votre carte Vitale arrive à expiration.",
    "Pour recevoir votre nouvelle carte Vitale, vous devez payer 29,90 € avant le 20 janvier 2027",
    "sur www.ameli-renouvellement.example.com en saisissant votre numéro de carte bancaire.",
]
UNKNOWN_FORM = [
    "Bulletin d'inscription à la médiathèque",
    "Activité choisie : ..........",
    "Code postal : ..........",
    "Signature :",
]


def build_block(text, x=0.1, y=0.1, w=0.3, h=0.02):
    return {"text": text, "x": x, "y": y, "w": w, "h": h}


def build_block_page(blocks):
    return {"width": 1131, "height": 1600, "blocks": blocks}


def build_text_page(lines):
    spacing = min(LINE_SPACING, 0.9 / len(lines))
    return build_block_page(
        [build_block(text, y=0.05 + index * spacing, w=0.8, h=spacing * 0.8) for index, text in enumerate(lines)]
    )


def build_known_page(form_code="2042", page_number=1):
    return build_page(list_anchors(form_code, page_number)).model_dump()
