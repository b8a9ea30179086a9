"""Scan requests as the app makes them. `post_*`, `patch_*` and `put_*` return the response; the others its body."""

from uuid import uuid4

from tests.fakes.clock import START_TIME
from tests.scans.pages import TAX_LETTER, UNKNOWN_FORM, build_known_page, build_text_page
from tests.support.api_calls import get_json, read_body


async def post_scan(client, kind, pages, **fields):
    return await client.post("/scans", json={"id": str(uuid4()), "kind": kind, "pages": pages, **fields})


async def scan_letter(client, lines=TAX_LETTER, **fields):
    return read_body(await post_scan(client, "letter", [build_text_page(lines)], **fields))


async def scan_unknown_form(client, lines=UNKNOWN_FORM, **fields):
    return read_body(await post_scan(client, "form", [build_text_page(lines)], **fields))


async def scan_known_form(client, form_code="2042", page_number=1, **fields):
    return read_body(await post_scan(client, "form", [build_known_page(form_code, page_number)], **fields))


async def get_scan(client, scan):
    return await get_json(client, f"/scans/{scan['id']}")


async def patch_scan(client, scan, **fields):
    return await client.patch(f"/scans/{scan['id']}", json=fields)


async def update_scan(client, scan, **fields):
    return read_body(await patch_scan(client, scan, **fields))


async def retry_analysis(client, scan):
    return read_body(await client.post(f"/scans/{scan['id']}/analysis"))


async def put_box(client, scan, box_number, value=None, updated_at=START_TIME):
    body = {"done": True, "value": value, "updatedAt": updated_at}
    return await client.put(f"/scans/{scan['id']}/boxes/{box_number}", json=body)


async def save_box(client, scan, box_number, value=None, updated_at=START_TIME):
    return read_body(await put_box(client, scan, box_number, value, updated_at))


def find_box(scan, dossier_key):
    return next(box for box in scan["boxes"] if box["dossierKey"] == dossier_key)
