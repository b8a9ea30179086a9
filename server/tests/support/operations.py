"""Every operation of the OpenAPI document, with a valid request."""

from uuid import uuid4

from pasapas.api import create_api
from tests.fakes.clock import START_TIME
from tests.scans.pages import TAX_LETTER, build_block, build_block_page

OPENAPI_DOCUMENT = create_api().openapi()
ROUTES = {
    operation["operationId"]: (method, path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}


def get_path_parameters(operation, record_ids):
    # `scan_id` names a letter, which has no boxes.
    if operation == "save_scan_box":
        return {"scan_id": record_ids["form_scan_id"], "box_number": 1}
    _, path = ROUTES[operation]
    return {name: value for name, value in record_ids.items() if f"{{{name}}}" in path}


def build_method_and_url(operation, record_ids):
    method, path = ROUTES[operation]
    return method, path.format(**get_path_parameters(operation, record_ids))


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
