"""The dates that a reply may offer as a deadline. A date from the model's memory is never one of them."""

from collections.abc import Mapping
from datetime import date

from pasapas.arrival_plan.calculation import calculate_plan
from pasapas.assistant.context import ConversationContext
from pasapas.assistant.written_dates import list_mentioned_dates, list_relative_dates
from pasapas.catalog.records.procedure import Procedure
from pasapas.dossier.validation_result import InvalidValueError


def is_supported_deadline(deadline: date, context: ConversationContext, procedure: Procedure | None) -> bool:
    """Return whether the user's words, a saved letter or the date rule of `procedure` gives `deadline`."""
    user_texts = [context.message, *(message.text for message in context.history if message.is_from_user)]
    return (
        any(deadline in list_mentioned_dates(text, context.today) for text in user_texts)
        or deadline in list_relative_dates(context.message, context.today)
        or any(deadline == letter.deadline for letter in context.letters)
        or (procedure is not None and deadline == calculate_deadline(procedure, context.dossier_values))
    )


def calculate_deadline(procedure: Procedure, dossier_values: Mapping[str, str]) -> date | None:
    try:
        return next((item.deadline for item in calculate_plan([procedure], dossier_values)), None)
    except InvalidValueError:
        return None  # The dossier keeps an invalid date, with a warning.
