from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from evals.letters.pages import build_pages
from pasapas.letters.extraction import extract_letter_facts
from pasapas.letters.facts import LetterFacts
from pasapas.recognized_text import RecognizedBlock, RecognizedPage, RecognizedWord
from tests.letters.letter_builder import TODAY, extract_from_body, extract_from_text

CHARACTER_WIDTH = 0.008
LINE_HEIGHT = 0.012


def build_block(text, x, y, slope=0.0):
    words = []
    word_x = x
    for word in text.split():
        width = len(word) * CHARACTER_WIDTH
        words.append(RecognizedWord(text=word, x=word_x, y=y + slope * (word_x + width / 2), w=width, h=LINE_HEIGHT))
        word_x += width + CHARACTER_WIDTH
    top, bottom = min(word.y for word in words), max(word.y for word in words) + LINE_HEIGHT
    return RecognizedBlock(text=text, x=x, y=top, w=len(text) * CHARACTER_WIDTH, h=bottom - top, words=words)


def extract_from_blocks(blocks):
    return extract_letter_facts([RecognizedPage(width=2100, height=2970, blocks=blocks)], TODAY)


@pytest.mark.parametrize("slope", [-0.04, 0, 0.04])
def test_pairs_labels_with_values_out_of_order_and_skewed(slope):
    blocks = [
        build_block("15/04/2027", 0.8, 0.32, slope),
        build_block("30/04/2027", 0.8, 0.34, slope),
        build_block("31/03/2027", 0.8, 0.30, slope),
        build_block("Date de fin de validité", 0.1, 0.34, slope),
        build_block("Date de mise en recouvrement", 0.1, 0.30, slope),
        build_block("Date limite de paiement", 0.1, 0.32, slope),
    ]

    assert extract_from_blocks(blocks).deadline.evidence.quote == "Date limite de paiement 15/04/2027"


def rotate_clockwise(rectangle):
    update = {"x": 1 - rectangle.y - rectangle.h, "y": rectangle.x, "w": rectangle.h, "h": rectangle.w}
    if isinstance(rectangle, RecognizedBlock):
        update["words"] = [rotate_clockwise(word) for word in rectangle.words]
    return rectangle.model_copy(update=update)


@pytest.mark.parametrize("quarter_turns", [1, 2, 3])
def test_reads_rotated_page(quarter_turns):
    blocks = [build_block("Merci de répondre avant le 15", 0.1, 0.3), build_block("avril 2027.", 0.1, 0.32)]
    for _ in range(quarter_turns):
        blocks = [rotate_clockwise(block) for block in blocks]

    assert extract_from_blocks(blocks).deadline.date == date(2027, 4, 15)


def test_side_column_does_not_interrupt_sentence():
    body = [
        "Nous avons étudié votre demande avec la plus grande attention.",
        "Merci de nous retourner le formulaire complété avant le 15",
        "avril 2027, accompagné de toutes les pièces justificatives.",
        "Nous restons à votre disposition pour toute question utile.",
    ]
    side_column = ["Nous contacter", "Par téléphone", "3230", "Sur place"]
    blocks = [build_block(line, 0.3, 0.3 + index * 0.016) for index, line in enumerate(body)]
    blocks += [build_block(line, 0.05, 0.3 + index * 0.016) for index, line in enumerate(side_column)]

    assert extract_from_blocks(blocks).deadline.date == date(2027, 4, 15)


def test_reads_value_under_column_heading():
    facts = extract_from_body("Mise en recouvrement   Date limite   Montant\n15/03/2027   30/04/2027   300,00")

    assert (facts.deadline.date, facts.amounts[0].eur) == (date(2027, 4, 30), 300)


def test_evidence_has_printed_words_page_and_lines():
    pages = build_pages("CAF du Rhône") + build_pages("Bien reçu. Merci de répondre\navant le ler avri1 2O27. Merci.")

    evidence = extract_letter_facts(pages, TODAY).deadline.evidence

    assert evidence.quote == "Merci de répondre avant le ler avri1 2O27."
    assert (evidence.page_index, [region.y for region in evidence.regions]) == (1, [0, 0.014])


def test_evidence_trims_long_sentence():
    filler = "les pièces de votre dossier et\n" * 20

    quote = extract_from_text(f"Envoyez {filler}avant le 6 mai 2027 avec {filler}").deadline.evidence.quote

    assert (quote[0], quote[-1]) == ("…", "…")
    assert "avant le 6 mai 2027" in quote
    assert len(quote) < 300


def test_page_without_text_has_no_facts():
    assert extract_from_blocks([]) == LetterFacts()


FRAGMENTS = ["Payez avant le", "sous", "31", "l", "0", "fin", "mai", "2027", "/", "-\n", "\n", "  ", "€", "mois", "Réf"]


@settings(derandomize=True, deadline=None, max_examples=200)
@given(st.lists(st.sampled_from(FRAGMENTS) | st.text(max_size=4), max_size=30))
def test_deadline_of_arbitrary_text_is_among_key_dates(fragments):
    facts = extract_from_body(" ".join(fragments))

    assert facts.deadline is None or facts.deadline in facts.key_dates


def test_pairs_stacked_labels_with_stacked_values():
    facts = extract_from_body("Date limite de paiement\nDate de mise en recouvrement\n30/04/2027\n15/03/2027")

    assert facts.deadline.date == date(2027, 4, 30)


@pytest.mark.parametrize(
    "body", ["Ma relance du 11/01/2027 est restée sans effet.", "Il s'agit d'exécuter l'ordonnance du 11 janvier 2027."]
)
def test_document_cited_in_body_does_not_date_letter(body):
    assert extract_from_text(f"Date : 01/03/2027\nMadame,\n{body}").letter_date == date(2027, 3, 1)
