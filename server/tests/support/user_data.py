"""Creates one record of every kind, and reads what is stored."""

from sqlalchemy import func, select, text

from pasapas.database.schema import metadata
from tests.scans.api_calls import save_box, scan_letter, scan_unknown_form
from tests.support.api_calls import (
    create_archive,
    create_attachment,
    create_started_case,
    find_answer,
    put_submission,
    save_answer,
    save_entry,
    send_message,
)

PERSONAL_TEXT = "Okafor"


async def create_user_data(client, assistant_model):
    """Put `PERSONAL_TEXT` in every kind of record, and return the ids by path parameter name."""
    action = {"type": "start_procedure", "procedureCode": "housing_aid"}
    assistant_model.set_json_output({"text": f"Hello {PERSONAL_TEXT}", "summary": PERSONAL_TEXT, "actions": [action]})
    case = await create_started_case(client)
    attachment = await create_attachment(client)
    await client.patch(f"/cases/{case['id']}", json={"title": PERSONAL_TEXT})
    await put_submission(client, case, reference=PERSONAL_TEXT)
    entry = await save_entry(
        client, "identity.birth_surname", PERSONAL_TEXT, label=PERSONAL_TEXT, attachmentId=attachment["id"]
    )
    lines = [f"Madame {PERSONAL_TEXT}", "Code postal :"]
    letter_scan = await scan_letter(client, lines, caseId=case["id"], attachmentIds=[attachment["id"]])
    form_scan = await save_box(client, await scan_unknown_form(client, lines), 1, PERSONAL_TEXT)
    return {
        "case_id": case["id"],
        "step_id": case["steps"][0]["id"],
        "answer_id": (await save_answer(client, find_answer(case, "2042.birth_surname"), PERSONAL_TEXT))["id"],
        "message_id": (await send_message(client, case, f"I am {PERSONAL_TEXT}"))["id"],
        "key": entry["key"],
        "attachment_id": attachment["id"],
        "scan_id": letter_scan["id"],
        "form_scan_id": form_scan["id"],
        "archive_id": (await create_archive(client))["id"],
    }


def list_non_empty_tables(database_engine):
    with database_engine.connect() as connection:
        return [
            name
            for name, table in metadata.tables.items()
            if connection.scalar(select(func.count()).select_from(table))
        ]


def dump_raw_rows(database_engine):
    """Return every row as PostgreSQL holds it, without decryption."""
    with database_engine.connect() as connection:
        return repr([tuple(row) for name in metadata.tables for row in connection.execute(text(f"TABLE {name}"))])


def list_stored_files(settings):
    return [path for path in settings.storage_directory.rglob("*") if path.is_file()]
