from tests.scans.api_calls import find_box, get_scan, save_box, scan_known_form, update_scan
from tests.support.api_calls import save_entry
from tests.support.user_data import list_non_empty_tables

PAGE_WITHOUT_YEAR = 3


async def test_known_form_uses_neither_the_model_nor_the_quota(client, assistant_model, database_engine):
    scan = await scan_known_form(client)

    assert (scan["formCode"], scan["status"], scan["isAssistantUnavailable"]) == ("2042", "done", False)
    assert assistant_model.requests == []
    assert "model_usages" not in list_non_empty_tables(database_engine)


async def test_boxes_are_numbered_from_1(client):
    scan = await scan_known_form(client)

    assert [box["n"] for box in scan["boxes"][:3]] == [1, 2, 3]


async def test_box_suggests_the_dossier_value(client):
    await save_entry(client, "address.postcode", "75011")

    box = find_box(await scan_known_form(client), "address.postcode")

    assert (box["fieldId"], box["suggestedValue"]) == ("2042.postcode", "75011")


async def test_box_suggests_a_value_derived_from_its_parts(client):
    await save_entry(client, "identity.birth_surname", "Okafor")
    await save_entry(client, "identity.first_names", "Maya")

    scan = await scan_known_form(client, "caf_rent_certificate")

    assert find_box(scan, "identity.full_name")["suggestedValue"] == "Okafor Maya"


async def test_value_that_becomes_sensitive_is_no_longer_suggested(client):
    await save_entry(client, "address.postcode", "75011")
    scan = await scan_known_form(client)

    await save_entry(client, "address.postcode", "75011", sensitive=True)

    assert find_box(await get_scan(client, scan), "address.postcode")["suggestedValue"] is None


async def test_choice_has_a_rectangle_for_each_option(client):
    box = find_box(await scan_known_form(client, page_number=2), "family.marital_status")

    assert {"married", "single"} <= {option["value"] for option in box["options"]}
    assert set(box["options"][0]) == {"value", "x", "y", "w", "h", "corners"}


async def test_explanation_follows_the_language_setting(client):
    scan = await scan_known_form(client)

    await client.patch("/me", json={"language": "fr"})

    assert "tax number" in find_box(scan, "tax.number")["explanation"]
    assert "numéro fiscal" in find_box(await get_scan(client, scan), "tax.number")["explanation"]


async def test_page_without_a_year_needs_confirmation(client):
    scan = await scan_known_form(client, page_number=PAGE_WITHOUT_YEAR)

    assert scan["needsYearConfirmation"] is True


async def test_confirming_the_year_changes_nothing_else(client):
    scan = await scan_known_form(client, page_number=PAGE_WITHOUT_YEAR)

    assert await update_scan(client, scan, isYearConfirmed=True) == scan | {"needsYearConfirmation": False}


async def test_form_of_another_year_is_analysed_as_unknown(client, assistant_model):
    assistant_model.set_json_output({"fields": [{"lineNumber": 1, "explanation": "Your income."}]})
    scan = await scan_known_form(client, page_number=PAGE_WITHOUT_YEAR)

    scan = await update_scan(client, scan, isYearConfirmed=False)

    assert (scan["formCode"], scan["needsYearConfirmation"]) == (None, False)
    assert {(box["fieldId"], box["boxCode"]) for box in scan["boxes"]} == {(None, None)}
    assert "Your income." in [box["explanation"] for box in scan["boxes"]]


async def test_confirming_a_refused_year_restores_the_boxes_and_progress(client):
    scan = await save_box(client, await scan_known_form(client, page_number=PAGE_WITHOUT_YEAR), 1, "24000")
    await update_scan(client, scan, isYearConfirmed=False)

    assert (await update_scan(client, scan, isYearConfirmed=True))["boxes"] == scan["boxes"]
