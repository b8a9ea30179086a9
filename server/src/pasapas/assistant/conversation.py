"""The chat pipeline: retrieve, build the prompt, redact, call, parse, validate."""

from pasapas.assistant.context import ConversationContext
from pasapas.assistant.gateway import DEFAULT_TIMEOUT_SECONDS, call_model
from pasapas.assistant.model import AssistantModel
from pasapas.assistant.parsing import parse_output
from pasapas.assistant.prompt import build_prompt
from pasapas.assistant.reply import AssistantReply
from pasapas.assistant.reply_validation import validate_output
from pasapas.assistant.retrieval import retrieve_entries
from pasapas.catalog.loader import load_catalog


async def generate_reply(
    model: AssistantModel, context: ConversationContext, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
) -> AssistantReply:
    """Return the reply to `context.message`, or raise `AssistantUnavailableError`."""
    catalog = load_catalog(context.language)
    retrieval = retrieve_entries(context, catalog)
    prompt = build_prompt(context, retrieval, catalog)
    raw_output = await call_model(model, prompt, context.sensitive_values, timeout_seconds)
    return validate_output(parse_output(raw_output), context, retrieval, catalog)
