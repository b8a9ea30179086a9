import pytest

from tests.support.api_calls import create_started_case, get_json, put_submission, save_entry

NON_EU_STUDENT = {
    "identity.nationality_group": "non_eu",
    "identity.status": "student",
    "identity.arrival_date": "15/11/2026",
    "identity.permit_expiry": "10/11/2027",
    "identity.driving_licence": "non_eu",
    "family.household": "alone",
    "housing.status": "tenant",
}
NON_EU_EMPLOYEE = NON_EU_STUDENT | {"identity.status": "employee", "housing.status": "searching"}
RETIRED_VISITOR = NON_EU_STUDENT | {
    "identity.status": "visitor",
    "family.household": "couple",
    "housing.status": "owner",
}
EU_EMPLOYEE_WITH_CHILDREN = {
    "identity.nationality_group": "eu",
    "identity.status": "employee",
    "identity.arrival_date": "15/11/2026",
    "identity.driving_licence": "eu",
    "family.household": "couple_with_children",
    "housing.status": "tenant",
}


async def get_plan(client, dossier_values):
    for key, value in dossier_values.items():
        await save_entry(client, key, value)
    return {item["procedureCode"]: item for item in (await get_json(client, "/arrival-plan"))["items"]}


def get_dates(item):
    return item["opensOn"], item["deadline"]


async def test_plan_of_a_non_eu_student(client):
    plan = await get_plan(client, NON_EU_STUDENT)

    assert get_dates(plan["visa_validation"]) == (None, "2027-02-14")
    assert get_dates(plan["residence_permit_renewal"]) == ("2027-07-10", "2027-09-09")
    assert plan["health_insurance"]["stage"] == "first_weeks"
    assert plan.keys().isdisjoint({"driving_licence_exchange", "school_enrolment", "withholding_rate"})


async def test_plan_of_an_eu_employee_with_children(client):
    plan = await get_plan(client, EU_EMPLOYEE_WITH_CHILDREN)

    assert plan.keys() >= {"school_enrolment", "child_health_cover", "family_allowance", "first_tax_return"}
    assert plan.keys().isdisjoint({"visa_validation", "residence_permit_renewal", "driving_licence_exchange"})


async def test_plan_of_a_retired_visitor(client):
    plan = await get_plan(client, RETIRED_VISITOR)

    assert get_dates(plan["health_insurance"]) == ("2027-02-15", None)
    assert plan.keys() >= {"visa_validation", "foreign_income", "foreign_accounts", "property_occupancy"}
    assert plan.keys().isdisjoint({"housing_aid", "withholding_rate", "family_allowance"})


async def test_plan_of_a_non_eu_employee(client):
    plan = await get_plan(client, NON_EU_EMPLOYEE)

    assert get_dates(plan["driving_licence_exchange"]) == (None, "2027-11-14")
    assert plan.keys() >= {"visa_validation", "residence_permit_renewal", "rental_application", "withholding_rate"}
    assert plan.keys().isdisjoint({"micro_entrepreneur", "property_occupancy"})


async def test_plan_is_ordered_by_stage_with_the_nearest_deadline_first(client):
    plan = await get_plan(client, NON_EU_EMPLOYEE)

    stages = [item["stage"] for item in plan.values()]
    assert stages == sorted(stages, key=["first_weeks", "first_months", "first_year"].index)
    assert next(iter(plan)) == "visa_validation"


async def test_unknown_nationality_is_not_told_to_validate_a_visa(client):
    assert "visa_validation" not in await get_plan(client, {})


@pytest.mark.parametrize(
    ("arrival_date", "expected_deadline"),
    [("30/11/2026", "2027-02-27"), ("15/11/26", None), ("", None)],
    ids=["shorter_month", "invalid", "missing"],
)
async def test_deadline_is_never_guessed_or_rounded_up(client, arrival_date, expected_deadline):
    plan = await get_plan(client, NON_EU_STUDENT | {"identity.arrival_date": arrival_date})

    assert plan["visa_validation"]["deadline"] == expected_deadline


async def test_item_links_an_open_case_rather_than_a_newer_closed_one(client, clock):
    open_case = await create_started_case(client)
    clock.advance_time(minutes=1)
    await client.post(f"/cases/{(await create_started_case(client))['id']}/closure")

    item = (await get_plan(client, {}))["first_tax_return"]

    assert (item["caseId"], item["caseStatus"]) == (open_case["id"], "in_progress")


async def get_renewal_status(client, permit_expiry):
    plan = await get_plan(client, NON_EU_STUDENT | {"identity.permit_expiry": permit_expiry})
    return plan["residence_permit_renewal"]["caseStatus"]


@pytest.mark.parametrize(
    ("case_deadline", "permit_expiry", "expected"),
    [
        pytest.param("2027-09-09", "10/11/2027", "submitted", id="same permit"),
        pytest.param("2027-09-09", "10/11/2028", None, id="next permit"),
        pytest.param(None, "09/05/2027", "submitted", id="same permit and no case deadline"),
        pytest.param(None, "09/05/2028", None, id="next permit and no case deadline"),
    ],
)
async def test_submitted_renewal_covers_only_its_own_permit(client, case_deadline, permit_expiry, expected):
    case = await create_started_case(client, "residence_permit_renewal")
    await client.patch(f"/cases/{case['id']}", json={"deadline": case_deadline})
    await put_submission(client, case)

    assert await get_renewal_status(client, permit_expiry) == expected


async def test_closed_renewal_does_not_cover_the_next_permit(client):
    case = await create_started_case(client, "residence_permit_renewal")
    await client.post(f"/cases/{case['id']}/closure")

    assert await get_renewal_status(client, "09/05/2028") is None


async def test_unfinished_renewal_is_linked_whatever_the_deadline(client):
    await create_started_case(client, "residence_permit_renewal")

    assert await get_renewal_status(client, "09/05/2028") == "in_progress"


async def test_non_recurring_procedure_stays_linked_when_submitted_early(client):
    await put_submission(client, await create_started_case(client, "driving_licence_exchange"))

    assert (await get_plan(client, NON_EU_EMPLOYEE))["driving_licence_exchange"]["caseStatus"] == "submitted"
