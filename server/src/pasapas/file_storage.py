"""Encrypted files on disk, in one directory per user.

A file is a sequence of length-prefixed ciphertexts, so that a large archive never has to fit in memory.
Every method blocks: call it in a thread from the API.
"""

import io
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TYPE_CHECKING, BinaryIO
from uuid import UUID

from pasapas.encryption import decrypt_bytes, encrypt_bytes

if TYPE_CHECKING:
    from _typeshed import ReadableBuffer

_CHUNK_SIZE = 1024 * 1024
_LENGTH_PREFIX_SIZE = 4


class _EncryptingWriter(io.RawIOBase):
    def __init__(self, file: BinaryIO) -> None:
        self._file = file

    def writable(self) -> bool:
        return True

    def write(self, buffer: "ReadableBuffer") -> int:
        chunk = bytes(memoryview(buffer)[:_CHUNK_SIZE])
        ciphertext = encrypt_bytes(chunk)
        self._file.write(len(ciphertext).to_bytes(_LENGTH_PREFIX_SIZE) + ciphertext)
        return len(chunk)


def build_storage_path(user_id: UUID, file_name: str) -> str:
    return f"{user_id}/{file_name}"


class FileStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    @contextmanager
    def open_writer(self, storage_path: str) -> Iterator[BinaryIO]:
        """Yield a stream whose content atomically replaces the file when the block ends without an error."""
        path = self._root_directory / storage_path
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        temporary_path = path.with_suffix(".partial")
        try:
            with temporary_path.open("wb") as file:
                with io.BufferedWriter(_EncryptingWriter(file), _CHUNK_SIZE) as writer:
                    yield writer
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(path)
        finally:
            temporary_path.unlink(missing_ok=True)

    def write_file(self, storage_path: str, content: bytes) -> None:
        with self.open_writer(storage_path) as writer:
            writer.write(content)

    def read_chunks(self, storage_path: str) -> Iterator[bytes]:
        with (self._root_directory / storage_path).open("rb") as file:
            while length_prefix := file.read(_LENGTH_PREFIX_SIZE):
                yield decrypt_bytes(file.read(int.from_bytes(length_prefix)))

    def reencrypt_file(self, storage_path: str) -> None:
        """Rewrite the file under the current key. An archive that is not built has no file, and is skipped."""
        if (self._root_directory / storage_path).exists():
            with self.open_writer(storage_path) as writer:
                writer.writelines(self.read_chunks(storage_path))

    def delete_file(self, storage_path: str) -> None:
        (self._root_directory / storage_path).unlink(missing_ok=True)

    def delete_user_files(self, user_id: UUID) -> None:
        user_directory = self._root_directory / str(user_id)
        if user_directory.exists():
            shutil.rmtree(user_directory)
