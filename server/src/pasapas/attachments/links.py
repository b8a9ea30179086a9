"""SQL conditions on the links between an `Attachment` and the records of any table."""

from sqlalchemy import exists, or_

from pasapas.attachments.models import Attachment
from pasapas.database.schema import metadata

IS_LINKED = or_(
    *(
        exists().where(foreign_key.parent == Attachment.id)
        for table in metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Attachment.__table__
    )
)

IS_ORPHANED = Attachment.was_linked & ~IS_LINKED
"""The user replaced the photo, or deleted the last record that linked it."""
