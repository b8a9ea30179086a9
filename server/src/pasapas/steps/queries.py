from collections.abc import Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.cases.models import Case
from pasapas.steps.models import FieldAnswer, Step

# Built once, since most requests about a case run them.
_STEPS_QUERY = select(Step).where(Step.case_id == bindparam("case_id")).order_by(Step.index)
_ANSWERS_QUERY = select(FieldAnswer).where(FieldAnswer.case_id == bindparam("case_id")).order_by(FieldAnswer.index)
_FILLED_ANSWERS_QUERY = _ANSWERS_QUERY.where(FieldAnswer.value.is_not(None))


async def list_steps(session: AsyncSession, case: Case) -> Sequence[Step]:
    return (await session.scalars(_STEPS_QUERY, {"case_id": case.id})).all()


async def list_field_answers(session: AsyncSession, case: Case) -> Sequence[FieldAnswer]:
    return (await session.scalars(_ANSWERS_QUERY, {"case_id": case.id})).all()


async def list_filled_answers(session: AsyncSession, case: Case) -> Sequence[FieldAnswer]:
    return (await session.scalars(_FILLED_ANSWERS_QUERY, {"case_id": case.id})).all()
