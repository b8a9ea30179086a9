"""Measures Letter Lens's extractor on fictional, model-labelled letters."""

import argparse
from pathlib import Path
from statistics import median

from evals.letters.scoring import Labels, Result, evaluate_letter, load_letters


def print_rate(name: str, outcomes: list[bool]) -> None:
    rate = f"{sum(outcomes) / len(outcomes):.1%}" if outcomes else "n/a"
    print(f"{name:<36}{sum(outcomes):>4} / {len(outcomes):<4}{rate:>7}")


def print_totals(results: list[Result]) -> None:
    pairs = [(result.expected, result.actual) for result in results]
    print_rate("Right deadlines", [actual.deadline == expected.deadline for expected, actual in pairs])
    print_rate("Wrong dates", [actual.deadline not in (None, expected.deadline) for expected, actual in pairs])
    print_rate("Missed dates", [bool(expected.deadline) and not actual.deadline for expected, actual in pairs])
    print_rate("Right amounts", [actual.amount == expected.amount for expected, actual in pairs])
    print_rate(
        "  among letters with one", [actual.amount == expected.amount for expected, actual in pairs if expected.amount]
    )
    print_rate("Right senders", [actual.sender_type == expected.sender_type for expected, actual in pairs])
    print_rate("Right letter dates", [actual.letter_date == expected.letter_date for expected, actual in pairs])
    print_rate("Scams caught", [actual.is_scam for expected, actual in pairs if expected.is_scam])
    print_rate("False scam warnings", [actual.is_scam for expected, actual in pairs if not expected.is_scam])
    print_rate("Serious letters caught", [actual.is_serious for expected, actual in pairs if expected.is_serious])
    print_rate("False serious warnings", [actual.is_serious for expected, actual in pairs if not expected.is_serious])
    durations = [result.duration_ms for result in results]
    print(f"Processor time per letter: median {median(durations):.1f} ms, maximum {max(durations):.1f} ms")


def print_errors(results: list[Result]) -> None:
    for result in results:
        for field_name in Labels.model_fields:
            expected, actual = getattr(result.expected, field_name), getattr(result.actual, field_name)
            if actual != expected:
                print(f"{result.expected.id}: {field_name} expected {expected}, got {actual}")


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m evals.letters", description=__doc__)
    parser.add_argument("dataset", nargs="?", choices=["development", "held_out"], default="development")
    parser.add_argument("--files", default="*.y*ml", help="glob of the files to read in the dataset's directory")
    parser.add_argument("--errors", action="store_true", help="also list each wrong value")
    arguments = parser.parse_args()

    letters = load_letters(sorted((Path(__file__).parent / arguments.dataset).glob(arguments.files)))
    if not letters:
        parser.error(f"no letters in {arguments.dataset}/{arguments.files}")
    # The first pass compiles the patterns that a running server compiles only once.
    for letter in letters:
        evaluate_letter(letter)
    results = [evaluate_letter(letter) for letter in letters]
    if arguments.errors:
        print_errors(results)
    print_totals(results)


if __name__ == "__main__":
    main()
