"""Driven by the OpenAPI document, so a new route is covered as soon as it exists."""

import pytest

from tests.support.api_calls import (
    create_case,
    get_json,
    post_attachment,
    post_message,
    post_procedure,
    put_entry,
    put_submission,
    read_error,
    save_entry,
)
from tests.support.images import build_image
from tests.support.operations import ROUTES, build_json_body, build_method_and_url
from tests.support.user_data import PERSONAL_TEXT

PUBLIC_OPERATIONS = {"get_health", "sign_in_with_google"}
# A dossier key names the caller's own entry, which these two create if it is missing.
OWN_ENTRY_OPERATIONS = {"save_dossier_entry", "delete_dossier_entry"}
RECORD_OPERATIONS = [name for name, (_, path) in ROUTES.items() if "{" in path and name not in OWN_ENTRY_OPERATIONS]
COLLECTION_PATHS = [path for method, path in ROUTES.values() if method == "get" and "{" not in path]


@pytest.mark.parametrize("operation", sorted(ROUTES.keys() - PUBLIC_OPERATIONS))
async def test_route_refuses_anonymous_caller(anonymous_client, operation):
    response = await anonymous_client.request(*ROUTES[operation])

    assert read_error(response) == (401, "not_authenticated")


@pytest.mark.parametrize("operation", RECORD_OPERATIONS)
async def test_route_hides_record_from_other_user(client, other_user_client, path_parameters, operation):
    method, url = build_method_and_url(operation, path_parameters)
    body = build_json_body(operation)

    other_user_response = await other_user_client.request(method, url, json=body)
    owner_response = await client.request(method, url, json=body)

    assert read_error(other_user_response) == (404, "not_found")
    assert owner_response.status_code != 404


@pytest.mark.parametrize("path", sorted(set(COLLECTION_PATHS) - {"/catalog"}))
async def test_collection_omits_records_of_other_user(other_user_client, record_ids, path):
    content = str(await get_json(other_user_client, path))

    assert PERSONAL_TEXT not in content
    assert record_ids["case_id"] not in content


@pytest.mark.parametrize(("path", "id_name"), [("/cases", "case_id"), ("/archives", "archive_id")])
async def test_create_refuses_id_of_other_user(other_user_client, record_ids, path, id_name):
    response = await other_user_client.post(path, json={"id": record_ids[id_name]})

    assert read_error(response) == (404, "not_found")


async def test_request_body_cannot_name_attachment_of_other_user(other_user_client, record_ids):
    case = await create_case(other_user_client)
    attachment_id = record_ids["attachment_id"]

    responses = [
        await post_attachment(other_user_client, build_image(), attachment_id),
        await put_entry(other_user_client, "document.passport", "", attachmentId=attachment_id),
        await put_submission(other_user_client, case, proofAttachmentId=attachment_id),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


async def test_request_body_cannot_name_message_of_other_user(other_user_client, record_ids):
    case = await create_case(other_user_client)

    responses = [
        await post_message(other_user_client, case, message_id=record_ids["message_id"]),
        await post_procedure(other_user_client, case, messageId=record_ids["message_id"]),
    ]

    assert [response.status_code for response in responses] == [404, 404]


async def test_same_dossier_key_is_separate_for_each_user(client, other_user_client):
    await save_entry(client, "address.city", "Paris")

    await save_entry(other_user_client, "address.city", "Lyon")

    assert (await get_json(client, "/dossier/address.city"))["value"] == "Paris"
