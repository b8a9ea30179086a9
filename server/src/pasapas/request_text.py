from typing import Annotated

from pydantic import AfterValidator, StringConstraints


def _reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain the NUL character")
    return text


WITHOUT_NUL = AfterValidator(_reject_nul)
"""Annotates a request string, after its `StringConstraints`, with which Pydantic rejects lone surrogates."""

ValueText = Annotated[str, StringConstraints(max_length=2000), WITHOUT_NUL]
"""A dossier value or a field answer, as typed."""
