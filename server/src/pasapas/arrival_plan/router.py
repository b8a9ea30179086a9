from fastapi import APIRouter

from pasapas.arrival_plan import service
from pasapas.arrival_plan.schemas import ArrivalPlanResponse
from pasapas.auth.dependencies import CurrentUser
from pasapas.dependencies import DatabaseSession

router = APIRouter(tags=["arrival plan"])


@router.get("/arrival-plan")
async def get_arrival_plan(session: DatabaseSession, user: CurrentUser) -> ArrivalPlanResponse:
    return ArrivalPlanResponse(items=await service.list_plan_items(session, user))
