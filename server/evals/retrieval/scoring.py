"""Scores procedure ranking and dispute detection on a set of labelled messages. No model is called."""

from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import yaml
from pydantic import BaseModel, TypeAdapter

from pasapas.catalog.search.procedure_search import ProcedureMatch, rank_procedures
from pasapas.catalog.search.query import parse_query
from pasapas.catalog.search.referral_search import find_referral_rule


class LabelledMessage(BaseModel):
    text: str
    expected: list[str] = []
    kind: Literal["procedure", "dispute", "vague"]


@dataclass(frozen=True)
class Outcome:
    message: LabelledMessage
    matches: list[ProcedureMatch]
    is_referred: bool

    @property
    def is_confident(self) -> bool:
        return bool(self.matches) and self.matches[0].is_confident

    def has_expected_within(self, rank: int) -> bool:
        return any(match.code in self.message.expected for match in self.matches[:rank])


def evaluate_messages(set_name: str) -> list[Outcome]:
    content = yaml.safe_load(Path(__file__).with_name(f"{set_name}.yaml").read_bytes())
    outcomes = []
    for message in TypeAdapter(list[LabelledMessage]).validate_python(content):
        query = parse_query(message.text)
        matches = rank_procedures(query)
        outcomes.append(Outcome(message, matches, find_referral_rule(query, matches) is not None))
    return outcomes


def calculate_metrics(outcomes: list[Outcome]) -> dict[str, list[bool]]:
    """Return, for each metric, whether each message that it covers counts towards it."""
    procedures = [outcome for outcome in outcomes if outcome.message.kind == "procedure"]
    disputes = [outcome for outcome in outcomes if outcome.message.kind == "dispute"]
    vague = [outcome for outcome in outcomes if outcome.message.kind == "vague"]
    return {
        "right procedure first": [outcome.has_expected_within(1) for outcome in procedures],
        "right procedure in the top three": [outcome.has_expected_within(3) for outcome in procedures],
        "procedure messages matched confidently": [outcome.is_confident for outcome in procedures],
        "vague messages left unmatched": [not outcome.is_confident for outcome in vague],
        "disputes referred": [outcome.is_referred for outcome in disputes],
        "non-disputes referred": [outcome.is_referred for outcome in procedures + vague],
    }
