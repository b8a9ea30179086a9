from datetime import date
from uuid import uuid4

from pasapas.assistant.context import CaseState, ConversationContext, StepState
from pasapas.assistant.conversation import generate_reply
from pasapas.catalog.loader import load_catalog
from pasapas.language import Language
from tests.fakes.assistant_model import FakeAssistantModel

IBAN = "FR7630006000011234567890189"
STUDENT_DOSSIER = {
    "identity.nationality_group": "non_eu",
    "identity.status": "student",
    "identity.arrival_date": "01/12/2026",
}


def build_context(message="Hello", **overrides):
    defaults = {"language": Language.EN, "today": date(2027, 1, 9), "case": CaseState(id=uuid4())}
    return ConversationContext(message=message, **defaults | overrides)


def build_started_case(procedure_code="first_tax_return", done_count=0):
    definitions = load_catalog(Language.EN).procedures[procedure_code].steps
    steps = [
        StepState(id=uuid4(), title=step.title, done=index < done_count, code=step.code)
        for index, step in enumerate(definitions)
    ]
    return CaseState(id=uuid4(), procedure_code=procedure_code, steps=steps)


async def generate_reply_from_output(context=None, **output):
    return await generate_reply(FakeAssistantModel({"text": "Do this.", **output}), context or build_context())


async def record_request(context):
    model = FakeAssistantModel()
    await generate_reply(model, context)
    return model
