"""Every operation of the OpenAPI document, with a valid request."""

import re
from uuid import uuid4

from pasapas.api import create_api
from tests.fakes.clock import START_TIME
from tests.scans.api_calls import scan_letter, scan_unknown_form
from tests.scans.pages import TAX_LETTER, build_block, build_block_page
from tests.support.api_calls import (
    create_archive,
    create_attachment,
    create_case,
    create_started_case,
    find_answer,
    save_entry,
    send_message,
)

OPENAPI_DOCUMENT = create_api().openapi()
ROUTES = {
    operation["operationId"]: (method, path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


async def create_path_parameters(client, assistant_model, operation):
    """Create only the record that the operation's path names."""
    _, path = ROUTES[operation]
    names = re.findall(r"{(\w+)}", path)
    action = {"type": "start_procedure", "procedureCode": "housing_aid"}
    assistant_model.set_json_output({"text": "Hello", "summary": "A letter.", "actions": [action]})
    record = await _create_record(client, names) if names else {}
    other_values = {"key": record.get("key"), "action_index": 0, "box_number": 1}
    return {name: other_values.get(name, record["id"]) for name in names}


async def _create_record(client, parameter_names):
    match parameter_names[0]:
        case "case_id":
            return await create_started_case(client)
        case "step_id":
            return (await create_started_case(client))["steps"][0]
        case "answer_id":
            return find_answer(await create_started_case(client), "2042.birth_surname")
        case "message_id":
            return await send_message(client, await create_case(client))
        case "key":
            return await save_entry(client, "address.city", "Lyon")
        case "attachment_id":
            return await create_attachment(client)
        case "archive_id":
            return await create_archive(client)
        case "scan_id":
            create_scan = scan_unknown_form if "box_number" in parameter_names else scan_letter
            return await create_scan(client, caseId=(await create_case(client))["id"])
    raise ValueError(f"no record is known for the path parameters {parameter_names}")


def build_method_and_url(operation, path_parameters):
    method, path = ROUTES[operation]
    return method, path.format(**path_parameters)


def build_json_body(operation):
    """Return None for an operation without a JSON body."""
    record_id = str(uuid4())
    block = build_block(TAX_LETTER[-1]) | {"words": [build_block("Vous")]}
    bodies = {
        "sign_in_with_google": {"idToken": "maya@example.org", "language": "en"},
        "update_current_user": {"language": "fr"},
        "request_deletion": {"confirmation": "DELETE"},
        "create_case": {"id": record_id, "title": "Mine"},
        "update_case": {"title": "Mine", "deadline": None, "followUpOn": None},
        "start_procedure": {"procedureCode": "first_tax_return", "messageId": None},
        "submit_case": {"submittedOn": "2027-01-09", "reference": None, "proofAttachmentId": None, "followUpOn": None},
        "send_message": {"id": record_id, "text": "Hello"},
        "update_step": {"done": True, "updatedAt": START_TIME},
        "save_field_answer": {"value": "Mine", "confirmed": True, "updatedAt": START_TIME},
        "save_dossier_entry": {"group": "tax", "label": "A", "value": "B", "sensitive": False, "updatedAt": START_TIME},
        "create_scan": {"id": record_id, "kind": "letter", "caseId": None, "pages": [build_block_page([block])]},
        "update_scan": {"deadline": "2027-02-01", "receivedOn": None, "isMarkedGenuine": False, "attachmentIds": None},
        "save_scan_box": {"value": "Mine", "done": True, "updatedAt": START_TIME},
        "create_archive": {"id": record_id},
    }
    return bodies.get(operation)
