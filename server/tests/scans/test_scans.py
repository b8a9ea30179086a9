import asyncio
import json
from uuid import uuid4

import pytest

from tests.scans.api_calls import get_scan, patch_scan, post_scan, scan_known_form, scan_letter, scan_unknown_form
from tests.scans.pages import TAX_LETTER, build_block, build_block_page, build_text_page
from tests.support.api_calls import create_case, get_json, list_all_pages, read_body, read_error

LETTER_PAGE = build_text_page(TAX_LETTER)


async def test_scan_reopens_as_it_was_created(client):
    scan = await scan_letter(client)

    assert await get_scan(client, scan) == scan


async def test_letter_keeps_the_text_and_size_of_each_page(client):
    pages = [build_text_page(["Première page du courrier"]), build_text_page(["Seconde page"]) | {"width": 900}]

    scan = read_body(await post_scan(client, "letter", pages))

    assert scan["ocrText"] == "Première page du courrier\nSeconde page"
    assert scan["pages"] == [{"width": 1131, "height": 1600}, {"width": 900, "height": 1600}]


async def test_repeated_id_returns_the_stored_scan(client, assistant_model):
    scan = await scan_letter(client)

    assert await scan_letter(client, id=scan["id"]) == scan
    assert len(assistant_model.requests) == 1


async def test_concurrent_requests_with_one_id_make_one_model_call(client, assistant_model):
    scan_id = str(uuid4())

    await asyncio.gather(*(scan_letter(client, id=scan_id) for _ in range(5)))

    assert len(assistant_model.requests) == 1


@pytest.mark.parametrize("kind", ["form", "letter"])
@pytest.mark.parametrize("lines", [[], ["a" * 19], ["a" * 10, "b" * 9], ["Nom" + " " * 40], ["\x00" * 40]])
async def test_under_20_characters_is_refused_without_a_model_call(client, assistant_model, kind, lines):
    response = await post_scan(client, kind, [build_block_page([build_block(text) for text in lines])])

    assert read_error(response) == (422, "text_unreadable")
    assert assistant_model.requests == []


async def test_20_characters_are_enough(client):
    assert (await scan_letter(client, ["a" * 20]))["status"] == "done"


@pytest.mark.parametrize(
    ("kind", "page_count", "expected_status"),
    [("form", 0, 422), ("form", 1, 201), ("form", 2, 422), ("letter", 0, 422), ("letter", 5, 201), ("letter", 6, 422)],
)
async def test_page_count_is_limited_by_kind(client, kind, page_count, expected_status):
    response = await post_scan(client, kind, [LETTER_PAGE] * page_count)

    assert response.status_code == expected_status


@pytest.mark.parametrize("kind", ["form", "letter"])
async def test_nul_is_removed_from_the_text(client, kind):
    block = build_block("Code\x00 postal de votre domicile") | {"words": [build_block("Code\x00")]}

    scan = read_body(await post_scan(client, kind, [build_block_page([block])]))

    assert scan["ocrText"] == "Code postal de votre domicile"


async def test_lone_surrogate_is_an_invalid_request(client):
    body = {"id": str(uuid4()), "kind": "letter", "pages": [build_text_page([*TAX_LETTER, "\ud800"])]}

    response = await client.post("/scans", content=json.dumps(body), headers={"Content-Type": "application/json"})

    assert read_error(response) == (422, "invalid_request")


async def test_list_is_paged_newest_first(client, clock):
    scan_ids = []
    for _ in range(3):
        scan_ids.insert(0, (await scan_letter(client))["id"])
        clock.advance_time(minutes=1)

    pages = await list_all_pages(client, "/scans", limit=2)

    assert [[item["id"] for item in page] for page in pages] == [scan_ids[:2], scan_ids[2:]]


async def test_list_without_case_id_omits_saved_scans(client):
    unsaved_scan = await scan_letter(client)
    await scan_letter(client, caseId=(await create_case(client))["id"])

    assert [item["id"] for item in (await get_json(client, "/scans"))["items"]] == [unsaved_scan["id"]]


async def test_list_of_a_case_holds_its_summaries(client):
    case = await create_case(client)
    await scan_letter(client)
    scan = await scan_known_form(client, caseId=case["id"])

    [summary] = (await get_json(client, "/scans", caseId=case["id"]))["items"]

    assert summary == {
        "id": scan["id"],
        "kind": "form",
        "caseId": case["id"],
        "formCode": "2042",
        "formPage": 1,
        "senderType": None,
        "letterDate": None,
        "deadline": None,
        "createdAt": "2027-01-09T12:00:00Z",
    }


@pytest.mark.parametrize("path", ["/scans/{id}", "/cases/{caseId}"])
async def test_scan_is_deleted_alone_or_with_its_case(client, path):
    scan = await scan_letter(client, caseId=(await create_case(client))["id"])

    await client.delete(path.format(**scan))

    assert read_error(await client.get(f"/scans/{scan['id']}")) == (404, "not_found")


@pytest.mark.parametrize(
    ("create_scan", "fields"),
    [(scan_letter, {"isYearConfirmed": True}), (scan_unknown_form, {"deadline": "2027-02-01"})],
)
async def test_field_of_the_other_kind_is_refused(client, create_scan, fields):
    response = await patch_scan(client, await create_scan(client), **fields)

    assert read_error(response) == (422, "invalid_request")


async def test_create_refuses_the_scan_id_of_another_user(client, other_user_client):
    scan = await scan_letter(client)

    response = await post_scan(other_user_client, "letter", [LETTER_PAGE], id=scan["id"])

    assert read_error(response) == (404, "not_found")


async def test_request_cannot_name_the_case_of_another_user(client, other_user_client):
    case_id = (await create_case(other_user_client))["id"]

    responses = [
        await post_scan(client, "letter", [LETTER_PAGE], caseId=case_id),
        await patch_scan(client, await scan_letter(client), caseId=case_id),
        await client.get("/scans", params={"caseId": case_id}),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
