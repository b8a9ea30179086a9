"""The number of queries of a request does not depend on the number of records."""

from uuid import uuid4

import pytest
from sqlalchemy import Engine, event

from pasapas.jobs.queue import Job
from tests.scans.api_calls import scan_letter
from tests.support.api_calls import create_started_case, save_entry, send_message
from tests.support.operations import ROUTES, build_json_body, build_method_and_url

OPERATIONS = [operation for operation, (method, _) in ROUTES.items() if method == "get" or operation == "send_message"]
# Authentication is one of them.
EXPECTED_QUERY_COUNTS = {
    "get_health": 0,
    "get_current_user": 1,
    "get_catalog": 1,
    "list_cases": 2,
    "get_case": 4,
    "list_messages": 3,
    "list_dossier_entries": 2,
    "get_dossier_entry": 2,
    "get_arrival_plan": 3,
    "get_attachment": 2,
    "list_scans": 2,
    "get_scan": 3,
    "export_dossier": 2,
    "get_archive": 2,
    "get_archive_content": 2,
    "send_message": 17,
}


@pytest.fixture
def statements():
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    yield statements
    event.remove(Engine, "before_cursor_execute", record_statement)


async def add_records(client, case_id):
    await create_started_case(client, "housing_aid")
    await save_entry(client, f"custom.{uuid4().hex}", "Value")
    await send_message(client, {"id": case_id})
    await scan_letter(client)
    await scan_letter(client, caseId=case_id)


@pytest.mark.parametrize("added_record_count", [0, 3])
async def test_query_counts_are_constant(client, record_ids, run_job, statements, added_record_count):
    for _ in range(added_record_count):
        await add_records(client, record_ids["case_id"])
    await run_job(Job.BUILD_PENDING_ARCHIVES)

    query_counts = {}
    for operation in OPERATIONS:
        statements.clear()
        response = await client.request(*build_method_and_url(operation, record_ids), json=build_json_body(operation))
        response.raise_for_status()
        query_counts[operation] = len(statements)

    assert query_counts == EXPECTED_QUERY_COUNTS
