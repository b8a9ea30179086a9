from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import load_only

from pasapas.arrival_plan.calculation import calculate_plan
from pasapas.arrival_plan.schemas import ArrivalPlanItem
from pasapas.cases.models import Case, CaseStatus
from pasapas.catalog.loader import load_catalog
from pasapas.catalog.records.procedure import Procedure
from pasapas.clock import get_paris_date
from pasapas.dossier.values import get_valid_values
from pasapas.users.models import User

# A deadline that is counted from this date recurs, since each renewal moves the date.
_RECURRING_DATE_KEY = "identity.permit_expiry"
# Longer than the window for filing a renewal, and shorter than the interval between two.
_SAME_OCCURRENCE_MARGIN = relativedelta(months=3)


async def list_plan_items(session: AsyncSession, user: User) -> list[ArrivalPlanItem]:
    """Return the user's plan. An item links its procedure's latest open case, or else its latest closed one."""
    procedures = load_catalog(user.language).procedures
    items = calculate_plan(procedures.values(), await get_valid_values(session, user))
    query = (
        select(Case)
        .options(load_only(Case.procedure_code, Case.status, Case.own_deadline, Case.submitted_on, Case.updated_at))
        .where(Case.user_id == user.id, Case.procedure_code.in_([item.procedure_code for item in items]))
        .order_by(Case.status == CaseStatus.CLOSED, Case.updated_at.desc())
    )
    cases = (await session.scalars(query)).all()
    for item in items:
        procedure = procedures[item.procedure_code]
        for case in cases:
            if case.procedure_code == procedure.code and not _is_earlier_occurrence(case, item, procedure):
                item.case_id, item.case_status = case.id, case.status
                break
    return items


def _is_earlier_occurrence(case: Case, item: ArrivalPlanItem, procedure: Procedure) -> bool:
    """Return whether `case` finished a recurring duty that is now due again, such as last year's renewal."""
    is_recurring = any(rule.deadline and rule.deadline.from_key == _RECURRING_DATE_KEY for rule in procedure.plan_rules)
    if not is_recurring or item.deadline is None or case.status not in (CaseStatus.SUBMITTED, CaseStatus.CLOSED):
        return False
    case_date = max(filter(None, [case.own_deadline, case.submitted_on]), default=get_paris_date(case.updated_at))
    return case_date < item.deadline - _SAME_OCCURRENCE_MARGIN
