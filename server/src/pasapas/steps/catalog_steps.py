"""Keeps a case's steps and fields in line with a catalog procedure and the user's dossier."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.cases.models import Case
from pasapas.catalog.catalog import Catalog
from pasapas.catalog.conditions import may_apply
from pasapas.catalog.loader import load_catalog
from pasapas.catalog.records.form import FieldDefinition
from pasapas.catalog.records.procedure import Procedure, StepDefinition
from pasapas.dossier.values import get_valid_values
from pasapas.steps.models import FieldAnswer, Step
from pasapas.steps.queries import list_field_answers, list_steps
from pasapas.users.models import User


async def reconcile_catalog_steps(
    session: AsyncSession, user: User, case: Case, procedure: Procedure, now: datetime
) -> None:
    """Add the steps that may apply, and drop those that do not unless the user has worked on them."""
    dossier_values = await get_valid_values(session, user)
    definitions = [definition for definition in procedure.steps if may_apply(definition.when, dossier_values)]
    steps = await _drop_unused_steps(session, case, definitions)

    stored_codes = {step.code for step in steps}
    steps += [_build_step(case, definition, now) for definition in definitions if definition.code not in stored_codes]
    catalog_indexes = {definition.code: index for index, definition in enumerate(procedure.steps)}
    steps.sort(key=lambda step: catalog_indexes.get(step.code or "", len(catalog_indexes)))
    for index, step in enumerate(steps):
        step.index = index
    session.add_all(steps)
    await session.flush()

    await _add_missing_answers(session, case, steps, procedure, load_catalog(user.language), now)


async def _drop_unused_steps(session: AsyncSession, case: Case, definitions: Sequence[StepDefinition]) -> list[Step]:
    """Delete the untouched steps that are not in `definitions`, and return the others."""
    applicable_codes = {definition.code for definition in definitions}
    answers = await list_field_answers(session, case)
    answered_step_ids = {answer.step_id for answer in answers if answer.value is not None or answer.confirmed}
    remaining_steps = []
    for step in await list_steps(session, case):
        if step.code in applicable_codes or step.done or step.id in answered_step_ids:
            remaining_steps.append(step)
        else:
            await session.delete(step)
    return remaining_steps


async def _add_missing_answers(
    session: AsyncSession, case: Case, steps: Sequence[Step], procedure: Procedure, catalog: Catalog, now: datetime
) -> None:
    """Give each field one answer. A field that several steps list is asked once, in the first of them."""
    field_ids_by_step_code = {definition.code: definition.field_ids for definition in procedure.steps}
    answers_by_field_id = {answer.field_id: answer for answer in await list_field_answers(session, case)}
    for step in steps:
        for field_id in field_ids_by_step_code.get(step.code or "", []):
            if field_id not in answers_by_field_id:
                answers_by_field_id[field_id] = _build_answer(case, step, catalog.fields[field_id], now)

    step_indexes = {step.id: step.index for step in steps}
    answers = sorted(answers_by_field_id.values(), key=lambda answer: step_indexes[answer.step_id])
    for index, answer in enumerate(answers):
        answer.index = index
    session.add_all(answers)


def _build_step(case: Case, definition: StepDefinition, now: datetime) -> Step:
    return Step(case_id=case.id, code=definition.code, title=definition.title, detail=definition.detail, updated_at=now)


def _build_answer(case: Case, step: Step, definition: FieldDefinition, now: datetime) -> FieldAnswer:
    return FieldAnswer(
        user_id=case.user_id,
        case_id=case.id,
        step_id=step.id,
        field_id=definition.id,
        official_label=definition.official_label,
        box_code=definition.box_code,
        meaning=definition.meaning,
        value_type=definition.value_type,
        dossier_key=definition.dossier_key,
        updated_at=now,
    )
