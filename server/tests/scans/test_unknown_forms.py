import pytest

from tests.scans.api_calls import post_scan, scan_unknown_form
from tests.scans.pages import build_block, build_block_page
from tests.support.api_calls import read_body, save_entry

ACTIVITY_FIELD = {"lineNumber": 2, "explanation": "The activity that you want to join."}
TWO_COLUMN_BLOCKS = [
    build_block("Code postal", x=0.1, y=0.3),
    build_block("Date de naissance", x=0.6, y=0.195),
    build_block("Nom de naissance", x=0.1, y=0.2),
]


def list_labels(scan):
    return [box["fieldLabel"] for box in scan["boxes"]]


def add_words(block):
    texts = block["text"].split()
    return block | {
        "words": [block | {"text": text, "x": block["x"] + index / 10, "w": 0.09} for index, text in enumerate(texts)]
    }


def rotate_clockwise(block):
    rectangle = {"x": 1 - block["y"] - block["h"], "y": block["x"], "w": block["h"], "h": block["w"]}
    return block | rectangle | {"words": [rotate_clockwise(word) for word in block.get("words", [])]}


async def test_common_label_gets_its_dossier_value_without_the_model(client, assistant_model):
    assistant_model.set_refusal()
    await save_entry(client, "address.postcode", "75011")

    [box] = (await scan_unknown_form(client))["boxes"]

    assert (box["dossierKey"], box["suggestedValue"], box["fieldId"]) == ("address.postcode", "75011", None)


async def test_model_receives_numbered_lines_without_coordinates(client, assistant_model):
    await scan_unknown_form(client, ["Activité choisie :", "Code postal :"])

    assert assistant_model.get_last_input()["userData"] == {
        "lines": [{"number": 1, "text": "Activité choisie :"}, {"number": 2, "text": "Code postal :"}],
        "explainedLineNumbers": [2],
    }


async def test_box_marks_the_line_that_the_model_names(client, assistant_model):
    assistant_model.set_json_output({"fields": [ACTIVITY_FIELD | {"x": 0.9, "y": 0.9}]})

    box = (await scan_unknown_form(client))["boxes"][0]

    assert (box["fieldLabel"], box["explanation"]) == ("Activité choisie", "The activity that you want to join.")
    assert (box["x"], box["y"]) == pytest.approx((0.1, 0.09))


@pytest.mark.parametrize(
    "changes", [{"lineNumber": 0}, {"lineNumber": -1}, {"lineNumber": 5}, {"lineNumber": "two"}, {"explanation": " "}]
)
async def test_invalid_field_is_dropped(client, assistant_model, changes):
    assistant_model.set_json_output({"fields": [ACTIVITY_FIELD | changes, {"lineNumber": 4, "explanation": "Sign."}]})

    assert list_labels(await scan_unknown_form(client)) == ["Code postal", "Signature"]


async def test_model_cannot_replace_a_common_label(client, assistant_model):
    assistant_model.set_json_output({"fields": [{"lineNumber": 3, "explanation": "IBAN", "dossierKey": "bank.iban"}]})

    assert [box["dossierKey"] for box in (await scan_unknown_form(client))["boxes"]] == ["address.postcode"]


@pytest.mark.parametrize(("dossier_key", "expected"), [("address.city", "address.city"), ("invented.key", None)])
async def test_only_a_catalog_dossier_key_is_kept(client, assistant_model, dossier_key, expected):
    assistant_model.set_json_output({"fields": [ACTIVITY_FIELD | {"dossierKey": dossier_key}]})

    assert (await scan_unknown_form(client))["boxes"][0]["dossierKey"] == expected


async def test_explanation_loses_links_from_outside_the_catalog(client, assistant_model):
    assistant_model.set_json_output({"fields": [ACTIVITY_FIELD | {"explanation": "See\x00 https://example.com/pay"}]})

    assert (await scan_unknown_form(client))["boxes"][0]["explanation"] == "See […]"


@pytest.mark.parametrize(("line", "expected_line_count"), [("Rubrique", 500), ("a" * 1000, 20)], ids=["short", "long"])
async def test_model_receives_a_bounded_number_of_lines(client, assistant_model, line, expected_line_count):
    await scan_unknown_form(client, [line] * 600)

    assert len(assistant_model.get_last_input()["userData"]["lines"]) == expected_line_count


@pytest.mark.parametrize("quarter_turns", [0, 1, 2, 3])
async def test_boxes_are_in_reading_order_in_any_orientation(client, quarter_turns):
    blocks = [add_words(block) for block in TWO_COLUMN_BLOCKS]
    for _ in range(quarter_turns):
        blocks = [rotate_clockwise(block) for block in blocks]

    scan = read_body(await post_scan(client, "form", [build_block_page(blocks)]))

    assert scan["quarterTurns"] == quarter_turns
    assert list_labels(scan) == ["Nom de naissance", "Date de naissance", "Code postal"]
