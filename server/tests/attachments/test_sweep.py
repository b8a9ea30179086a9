import pytest

from pasapas.jobs.queue import Job
from tests.support.api_calls import create_attachment, create_case, delete_entry, put_submission, save_entry
from tests.support.user_data import list_stored_files


@pytest.fixture
def sweep_after(run_job, clock, settings):
    async def sweep_after(days):
        """Run the sweep `days` later, and return the storage paths of the remaining files."""
        clock.advance_time(days=days)
        await run_job(Job.DELETE_UNLINKED_ATTACHMENTS)
        return [path.relative_to(settings.storage_directory).as_posix() for path in list_stored_files(settings)]

    return sweep_after


async def test_new_photo_waits_for_its_link(client, sweep_after):
    attachment = await create_attachment(client)

    assert await sweep_after(days=6) == [attachment["storagePath"]]


async def test_never_linked_photo_is_deleted(client, sweep_after):
    attachment = await create_attachment(client)

    assert await sweep_after(days=7) == []
    assert (await client.get(f"/attachments/{attachment['id']}")).status_code == 404


async def test_replaced_photo_is_deleted(client, sweep_after):
    old_attachment, new_attachment = await create_attachment(client), await create_attachment(client)
    await save_entry(client, "document.passport", "", attachmentId=old_attachment["id"])
    await save_entry(client, "document.passport", "", attachmentId=new_attachment["id"])

    assert await sweep_after(days=0) == [new_attachment["storagePath"]]


async def test_photo_of_a_deleted_entry_is_deleted(client, sweep_after):
    await save_entry(client, "document.passport", "", attachmentId=(await create_attachment(client))["id"])
    await delete_entry(client, "document.passport")

    assert await sweep_after(days=0) == []


async def test_proof_of_submission_is_kept(client, sweep_after):
    proof = await create_attachment(client)
    await put_submission(client, await create_case(client), proofAttachmentId=proof["id"])

    assert await sweep_after(days=7) == [proof["storagePath"]]


async def test_removed_proof_of_submission_is_deleted(client, sweep_after):
    case = await create_case(client)
    await put_submission(client, case, proofAttachmentId=(await create_attachment(client))["id"])
    await put_submission(client, case, proofAttachmentId=None)

    assert await sweep_after(days=0) == []
