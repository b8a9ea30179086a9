from datetime import date
from uuid import UUID

from pasapas.api_model import ApiModel
from pasapas.cases.models import CaseStatus
from pasapas.catalog.records.plan import PlanStage


class ArrivalPlanItem(ApiModel):
    """A date is null when the dossier lacks the date that it is counted from. Its explanation is still given."""

    procedure_code: str
    stage: PlanStage
    reason: str
    opens_on: date | None
    opens_explanation: str | None
    deadline: date | None
    deadline_explanation: str | None
    case_id: UUID | None = None
    case_status: CaseStatus | None = None


class ArrivalPlanResponse(ApiModel):
    items: list[ArrivalPlanItem]
