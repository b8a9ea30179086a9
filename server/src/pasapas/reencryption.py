"""Rewrites all stored data under the first of ENCRYPTION_KEYS: `python -m pasapas.reencryption`.

It locks one row at a time, so it can run beside the API, and be interrupted and run again.
"""

import asyncio

from sqlalchemy import Table, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.database.column_types import EncryptedModel, EncryptedText
from pasapas.database.engine import open_database
from pasapas.database.schema import metadata
from pasapas.file_storage import FileStorage
from pasapas.settings import Settings


async def reencrypt_data(settings: Settings) -> int:
    """Return the number of rows whose columns or file were rewritten."""
    storage = FileStorage(settings.storage_directory)
    async with open_database(settings) as session_factory, session_factory() as session:
        return sum([await _reencrypt_table(session, table, storage) for table in metadata.sorted_tables])


async def _reencrypt_table(session: AsyncSession, table: Table, storage: FileStorage) -> int:
    column_names = [column.name for column in table.c if isinstance(column.type, EncryptedText | EncryptedModel)]
    has_files = "storage_path" in table.c
    if not column_names and not has_files:
        return 0

    row_count = 0
    for primary_key in (await session.execute(select(*table.primary_key))).mappings().all():
        result = await session.execute(select(table).filter_by(**primary_key).with_for_update())
        if row := result.mappings().one_or_none():
            if column_names:
                values = {name: row[name] for name in column_names}
                await session.execute(update(table).filter_by(**primary_key).values(values))
            if has_files:
                storage.reencrypt_file(row["storage_path"])
            row_count += 1
        await session.commit()
    return row_count


if __name__ == "__main__":
    print(f"Re-encrypted {asyncio.run(reencrypt_data(Settings()))} rows and their files.")
