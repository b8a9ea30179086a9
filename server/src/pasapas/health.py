from typing import Literal

from fastapi import APIRouter

from pasapas.api_model import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


# HEAD serves uptime monitors. The app checks reachability with GET.
@router.head("/health", include_in_schema=False)
@router.get("/health")
async def get_health() -> HealthResponse:
    return HealthResponse()
