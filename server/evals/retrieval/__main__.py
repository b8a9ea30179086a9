"""Usage: python -m evals.retrieval [development|held_out]

The held-out set prints totals only, so that nothing can be tuned on its messages.
"""

import argparse

from evals.retrieval.scoring import Outcome, calculate_metrics, evaluate_messages


def print_errors(outcomes: list[Outcome]) -> None:
    for outcome in outcomes:
        is_correct = {
            "procedure": outcome.has_expected_within(1) and outcome.is_confident and not outcome.is_referred,
            "dispute": outcome.is_referred,
            "vague": not outcome.is_confident and not outcome.is_referred,
        }[outcome.message.kind]
        if not is_correct:
            ranking = ", ".join(f"{match.code} {match.score:.1f}" for match in outcome.matches[:3])
            expected = outcome.message.expected or outcome.message.kind
            print(f"{outcome.message.text}\n    expected {expected}, got [{ranking}], referred={outcome.is_referred}")


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("set_name", nargs="?", choices=["development", "held_out"], default="development")
    set_name = parser.parse_args().set_name

    outcomes = evaluate_messages(set_name)
    if set_name == "development":
        print_errors(outcomes)
    for name, results in calculate_metrics(outcomes).items():
        print(f"{name}: {sum(results)}/{len(results)} ({sum(results) / max(len(results), 1):.1%})")


if __name__ == "__main__":
    main()
