from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.arrival_plan.calculation import calculate_plan
from pasapas.arrival_plan.schemas import ArrivalPlanItem
from pasapas.cases.models import Case, CaseStatus
from pasapas.catalog.loader import load_catalog
from pasapas.dossier.values import get_valid_values
from pasapas.users.models import User


async def list_plan_items(session: AsyncSession, user: User) -> list[ArrivalPlanItem]:
    """Return the user's plan. An item links its procedure's latest open case, or else its latest closed one."""
    items = calculate_plan(load_catalog(user.language).procedures.values(), await get_valid_values(session, user))
    items_by_code = {item.procedure_code: item for item in items}
    query = (
        select(Case.procedure_code, Case.id, Case.status)
        .ext(distinct_on(Case.procedure_code))
        .where(Case.user_id == user.id, Case.procedure_code.is_not(None))
        .order_by(Case.procedure_code, Case.status == CaseStatus.CLOSED, Case.updated_at.desc())
    )
    for procedure_code, case_id, case_status in await session.execute(query):
        if procedure_code in items_by_code:
            items_by_code[procedure_code].case_id = case_id
            items_by_code[procedure_code].case_status = case_status
    return items
