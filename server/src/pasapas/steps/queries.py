from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.cases.models import Case
from pasapas.steps.models import FieldAnswer, Step


async def list_steps(session: AsyncSession, case: Case) -> Sequence[Step]:
    query = select(Step).where(Step.case_id == case.id).order_by(Step.index)
    return (await session.scalars(query)).all()


async def list_field_answers(session: AsyncSession, case: Case) -> Sequence[FieldAnswer]:
    query = select(FieldAnswer).where(FieldAnswer.case_id == case.id).order_by(FieldAnswer.index)
    return (await session.scalars(query)).all()
