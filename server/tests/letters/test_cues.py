import pytest

from pasapas.letters.cues import Cue
from pasapas.letters.normalization import normalize_word


@pytest.mark.parametrize(
    ("phrase", "text", "expected"),
    [
        ("recours", "secours", False),
        ("trop-percu", "Trop perçu", True),
        ("convoqu*", "convoquée", True),
        ("demande ... rejetee", "Votre demande (art. 3) est rejetée", True),
        ("demande ... rejetee", "Votre demande est complète. Rejetée", False),
        ("<pay_verb> <amount>", "Réglez 1 204,50 €", True),
        ("<not_after vous|l'>verser", "à verser", True),
        ("<not_after vous|l'>verser", "à vous verser", False),
        ("prelevement<not_before a la source>", "prélèvement mensuel", True),
        ("prelevement<not_before a la source>", "prélèvement à la source", False),
    ],
)
def test_phrase_syntax(phrase, text, expected):
    normalized_text = " ".join(normalize_word(word) for word in text.split())

    assert Cue([phrase]).occurs_in(normalized_text) is expected
