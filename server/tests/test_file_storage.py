import random
from contextlib import suppress

import pytest
from pydantic import SecretStr

from pasapas.encryption import configure_encryption
from pasapas.file_storage import FileStorage


@pytest.fixture
def storage(tmp_path):
    configure_encryption([SecretStr("01" * 32)])
    return FileStorage(tmp_path)


def test_large_file_is_read_back_in_bounded_chunks(storage):
    content = random.Random(0).randbytes(2_500_000)

    storage.write_file("user/file", content)

    chunks = list(storage.read_chunks("user/file"))
    assert b"".join(chunks) == content
    assert max(len(chunk) for chunk in chunks) == 1024 * 1024


def test_failed_write_leaves_only_the_previous_file(storage, tmp_path):
    storage.write_file("user/file", b"previous")

    with suppress(InterruptedError), storage.open_writer("user/file") as writer:
        writer.write(b"partial")
        raise InterruptedError

    assert list(storage.read_chunks("user/file")) == [b"previous"]
    assert [path.name for path in (tmp_path / "user").iterdir()] == ["file"]
