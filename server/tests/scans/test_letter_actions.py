import pytest

from tests.scans.api_calls import get_scan, scan_letter
from tests.scans.pages import REMOVAL_ORDER_LETTER, TAX_LETTER
from tests.support.api_calls import create_started_case, read_error

START_ACTION = {"type": "start_procedure", "procedureCode": "tax_payment_plan"}
LETTER_ACTION = {"type": "write_letter", "letterTemplateCode": "informal_appeal"}
LENS_ACTION = {"type": "open_form_lens", "formCode": "2042"}


@pytest.fixture
def scan_with_actions(client, assistant_model):
    async def scan_with_actions(actions, lines=TAX_LETTER):
        assistant_model.set_json_output({"summary": "This letter is important.", "actions": actions})
        return await scan_letter(client, lines)

    return scan_with_actions


def list_action_types(scan):
    return [action["type"] for action in scan["actions"]]


async def test_catalog_actions_are_kept_in_order(scan_with_actions):
    scan = await scan_with_actions([LETTER_ACTION, START_ACTION, LENS_ACTION])

    assert list_action_types(scan) == ["write_letter", "start_procedure", "open_form_lens"]


@pytest.mark.parametrize(
    "action",
    [
        START_ACTION | {"procedureCode": "invented"},
        START_ACTION | {"procedureCode": None},
        LETTER_ACTION | {"letterTemplateCode": "invented"},
        {"type": "set_deadline", "deadline": "2027-02-15"},
        {"type": "add_to_dossier", "dossierKey": "address.city", "value": "Paris"},
        LENS_ACTION,
    ],
)
async def test_unknown_unsuitable_or_repeated_action_is_dropped(scan_with_actions, action):
    assert list_action_types(await scan_with_actions([action, LENS_ACTION])) == ["open_form_lens"]


async def test_started_procedure_is_offered_for_resuming(client, scan_with_actions):
    case = await create_started_case(client, "tax_payment_plan")

    [action] = (await scan_with_actions([START_ACTION]))["actions"]

    assert action["payload"] == {"procedureCode": "tax_payment_plan", "existingCaseId": case["id"]}


async def test_removal_order_gets_no_write_letter_action(scan_with_actions):
    scan = await scan_with_actions([LETTER_ACTION, LENS_ACTION], REMOVAL_ORDER_LETTER)

    assert list_action_types(scan) == ["open_form_lens"]


async def test_action_stays_done(client, scan_with_actions):
    scan = await scan_with_actions([START_ACTION, LETTER_ACTION])

    await client.put(f"/scans/{scan['id']}/actions/1/done")

    assert [action["done"] for action in (await get_scan(client, scan))["actions"]] == [False, True]


@pytest.mark.parametrize("action_index", [-1, 1])
async def test_unknown_action_is_not_found(client, scan_with_actions, action_index):
    scan = await scan_with_actions([START_ACTION])

    assert read_error(await client.put(f"/scans/{scan['id']}/actions/{action_index}/done")) == (404, "not_found")
