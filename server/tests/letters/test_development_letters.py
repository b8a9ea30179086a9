"""Guards the two results that harm a reader, over the letters on which the rules were developed."""

from pathlib import Path

import pytest

from evals.letters import scoring


@pytest.fixture(scope="module")
def results():
    paths = sorted((Path(scoring.__file__).parent / "development").glob("*.yaml"))
    assert paths
    return [scoring.evaluate_letter(letter) for letter in scoring.load_letters(paths)]


def test_no_letter_gets_wrong_deadline(results):
    wrong = [result.expected.id for result in results if result.actual.deadline not in (None, result.expected.deadline)]

    assert wrong == []


def test_no_genuine_letter_gets_scam_warning(results):
    assert [result.expected.id for result in results if result.actual.is_scam and not result.expected.is_scam] == []
