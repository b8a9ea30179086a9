from collections.abc import Iterable, Mapping
from datetime import date

from dateutil.relativedelta import relativedelta

from pasapas.arrival_plan.schemas import ArrivalPlanItem
from pasapas.catalog.conditions import is_known_to_apply
from pasapas.catalog.records.plan import DateRule, PlanRule, PlanStage
from pasapas.catalog.records.procedure import Procedure
from pasapas.dossier.validation_dates import parse_date

_STAGES = list(PlanStage)


def calculate_plan(procedures: Iterable[Procedure], dossier_values: Mapping[str, str]) -> list[ArrivalPlanItem]:
    """Return the procedures that apply to the valid `dossier_values`, by stage and then most urgent first."""
    items = []
    for procedure in procedures:
        rule = next((rule for rule in procedure.plan_rules if is_known_to_apply(rule.when, dossier_values)), None)
        if rule:
            items.append(_build_item(procedure, rule, dossier_values))
    return sorted(items, key=_get_sort_key)


def _build_item(procedure: Procedure, rule: PlanRule, dossier_values: Mapping[str, str]) -> ArrivalPlanItem:
    return ArrivalPlanItem(
        procedure_code=procedure.code,
        stage=rule.stage,
        reason=rule.reason,
        opens_on=_calculate_date(rule.opens, dossier_values),
        opens_explanation=rule.opens.explanation if rule.opens else None,
        deadline=_calculate_date(rule.deadline, dossier_values),
        deadline_explanation=rule.deadline.explanation if rule.deadline else None,
    )


def _calculate_date(rule: DateRule | None, dossier_values: Mapping[str, str]) -> date | None:
    if rule is None or rule.from_key not in dossier_values:
        return None
    return parse_date(dossier_values[rule.from_key]) + relativedelta(months=rule.months, days=rule.days)


def _get_sort_key(item: ArrivalPlanItem) -> tuple[int, date, date]:
    return _STAGES.index(item.stage), item.deadline or date.max, item.opens_on or date.min
