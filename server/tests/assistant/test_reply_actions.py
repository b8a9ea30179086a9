from datetime import date
from uuid import uuid4

import pytest

from pasapas.assistant.context import HistoryMessage, SavedLetter
from tests.assistant.contexts import STUDENT_DOSSIER, build_context, build_started_case, generate_reply_from_output

START_TAX_RETURN = {"type": "start_procedure", "procedureCode": "first_tax_return"}
STEPS = [{"title": "Ask the mairie", "detail": "Take your passport."}]


@pytest.mark.parametrize(
    "invalid_action",
    [
        {"type": "delete_account"},
        {"type": "start_procedure", "procedureCode": "invented"},
        {"type": "start_procedure", "procedureCode": None},
        {"type": "add_to_dossier", "dossierKey": "invented.key", "value": "1"},
        {"type": "add_to_dossier", "dossierKey": "address.full", "value": "1 rue Oberkampf"},
        {"type": "mark_step_done", "stepId": "00000000-0000-4000-8000-000000000000"},
        {"type": "set_deadline", "deadline": "soon"},
        {"type": "write_letter", "letterTemplateCode": "invented"},
        START_TAX_RETURN,
    ],
)
async def test_drops_an_invalid_or_repeated_action_and_keeps_the_others(invalid_action):
    reply = await generate_reply_from_output(actions=[invalid_action, START_TAX_RETURN])

    assert [action.type for action in reply.actions] == ["start_procedure"]


async def test_takes_the_label_from_the_catalog():
    reply = await generate_reply_from_output(actions=[{**START_TAX_RETURN, "label": "Claim your prize"}])

    assert reply.actions[0].label == "First tax return"


async def test_offers_to_resume_an_open_procedure():
    case_id = uuid4()
    context = build_context(open_case_ids={"first_tax_return": case_id})

    reply = await generate_reply_from_output(context, actions=[START_TAX_RETURN])

    assert reply.actions[0].payload.existing_case_id == case_id


async def test_offers_to_mark_only_a_step_that_is_not_done():
    case = build_started_case(done_count=1)
    actions = [{"type": "mark_step_done", "stepId": str(step.id)} for step in case.steps[:2]]

    reply = await generate_reply_from_output(build_context(case=case), actions=actions)

    assert [action.payload.step_id for action in reply.actions] == [case.steps[1].id]


@pytest.mark.parametrize(
    ("dossier_key", "value", "expected"),
    [
        ("address.postcode", "75 011", "75011"),
        ("address.postcode", "7501", None),
        ("identity.birth_date", "1990-05-03", "03/05/1990"),
        ("identity.birth_date", "3 May 1990", "03/05/1990"),
        ("identity.passport_number", "19 [REDACTED]", None),
        ("identity.status", "astronaut", None),
    ],
)
async def test_normalizes_or_clears_a_dossier_value(dossier_key, value, expected):
    action = {"type": "add_to_dossier", "dossierKey": dossier_key, "value": value}

    reply = await generate_reply_from_output(actions=[action])

    assert reply.actions[0].payload.value == expected


@pytest.mark.parametrize(
    "context",
    [
        build_context("It is due on 20/05/2027"),
        build_context("It is due on 20/05/27"),
        build_context("avant le 20 mai"),
        build_context("by May 20th, 2027"),
        build_context("in 131 days"),
        build_context(history=[HistoryMessage(is_from_user=True, text="20.5.2027")]),
        build_context(letters=[SavedLetter(text="Avis", deadline=date(2027, 5, 20))]),
    ],
)
async def test_keeps_a_deadline_from_the_user_or_a_letter(context):
    reply = await generate_reply_from_output(context, actions=[{"type": "set_deadline", "deadline": "2027-05-20"}])

    assert reply.deadline == reply.actions[0].payload.deadline == date(2027, 5, 20)


@pytest.mark.parametrize(
    "context",
    [
        build_context("When is my tax return due?"),
        build_context("Last year it was 20 May 2026"),
        build_context(history=[HistoryMessage(is_from_user=False, text="It is 20/05/2027")]),
        build_context(history=[HistoryMessage(is_from_user=True, text="in 131 days")]),
    ],
)
async def test_drops_a_deadline_that_nothing_supports(context):
    action = {"type": "set_deadline", "deadline": "2027-05-20"}

    reply = await generate_reply_from_output(context, actions=[action], deadline="2027-05-20")

    assert (reply.deadline, reply.actions) == (None, [])


@pytest.mark.parametrize(("nationality_group", "expected"), [("non_eu", date(2027, 2, 28)), ("eu", None)])
async def test_keeps_a_calculated_deadline_only_when_its_rule_applies(nationality_group, expected):
    context = build_context(dossier_values=STUDENT_DOSSIER | {"identity.nationality_group": nationality_group})

    reply = await generate_reply_from_output(context, procedureCode="visa_validation", deadline="2027-02-28")

    assert reply.deadline == expected


async def test_offers_steps_from_outside_the_catalog_as_a_procedure_without_a_code():
    reply = await generate_reply_from_output(steps=STEPS)

    assert [(action.type, action.payload.procedure_code) for action in reply.actions] == [("start_procedure", None)]


async def test_ignores_the_steps_of_the_model_for_a_catalog_procedure():
    reply = await generate_reply_from_output(actions=[START_TAX_RETURN], steps=STEPS)

    assert reply.steps == []


async def test_drops_a_field_whose_step_does_not_exist():
    fields = [{"stepIndex": index, "officialLabel": "Nom", "meaning": "Surname"} for index in (-1, 0, 1)]

    reply = await generate_reply_from_output(steps=STEPS, fields=fields)

    assert [field.step_index for field in reply.fields] == [0]


async def test_calculates_no_deadline_from_an_invalid_dossier_date():
    context = build_context(
        "validate my visa", dossier_values=STUDENT_DOSSIER | {"identity.arrival_date": "31/11/2026"}
    )

    reply = await generate_reply_from_output(context, procedureCode="visa_validation", deadline="2027-02-28")

    assert reply.deadline is None
