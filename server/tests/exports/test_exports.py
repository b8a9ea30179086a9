import json
from io import BytesIO
from zipfile import ZipFile

from pasapas.jobs.queue import Job
from tests.support.api_calls import (
    create_archive,
    create_attachment,
    delete_entry,
    get_json,
    read_body,
    read_error,
    save_entry,
)
from tests.support.user_data import PERSONAL_TEXT, create_user_data, list_stored_files


async def download_archive(client, archive_id):
    response = await client.get(f"/archives/{archive_id}/content")
    with ZipFile(BytesIO(response.content)) as zip_file:
        return {name: zip_file.read(name) for name in zip_file.namelist()}


async def get_archive_status(client, archive):
    return (await get_json(client, f"/archives/{archive['id']}"))["status"]


async def test_export_holds_every_current_entry_unmasked(client):
    await save_entry(client, "tax.number", "1234567890123", sensitive=True)
    await save_entry(client, "address.city", "Paris")
    await delete_entry(client, "address.city")

    export = await get_json(client, "/export")

    assert [(entry["key"], entry["value"]) for entry in export["entries"]] == [("tax.number", "1234567890123")]


async def test_archive_holds_the_records_and_photos(client, assistant_model, run_job):
    record_ids = await create_user_data(client, assistant_model)
    case_path, attachment_id = f"cases/{record_ids['case_id']}", record_ids["attachment_id"]

    await run_job(Job.BUILD_PENDING_ARCHIVES)

    files = await download_archive(client, record_ids["archive_id"])
    assert json.loads(files["account.json"]) == await get_json(client, "/me")
    assert json.loads(files["dossier.json"]) == await get_json(client, "/export")
    assert json.loads(files[f"{case_path}/case.json"]) == await get_json(client, case_path)
    assert json.loads(files[f"{case_path}/messages.json"])[0]["text"] == f"I am {PERSONAL_TEXT}"
    assert PERSONAL_TEXT in json.loads(files[f"scans/{record_ids['scan_id']}.json"])["ocrText"]
    assert files[f"photos/{attachment_id}.jpg"] == (await client.get(f"/attachments/{attachment_id}")).content


async def test_archive_holds_nothing_of_another_user(client, other_user_client, assistant_model, run_job):
    await create_user_data(other_user_client, assistant_model)
    archive = await create_archive(client)

    await run_job(Job.BUILD_PENDING_ARCHIVES)

    files = await download_archive(client, archive["id"])
    assert not [name for name in files if name.startswith(("cases/", "photos/"))]
    assert PERSONAL_TEXT not in str(files)


async def test_archive_omits_the_photo_of_a_deleted_entry(client, run_job):
    await save_entry(client, "document.passport", "", attachmentId=(await create_attachment(client))["id"])
    await delete_entry(client, "document.passport")
    archive = await create_archive(client)

    await run_job(Job.BUILD_PENDING_ARCHIVES)

    assert list(await download_archive(client, archive["id"])) == ["account.json", "dossier.json"]


async def test_pending_archive_has_no_content(client):
    archive = await create_archive(client)

    assert read_error(await client.get(f"/archives/{archive['id']}/content")) == (409, "archive_not_ready")


async def test_repeated_request_returns_the_built_archive(client, run_job):
    archive = await create_archive(client)
    await run_job(Job.BUILD_PENDING_ARCHIVES)

    assert read_body(await client.post("/archives", json={"id": archive["id"]}))["status"] == "ready"


async def test_new_archive_replaces_the_earlier_one(client):
    earlier_archive = await create_archive(client)

    await create_archive(client)

    assert read_error(await client.get(f"/archives/{earlier_archive['id']}")) == (404, "not_found")


async def test_archive_is_deleted_after_24_hours(client, run_job, clock, settings):
    archive = await create_archive(client)
    await run_job(Job.BUILD_PENDING_ARCHIVES)
    clock.advance_time(hours=24)

    await run_job(Job.DELETE_EXPIRED_ARCHIVES)

    assert read_error(await client.get(f"/archives/{archive['id']}/content")) == (404, "not_found")
    assert list_stored_files(settings) == []


async def test_failed_archive_does_not_block_the_next(client, other_user_client, run_job, settings):
    attachment = await create_attachment(client)
    await save_entry(client, "document.passport", "", attachmentId=attachment["id"])
    (settings.storage_directory / attachment["storagePath"]).write_bytes(b"corrupt")
    corrupt_archive, next_archive = await create_archive(client), await create_archive(other_user_client)

    await run_job(Job.BUILD_PENDING_ARCHIVES)

    assert await get_archive_status(client, corrupt_archive) == "failed"
    assert await get_archive_status(other_user_client, next_archive) == "ready"
