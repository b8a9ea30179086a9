from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.assistant.reply import AssistantReply
from pasapas.cases.models import Case
from pasapas.catalog.catalog import Catalog
from pasapas.catalog.records.dossier_key import ValueType
from pasapas.steps.models import FieldAnswer, Step


async def create_reply_steps(
    session: AsyncSession, case: Case, reply: AssistantReply, catalog: Catalog, now: datetime
) -> None:
    """Create the steps and fields that the model wrote for a procedure outside the catalog."""
    steps = [
        Step(case_id=case.id, index=index, title=step.title, detail=step.detail, updated_at=now)
        for index, step in enumerate(reply.steps)
    ]
    session.add_all(steps)
    await session.flush()

    for index, field in enumerate(sorted(reply.fields, key=lambda field: field.step_index)):
        key_definition = catalog.dossier_keys.get(field.dossier_key or "")
        answer = FieldAnswer(
            user_id=case.user_id,
            case_id=case.id,
            step_id=steps[field.step_index].id,
            index=index,
            official_label=field.official_label,
            box_code=field.box_code,
            meaning=field.meaning,
            value_type=key_definition.value_type if key_definition else ValueType.TEXT,
            dossier_key=field.dossier_key,
            updated_at=now,
        )
        session.add(answer)
