import pytest
from pydantic import SecretStr

from pasapas.encryption import DecryptionError, configure_encryption, decrypt_bytes, encrypt_bytes
from pasapas.jobs.queue import Job
from pasapas.reencryption import reencrypt_data
from tests.support.user_data import PERSONAL_TEXT, create_user_data, dump_raw_rows, list_stored_files

OLD_KEY = SecretStr("01" * 32)
NEW_KEY = SecretStr("02" * 32)
READ_PATHS = [
    "/me",
    "/export",
    "/cases/{case_id}",
    "/cases/{case_id}/messages",
    "/attachments/{attachment_id}",
    "/scans/{scan_id}",
    "/scans/{form_scan_id}",
    "/archives/{archive_id}/content",
]


def test_equal_plaintexts_give_different_ciphertexts():
    configure_encryption([OLD_KEY])

    assert encrypt_bytes(b"75011") != encrypt_bytes(b"75011")


def test_altered_ciphertext_is_refused():
    configure_encryption([OLD_KEY])

    with pytest.raises(DecryptionError, match="corrupt"):
        decrypt_bytes(encrypt_bytes(b"75011") + b"0")


def test_missing_key_is_reported():
    configure_encryption([OLD_KEY])
    ciphertext = encrypt_bytes(b"75011")
    configure_encryption([NEW_KEY])

    with pytest.raises(DecryptionError, match="ENCRYPTION_KEYS has no key"):
        decrypt_bytes(ciphertext)


def test_malformed_key_is_refused():
    with pytest.raises(ValueError, match=r"ENCRYPTION_KEYS\[1\] must be 64 hexadecimal digits"):
        configure_encryption([NEW_KEY, SecretStr("password")])


async def test_database_holds_no_personal_text(client, assistant_model, database_engine):
    record_ids = await create_user_data(client, assistant_model)

    raw_rows = dump_raw_rows(database_engine)

    assert record_ids["case_id"] in raw_rows
    assert PERSONAL_TEXT not in raw_rows
    assert "maya@example.org" not in raw_rows


async def test_photo_and_archive_files_are_encrypted(client, assistant_model, run_job, settings):
    await create_user_data(client, assistant_model)
    await run_job(Job.BUILD_PENDING_ARCHIVES)

    contents = [path.read_bytes() for path in list_stored_files(settings)]

    assert [b"JFIF" in content for content in contents] == [False, False]


async def test_reencryption_makes_the_old_key_unnecessary(client, assistant_model, run_job, settings):
    record_ids = await create_user_data(client, assistant_model)
    await run_job(Job.BUILD_PENDING_ARCHIVES)
    urls = [path.format(**record_ids) for path in READ_PATHS]
    expected_contents = [(await client.get(url)).raise_for_status().content for url in urls]

    await reencrypt_data(settings.model_copy(update={"encryption_keys": [NEW_KEY, *settings.encryption_keys]}))

    configure_encryption([NEW_KEY])
    assert [(await client.get(url)).content for url in urls] == expected_contents
