from datetime import date

import pytest

from dev.prepare_database import prepare_database
from dev.sample_dossier import build_sample_dossier
from dev.services import create_dev_services
from pasapas.catalog.loader import load_catalog
from pasapas.language import Language
from tests.support.api_calls import get_json, list_messages, read_error
from tests.support.servers import LOOPBACK_ADDRESS, find_unused_port


@pytest.fixture
def services(settings):
    return create_dev_services(settings.model_copy(update={"assistant_base_url": None}))


async def test_dev_login_starts_empty(sign_in):
    client = await sign_in("dev:new@example.org")

    assert (await get_json(client, "/cases"))["items"] == []


async def test_sample_login_gets_its_cases_once(sign_in):
    await sign_in("dev:sample@example.org")
    client = await sign_in("dev:sample@example.org")

    cases = (await get_json(client, "/cases"))["items"]

    assert [(case["procedureCode"], case["status"]) for case in cases] == [
        ("housing_aid", "in_progress"),
        ("first_tax_return", "in_progress"),
    ]
    assert [message["status"] for message in await list_messages(client, cases[0])] == ["sent"] * 4


async def test_other_token_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/google", json={"idToken": "maya@example.org"})

    assert read_error(response) == (401, "invalid_id_token")


@pytest.mark.parametrize(("name", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")])
def test_prepare_database_names_the_unreachable_address_in_one_line(settings, name, scheme):
    unreachable_url = f"{scheme}://{LOOPBACK_ADDRESS}:{find_unused_port()}/0"

    with pytest.raises(SystemExit, match=rf"\A.*set {name} .*\Z"):
        prepare_database(settings.model_copy(update={name.lower(): unreachable_url}))


def test_sample_dossier_answers_every_plan_question():
    question_keys = {question.dossier_key for question in load_catalog(Language.EN).plan_questions}

    assert question_keys - build_sample_dossier(date(2027, 1, 9)).keys() == set()
