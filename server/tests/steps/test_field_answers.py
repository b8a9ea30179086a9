import pytest

from tests.support.api_calls import create_started_case, find_answer, get_case, save_answer, save_entry


@pytest.fixture
async def case(client):
    return await create_started_case(client)


@pytest.mark.parametrize(
    ("field_id", "value", "expected_value", "expected_confirmed"),
    [
        pytest.param("2042.postcode", "75 011", "75011", True, id="valid"),
        pytest.param("2042.postcode", "75 01", "75 01", False, id="invalid"),
        pytest.param("2042.salary", "28,500", "28,500", False, id="ambiguous"),
        pytest.param("2042.marital_status", "engaged", "engaged", False, id="unknown_option"),
        pytest.param("2042.iban", "de89370400440532013000", "DE89 3704 0044 0532 0130 00", True, id="warning"),
        pytest.param("2042.postcode", None, None, True, id="left_blank"),
        pytest.param("2042.postcode", "  ", None, True, id="only_spaces"),
    ],
)
async def test_answer_is_validated_before_it_is_stored(
    client, case, field_id, value, expected_value, expected_confirmed
):
    await save_answer(client, find_answer(case, field_id), value)

    answer = find_answer(await get_case(client, case), field_id)

    assert (answer["value"], answer["confirmed"]) == (expected_value, expected_confirmed)


async def test_save_answer_ignores_stale_updated_at(client, case, clock):
    clock.advance_time(hours=1)
    answer = await save_answer(client, find_answer(case, "2042.city"), "Lyon", updated_at="2027-01-09T12:20:00Z")

    assert await save_answer(client, answer, "Paris", updated_at="2027-01-09T12:10:00Z") == answer


async def test_save_answer_clamps_future_updated_at(client, case):
    answer = await save_answer(client, find_answer(case, "2042.city"), "Lyon", updated_at="2027-01-10T12:00:00Z")

    assert answer["updatedAt"] == "2027-01-09T12:00:00Z"


@pytest.mark.parametrize(("field_id", "expected"), [("2042.iban", True), ("2042.city", True), ("2042.postcode", False)])
async def test_answer_is_sensitive_by_default_or_by_its_own_dossier_entry(
    client, other_user_client, case, field_id, expected
):
    await save_entry(client, "address.city", "Paris", sensitive=True)
    await save_entry(other_user_client, "address.postcode", "69001", sensitive=True)

    assert find_answer(await get_case(client, case), field_id)["sensitive"] is expected
