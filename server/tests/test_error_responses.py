import json
from uuid import uuid4

import pytest
from pydantic import ValidationError

from pasapas.recognized_text import RecognizedPage
from tests.scans.pages import build_block, build_block_page
from tests.support.api_calls import create_case, read_error

MEGABYTE = 1024 * 1024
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


async def stream_chunks(chunks):
    while chunks:
        yield chunks.pop()


async def test_body_declared_over_12_megabytes_is_refused_unread(client):
    chunks = [bytes(MEGABYTE)] * 13

    response = await client.post(
        "/scans", content=stream_chunks(chunks), headers={"Content-Length": str(13 * MEGABYTE)}
    )

    assert (response.status_code, len(chunks)) == (413, 13)


async def test_body_of_undeclared_length_is_refused_at_its_13th_megabyte(client):
    chunks = [bytes(MEGABYTE)] * 100

    response = await client.post("/scans", content=stream_chunks(chunks))

    assert (read_error(response), len(chunks)) == ((413, "payload_too_large"), 87)


def test_page_validation_stops_at_the_first_invalid_word():
    block = build_block("Nom") | {"words": [None] * 200}

    with pytest.raises(ValidationError, match=r"^1 validation error"):
        RecognizedPage.model_validate(build_block_page([block] * 200))
