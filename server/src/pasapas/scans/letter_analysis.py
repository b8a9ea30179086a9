"""Builds and revises a letter's result. CPU-bound: call these functions in a thread."""

from datetime import date

from pasapas.assistant.action_validation import ActionValidator
from pasapas.assistant.context import ConversationContext
from pasapas.assistant.output import ActionProposal, WriteLetterProposal
from pasapas.assistant.output_text import clean_output_text
from pasapas.catalog.loader import load_catalog
from pasapas.catalog.search.term_mentions import find_term_keys
from pasapas.letters.extraction import extract_letter_facts
from pasapas.letters.facts import SeriousKind
from pasapas.recognized_text import RecognizedPage
from pasapas.scans.model_output import LetterOutput, parse_scan_output
from pasapas.scans.page_text import list_lines, truncate_lines
from pasapas.scans.results import LetterResult
from pasapas.scans.schemas import UpdateScanRequest
from pasapas.scans.summary_check import remove_unsupported_sentences

MAX_TERM_COUNT = 6


def analyze_letter(pages: list[RecognizedPage], today: date) -> LetterResult:
    term_keys = find_term_keys(" ".join(truncate_lines(list_lines(pages))))
    return LetterResult(facts=extract_letter_facts(pages, today), term_refs=term_keys[:MAX_TERM_COUNT])


def apply_letter_output(
    letter: LetterResult, pages: list[RecognizedPage], raw_output: str, context: ConversationContext
) -> LetterResult:
    """Add the model's summary and actions. With no supported sentence, the letter still needs a model call."""
    output = parse_scan_output(raw_output, LetterOutput)
    summary = remove_unsupported_sentences(clean_output_text(output.summary), letter, pages, context.today)
    proposals: list[ActionProposal] = list(output.actions)
    if letter.facts.serious_kind is SeriousKind.REMOVAL_ORDER:
        # Writing to the préfecture does not suspend the time to appeal.
        proposals = [proposal for proposal in proposals if not isinstance(proposal, WriteLetterProposal)]
    validator = ActionValidator(context, load_catalog(context.language), procedure=None, reply_steps=[])
    # Actions of an earlier call stay, since the user may have done them.
    actions = letter.actions or validator.build_actions(proposals)
    return letter.model_copy(update={"summary": summary or None, "actions": actions})


def apply_letter_corrections(
    letter: LetterResult, pages: list[RecognizedPage], request: UpdateScanRequest, scanned_on: date
) -> LetterResult:
    """The letter is read as of `scanned_on`, so that a date without a year does not move as time passes."""
    letter = letter.model_copy()
    if request.is_marked_genuine is not None:
        letter.is_marked_genuine = request.is_marked_genuine
    if "received_on" in request.model_fields_set:
        letter.received_on = request.received_on
        letter.facts = extract_letter_facts(pages, scanned_on, request.received_on)
    # A new receipt date replaces an earlier correction, unless the correction was of a printed date.
    if request.received_on and letter.facts.deadline and letter.facts.deadline.is_calculated:
        letter.is_deadline_corrected = False
        letter.corrected_deadline = None
    if "deadline" in request.model_fields_set:
        letter.is_deadline_corrected = True
        letter.corrected_deadline = request.deadline
    if letter.summary:
        letter.summary = remove_unsupported_sentences(letter.summary, letter, pages, scanned_on) or None
    return letter
