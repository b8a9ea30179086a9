"""The dates that a reply may offer as a deadline. A date from the model's memory is never one of them."""

from collections.abc import Mapping
from datetime import date

from dateutil.relativedelta import relativedelta

from pasapas.assistant.context import ConversationContext
from pasapas.assistant.written_dates import list_mentioned_dates, parse_written_date
from pasapas.catalog.conditions import is_known_to_apply
from pasapas.catalog.records.procedure import Procedure


def is_supported_deadline(deadline: date, context: ConversationContext, procedure: Procedure | None) -> bool:
    """Return whether the user's words, a saved letter or the date rule of `procedure` gives `deadline`."""
    user_texts = [context.message, *(message.text for message in context.history if message.is_from_user)]
    return (
        any(deadline in list_mentioned_dates(text, context.today) for text in user_texts)
        or any(deadline == letter.deadline for letter in context.letters)
        or (procedure is not None and deadline == calculate_deadline(procedure, context.dossier_values))
    )


def calculate_deadline(procedure: Procedure, dossier_values: Mapping[str, str]) -> date | None:
    rule = next((rule.deadline for rule in procedure.plan_rules if is_known_to_apply(rule.when, dossier_values)), None)
    if rule is None:
        return None
    start = parse_written_date(dossier_values.get(rule.from_key, ""))
    return start + relativedelta(months=rule.months, days=rule.days) if start else None
