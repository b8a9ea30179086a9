import asyncio
from uuid import uuid4

import pytest

from pasapas.catalog.loader import load_catalog
from pasapas.language import Language
from tests.support.api_calls import (
    create_case,
    create_started_case,
    find_answer,
    get_case,
    post_procedure,
    read_body,
    read_error,
    save_answer,
    save_entry,
    send_message,
    update_step,
)

CATALOG = load_catalog(Language.EN)
OUTSIDE_CATALOG_OUTPUT = {
    "text": "Here is how to register your cat.",
    "actions": [],
    "termRefs": [],
    "steps": [
        {"title": "See a vet", "detail": "Bring its passport."},
        {"title": "Send the form", "detail": "By post."},
    ],
    "fields": [
        {"stepIndex": 1, "officialLabel": "Code postal", "meaning": "Postcode", "dossierKey": "address.postcode"}
    ],
}


def get_step_codes(case):
    return [step["code"] for step in case["steps"]]


async def restart_procedure(client, case):
    return read_body(await post_procedure(client, case, procedureCode=case["procedureCode"]))


async def test_start_puts_the_case_at_its_first_step(client):
    case = await create_started_case(client)

    assert (case["status"], case["nextStepIndex"], case["nextStepTitle"]) == (
        "in_progress",
        0,
        "Check your tax residence",
    )


async def test_every_procedure_starts_with_one_empty_answer_per_field_in_order(client):
    for procedure in CATALOG.procedures.values():
        expected_values = {field_id: None for step in procedure.steps for field_id in step.field_ids}

        case = await create_started_case(client, procedure.code)

        assert [(answer["fieldId"], answer["value"]) for answer in case["fieldAnswers"]] == [*expected_values.items()]


@pytest.mark.parametrize(("status", "is_expected"), [("student", True), ("employee", False), ("not an option", True)])
async def test_step_is_left_out_only_when_a_valid_dossier_value_rules_it_out(client, status, is_expected):
    await save_entry(client, "identity.status", status)

    case = await create_started_case(client, "housing_aid")

    assert ("check_student_rule" in get_step_codes(case)) is is_expected


async def test_restart_overwrites_nothing(client, clock):
    case = await create_started_case(client)
    await update_step(client, case["steps"][0])
    await save_answer(client, find_answer(case, "2042.postcode"), "75011")
    expected_case = await get_case(client, case)
    clock.advance_time(minutes=1)

    assert await restart_procedure(client, case) == expected_case


async def test_restart_inserts_a_step_that_now_applies_in_order(client):
    await save_entry(client, "identity.status", "employee")
    case = await create_started_case(client, "housing_aid")
    await save_entry(client, "identity.status", "student")

    case = await restart_procedure(client, case)

    assert [(step["index"], step["code"]) for step in case["steps"][:2]] == [
        (0, "check_student_rule"),
        (1, "estimate_aid"),
    ]


@pytest.mark.parametrize("is_done", [False, True])
async def test_restart_keeps_a_step_that_no_longer_applies_only_if_it_is_done(client, is_done):
    case = await create_started_case(client, "housing_aid")
    await update_step(client, case["steps"][0], done=is_done)
    await save_entry(client, "identity.status", "employee")

    case = await restart_procedure(client, case)

    assert ("check_student_rule" in get_step_codes(case)) is is_done


async def test_restart_keeps_a_step_that_no_longer_applies_only_if_it_has_answers(client):
    case = await create_started_case(client, "vehicle_registration")
    await save_answer(client, find_answer(case, "quitus_fiscal.make"), "Fiat")
    await save_entry(client, "identity.vehicle_origin", "non_eu")

    case = await restart_procedure(client, case)

    assert find_answer(case, "quitus_fiscal.make")["value"] == "Fiat"
    assert "prepare_tax_clearance" not in get_step_codes(case)


async def test_concurrent_starts_create_each_step_once(client):
    case = await create_case(client)

    responses = await asyncio.gather(*(post_procedure(client, case, procedureCode="housing_aid") for _ in range(3)))

    expected_codes = [step.code for step in CATALOG.procedures["housing_aid"].steps]
    assert [get_step_codes(read_body(response)) for response in responses] == [expected_codes] * 3


async def test_second_procedure_is_refused(client):
    case = await create_started_case(client)

    response = await post_procedure(client, case, procedureCode="housing_aid")

    assert read_error(response) == (409, "procedure_already_started")


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        ({"procedureCode": "unknown"}, 404),
        ({}, 422),
        ({"procedureCode": "housing_aid", "messageId": str(uuid4())}, 422),
    ],
)
async def test_start_needs_exactly_one_existing_source(client, body, expected_status):
    response = await post_procedure(client, await create_case(client), **body)

    assert response.status_code == expected_status


async def test_catalog_text_follows_the_language(client):
    french_catalog = load_catalog(Language.FR)
    case = await create_started_case(client)

    await client.patch("/me", json={"language": "fr"})

    case = await get_case(client, case)
    assert (
        case["nextStepTitle"]
        == case["steps"][0]["title"]
        == french_catalog.procedures["first_tax_return"].steps[0].title
    )
    assert find_answer(case, "2042.postcode")["meaning"] == french_catalog.fields["2042.postcode"].meaning


async def test_reply_outside_the_catalog_creates_its_steps_and_fields_once(client, assistant_model):
    assistant_model.set_json_output(OUTSIDE_CATALOG_OUTPUT)
    case = await create_case(client)
    message = await send_message(client, case, "I brought my cat")

    await post_procedure(client, case, messageId=message["id"])
    case = read_body(await post_procedure(client, case, messageId=message["id"]))

    [answer] = case["fieldAnswers"]
    assert [(step["code"], step["title"]) for step in case["steps"]] == [(None, "See a vet"), (None, "Send the form")]
    assert (answer["fieldId"], answer["valueType"], answer["stepId"]) == (None, "postcode", case["steps"][1]["id"])


async def test_reply_without_steps_cannot_be_started(client):
    case = await create_case(client)
    message = await send_message(client, case)

    assert read_error(await post_procedure(client, case, messageId=message["id"])) == (422, "invalid_request")
