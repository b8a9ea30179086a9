"""Turns English, French or mixed text into the tokens and concepts that the indexes rank."""

from dataclasses import dataclass
from functools import cache

import Stemmer
from pydantic_core import to_json

from pasapas.catalog.loader import load_catalog
from pasapas.catalog.search.phrases import PhraseIndex, list_labels_outside, split_words, strip_plural
from pasapas.catalog.search.search_data import SearchData, load_search_data
from pasapas.catalog.search.spelling import SpellingCorrector
from pasapas.language import Language

# These describe the form of a sentence, not its subject.
_UNRANKED_CONCEPTS = {"idiom", "generic", "request", "pending", "background", "negation", "ask_definition"}


@dataclass(frozen=True)
class AnalyzedText:
    stems: list[str]
    concepts: list[str]

    @property
    def tokens(self) -> list[str]:
        return self.stems + [f"#{concept}" for concept in self.concepts if concept not in _UNRANKED_CONCEPTS]


class Analyzer:
    def __init__(self, data: SearchData, corpus: str) -> None:
        self._stop_words_by_language = data.stop_words
        self._stop_words = {word for stop_words in data.stop_words.values() for word in stop_words.common}
        self._synonyms = PhraseIndex(
            (phrase, concept) for concept, phrases in data.synonyms.items() for phrase in phrases
        )
        self._corrector = SpellingCorrector([*split_words(corpus), *sorted(self._stop_words)])
        self._english_stemmer = Stemmer.Stemmer("english")
        self._french_stemmer = Stemmer.Stemmer("french")

    def split_corrected_words(self, text: str) -> list[str]:
        words = split_words(text)
        return [word if self._synonyms.list_wildcards(word) else self._corrector.correct_word(word) for word in words]

    def detect_language(self, words: list[str]) -> Language:
        stop_words = self._stop_words_by_language
        return max(Language, key=lambda language: sum(word in stop_words[language].common for word in words))

    def analyze_words(self, words: list[str], language: Language) -> AnalyzedText:
        words = [word for word in words if word not in self._stop_words_by_language[language].homographs]
        content_words = [strip_plural(word) for word in words if word not in self._stop_words]
        # Both stemmers run on every word, so that it has the same stem in a sentence of either language.
        stems = self._french_stemmer.stemWords(self._english_stemmer.stemWords(content_words))
        matches = self._synonyms.find_matches(words)
        idioms = [match for match in matches if match.label == "idiom"]
        return AnalyzedText(stems, list_labels_outside(matches, containers=idioms))

    def analyze_text(self, text: str) -> AnalyzedText:
        """Analyze correctly spelled text."""
        words = split_words(text)
        return self.analyze_words(words, self.detect_language(words))


@cache
def build_analyzer() -> Analyzer:
    data = load_search_data()
    texts = [to_json(load_catalog(language)).decode() for language in Language]
    texts += [example for phrasings in data.phrasings.values() for example in phrasings.examples]
    texts += [example for rule in data.referral_rules for example in rule.examples]
    texts += [phrase for phrases in data.synonyms.values() for phrase in phrases]
    return Analyzer(data, corpus=" ".join(texts))
