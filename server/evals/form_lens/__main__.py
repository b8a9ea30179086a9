"""Evaluate template matching on simulated photos of blank forms, read by Tesseract."""

import argparse
import shutil
import statistics
import sys
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from evals.form_lens.photo_simulation import Condition
from evals.form_lens.samples import FORM_CODES_BY_FILE_NAME, list_samples, recognize_sample
from evals.form_lens.scoring import Outcome, score_sample

REPORTING_SEED = 3
TESSERACT_PROCESS_COUNT = 2
MIN_IOU = 0.5
TARGET_IDENTIFIED_RATIO = 0.98
TARGET_BOX_RATIO = 0.97
TARGET_MEDIAN_MILLISECONDS = 100


def report_outcomes(outcomes: list[Outcome]) -> bool:
    """Print the figures, and return whether every target is met."""
    known = [outcome for outcome in outcomes if outcome.sample.form_code and not outcome.sample.year_offset]
    with_fields = [outcome for outcome in known if outcome.box_ious]
    without_fields = [outcome for outcome in known if not outcome.box_ious]
    unknown = [outcome for outcome in outcomes if outcome.sample.form_code is None]
    other_year = [outcome.match for outcome in outcomes if outcome.sample.year_offset]
    wrong = [outcome for outcome in outcomes if outcome.is_wrong_template]
    median_milliseconds = statistics.median(outcome.elapsed_milliseconds for outcome in with_fields)

    print(f"{'Photos with fields':<22}{'Pages identified':<22}Boxes at IoU >= {MIN_IOU}")
    for condition in Condition:
        _print_row(condition, [outcome for outcome in with_fields if outcome.sample.condition is condition])
    _print_row("all", with_fields)
    print(f"\nPhotos without fields identified: {_format_ratio(_list_identifications(without_fields))}")
    print(f"Other forms and editions refused: {_format_ratio([outcome.match is None for outcome in unknown])}")
    print(f"Other years refused: {_format_ratio([match is None for match in other_year])}")
    unconfirmed = [match is not None and not match.is_year_confirmed for match in other_year]
    print(f"Other years with no year read, left for the user to confirm: {_format_ratio(unconfirmed)}")
    print(f"Wrong templates: {len(wrong)} of {len(outcomes)} photos")
    print(f"Median matching time: {median_milliseconds:.0f} ms")
    for outcome in wrong:
        print(f"Wrong template: {outcome.sample.name}")
    for outcome in with_fields:
        if outcome.match is None:
            print(f"Not identified: {outcome.sample.name}")

    return (
        not wrong
        and statistics.mean(_list_identifications(with_fields)) >= TARGET_IDENTIFIED_RATIO
        and statistics.mean(_list_box_hits(with_fields)) >= TARGET_BOX_RATIO
        and median_milliseconds < TARGET_MEDIAN_MILLISECONDS
    )


def _print_row(label: str, outcomes: list[Outcome]) -> None:
    print(f"{label:<22}{_format_ratio(_list_identifications(outcomes)):<22}{_format_ratio(_list_box_hits(outcomes))}")


def _list_identifications(outcomes: list[Outcome]) -> list[bool]:
    return [outcome.is_identified for outcome in outcomes]


def _list_box_hits(outcomes: list[Outcome]) -> list[bool]:
    return [iou >= MIN_IOU for outcome in outcomes for iou in outcome.box_ious]


def _format_ratio(results: list[bool]) -> str:
    return f"{sum(results)}/{len(results)} ({statistics.mean(results):.1%})" if results else "no sample"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m evals.form_lens", description=__doc__)
    parser.add_argument("pdf_directory", type=Path, help="blank forms, named as in samples.py, and any other forms")
    parser.add_argument("--seed", type=int, default=REPORTING_SEED, help="thresholds are tuned on seeds 1 and 2")
    arguments = parser.parse_args()
    if shutil.which("tesseract") is None:
        parser.error("tesseract, with its fra and osd data, must be on PATH")
    samples = list_samples(arguments.pdf_directory, arguments.seed)
    if not any(sample.form_code for sample in samples):
        parser.error(f"pdf_directory must hold at least one of: {', '.join(FORM_CODES_BY_FILE_NAME)}")

    print(f"Reading {len(samples)} photos with seed {arguments.seed}", file=sys.stderr)
    with ThreadPoolExecutor(TESSERACT_PROCESS_COUNT) as executor:
        recognitions = list(executor.map(recognize_sample, samples))
    outcomes = [score_sample(sample, page, view) for sample, (page, view) in zip(samples, recognitions, strict=True)]
    sys.exit(0 if report_outcomes(outcomes) else 1)


if __name__ == "__main__":
    main()
