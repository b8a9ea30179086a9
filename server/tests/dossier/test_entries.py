import pytest

from tests.support.api_calls import (
    create_attachment,
    delete_entry,
    get_json,
    list_all_pages,
    put_entry,
    read_error,
    save_entry,
)

CUSTOM_KEY = f"custom.{'0a' * 16}"


@pytest.mark.parametrize(
    ("key", "value", "expected_value"),
    [
        ("bank.iban", "fr1420041010050500013m02606", "FR14 2004 1010 0505 0001 3M02 606"),
        ("address.postcode", "75 01", "75 01"),
        (CUSTOM_KEY, " Door code\n12B ", "Door code\n12B"),
        ("document.passport", "2026-03-01", "01/03/2026"),
        ("document.passport.2", "", ""),
    ],
)
async def test_valid_value_is_normalised_and_invalid_value_is_kept(client, key, value, expected_value):
    await save_entry(client, key, value)

    assert (await get_json(client, f"/dossier/{key}"))["value"] == expected_value


@pytest.mark.parametrize(
    "key",
    [
        "address.planet",
        "address.full",
        "custom.1",
        "document.unknown",
        "document.passport.0",
        "bank.iban.2",
        "iban",
        "%00",
    ],
)
async def test_unstorable_key_is_refused(client, key):
    assert read_error(await put_entry(client, key, "value")) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("key", "expected"), [("address.postcode", ("address", "Code postal")), (CUSTOM_KEY, ("housing", "My label"))]
)
async def test_group_and_label_come_from_the_catalog_except_for_custom_keys(client, key, expected):
    await save_entry(client, key, "75011", group="housing", label="My label")
    await client.patch("/me", json={"language": "fr"})

    entry = await get_json(client, f"/dossier/{key}")

    assert (entry["group"], entry["label"]) == expected


async def test_entries_are_paged_by_key(client):
    for key in ("tax.office", "address.city", "bank.name"):
        await save_entry(client, key, "Paris")

    pages = await list_all_pages(client, "/dossier", limit=2)

    assert [[entry["key"] for entry in page] for page in pages] == [["address.city", "bank.name"], ["tax.office"]]


async def test_delete_leaves_a_tombstone_without_content(client):
    await save_entry(client, CUSTOM_KEY, "12B", attachmentId=(await create_attachment(client))["id"])

    entry = await delete_entry(client, CUSTOM_KEY)

    assert (entry["deleted"], entry["label"], entry["value"], entry["attachmentId"]) == (True, "", "", None)


async def test_deleted_entry_is_not_served(client):
    await save_entry(client, "address.city", "Paris")

    await delete_entry(client, "address.city")

    assert (await get_json(client, "/dossier"))["items"] == []
    assert read_error(await client.get("/dossier/address.city")) == (404, "not_found")


async def test_dossier_is_kept_out_of_http_caches(client):
    assert (await client.get("/dossier")).headers["Cache-Control"] == "no-store"
