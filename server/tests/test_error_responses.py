import json
from uuid import uuid4

import pytest

from tests.support.api_calls import create_case, read_error

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("title", ["a\x00b", "a\ud800b", float("nan"), " ", "x" * 81, ["a"]], ids=ascii)
async def test_unstorable_text_is_refused(client, title):
    body = json.dumps({"id": str(uuid4()), "title": title})

    response = await client.post("/cases", content=body, headers=JSON_HEADERS)

    assert read_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("body", [b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=["truncated", "not_utf8", "deep"])
async def test_malformed_json_is_refused(client, body):
    response = await client.post("/cases", content=body, headers=JSON_HEADERS)

    assert response.is_client_error
    assert response.json()["code"] == "invalid_request"


async def test_validation_error_names_the_field_without_its_value(client):
    response = await client.post("/cases", json={"id": str(uuid4()), "title": "FR14 2004 " * 10})

    assert response.json()["message"] == "body.title: String should have at most 80 characters"


@pytest.mark.parametrize("path", ["/cases", "/dossier", "/cases/{id}/messages"])
@pytest.mark.parametrize(
    "cursor",
    ["é", "e30=", "Ilx1MDAwMCI=", "OTk5OTk5OTk5OTk5OTk5OTk5OTk5"],
    ids=["not_base64", "object", "nul", "huge_integer"],
)
async def test_invalid_cursor_is_refused(client, path, cursor):
    case = await create_case(client)

    response = await client.get(path.format(**case), params={"cursor": cursor})

    assert read_error(response) == (422, "invalid_request")


async def test_unknown_path_has_an_error_code(client):
    assert read_error(await client.get("/unknown")) == (404, "not_found")


async def test_oversized_body_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/google", content=bytes(13 * 1024 * 1024))

    assert response.status_code == 413
