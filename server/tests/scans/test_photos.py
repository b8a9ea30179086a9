from pasapas.jobs.queue import Job
from tests.scans.api_calls import get_scan, patch_scan, post_scan, scan_letter, update_scan
from tests.scans.pages import TAX_LETTER, build_text_page
from tests.support.api_calls import create_attachment, create_case, save_entry
from tests.support.user_data import list_stored_files


async def create_attachment_ids(client, count):
    return [(await create_attachment(client))["id"] for _ in range(count)]


async def test_photos_can_be_linked_after_the_analysis(client):
    scan = await scan_letter(client)
    attachment_ids = await create_attachment_ids(client, 2)

    assert (await update_scan(client, scan, attachmentIds=attachment_ids))["attachmentIds"] == attachment_ids


async def test_new_photo_list_replaces_the_previous_one_in_order(client):
    first_id, second_id, third_id = await create_attachment_ids(client, 3)
    scan = await scan_letter(client, attachmentIds=[first_id, second_id, third_id])

    await update_scan(client, scan, attachmentIds=[third_id, first_id])

    assert (await get_scan(client, scan))["attachmentIds"] == [third_id, first_id]


async def test_other_update_keeps_the_photos(client):
    attachment_ids = await create_attachment_ids(client, 1)
    scan = await scan_letter(client, attachmentIds=attachment_ids)

    assert (await update_scan(client, scan, deadline=None))["attachmentIds"] == attachment_ids


async def test_deleted_photo_leaves_the_scan(client):
    [attachment_id] = await create_attachment_ids(client, 1)
    scan = await scan_letter(client, attachmentIds=[attachment_id])

    await client.delete(f"/attachments/{attachment_id}")

    assert (await get_scan(client, scan))["attachmentIds"] == []


async def test_sweep_deletes_only_the_photos_of_deleted_scans(client, run_job, settings):
    kept_id, swept_id = await create_attachment_ids(client, 2)
    await scan_letter(client, attachmentIds=[kept_id])
    deleted_scan = await scan_letter(client, attachmentIds=[swept_id])
    await client.delete(f"/scans/{deleted_scan['id']}")

    await run_job(Job.DELETE_UNLINKED_ATTACHMENTS)

    assert [kept_id in path.name for path in list_stored_files(settings)] == [True]


async def test_request_cannot_name_the_photo_of_another_user(client, other_user_client):
    attachment_ids = await create_attachment_ids(other_user_client, 1)

    responses = [
        await post_scan(client, "letter", [build_text_page(TAX_LETTER)], attachmentIds=attachment_ids),
        await patch_scan(client, await scan_letter(client), attachmentIds=attachment_ids),
    ]

    assert [response.status_code for response in responses] == [404, 404]


async def test_photo_of_a_deleted_case_is_not_served(client):
    case = await create_case(client)
    [attachment_id] = await create_attachment_ids(client, 1)
    await scan_letter(client, caseId=case["id"], attachmentIds=[attachment_id])

    await client.delete(f"/cases/{case['id']}")

    assert (await client.get(f"/attachments/{attachment_id}")).status_code == 404


async def test_photo_of_a_deleted_scan_stays_while_the_dossier_links_it(client, run_job):
    [attachment_id] = await create_attachment_ids(client, 1)
    scan = await scan_letter(client, attachmentIds=[attachment_id])
    await save_entry(client, "document.passport", "", attachmentId=attachment_id)

    await client.delete(f"/scans/{scan['id']}")
    await run_job(Job.DELETE_UNLINKED_ATTACHMENTS)

    assert (await client.get(f"/attachments/{attachment_id}")).status_code == 200
