from pasapas.api_model import ApiModel
from pasapas.assistant.context import ConversationContext
from pasapas.assistant.gateway import DEFAULT_TIMEOUT_SECONDS, Prompt, call_model
from pasapas.assistant.model import AssistantModel
from pasapas.assistant.reply import AssistantReply


class _Text(ApiModel):
    text: str


async def generate_reply(
    model: AssistantModel, context: ConversationContext, timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS
) -> AssistantReply:
    """Return the reply to `context.message`, or raise `AssistantUnavailableError`."""
    prompt = Prompt("conversation_reply", _Text, "Answer userData.text.", ApiModel(), _Text(text=context.message))
    return AssistantReply(text=await call_model(model, prompt, context.sensitive_values, timeout_seconds))
