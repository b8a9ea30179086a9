from collections import defaultdict
from collections.abc import Iterable, Sequence

import bm25s
import numpy as np
from numpy.typing import NDArray

from pasapas.catalog.search.analyzer import build_analyzer
from pasapas.catalog.search.query import Query


class TextIndex:
    """A BM25 index of documents that are each made of several texts, in either language."""

    def __init__(self, documents: Sequence[Iterable[str]]) -> None:
        analyzer = build_analyzer()
        corpus = [[token for text in texts for token in analyzer.analyze_text(text).tokens] for texts in documents]
        self._document_count = len(documents)
        self._bm25 = bm25s.BM25()
        self._bm25.index(corpus, show_progress=False)

    def score_documents(self, query: Query) -> NDArray[np.float64]:
        # bm25s has no query weights, but its scores are sums over tokens.
        tokens_by_weight = defaultdict(list)
        for token, weight in query.token_weights.items():
            tokens_by_weight[weight].append(token)
        scores = np.zeros(self._document_count)
        for weight, tokens in tokens_by_weight.items():
            scores += weight * self._bm25.get_scores(tokens)
        return scores
