from datetime import datetime
from typing import BinaryIO
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.attachments.links import IS_LINKED
from pasapas.attachments.models import Attachment
from pasapas.cases.models import Case
from pasapas.cases.responses import load_case_detail
from pasapas.exports.service import export_dossier
from pasapas.file_storage import FileStorage
from pasapas.messages.models import Message
from pasapas.messages.responses import build_message_response
from pasapas.scans.models import Scan
from pasapas.scans.responses import load_scan_response
from pasapas.users.models import User
from pasapas.users.schemas import UserResponse


async def write_archive(
    session: AsyncSession, user: User, storage: FileStorage, output: BinaryIO, now: datetime
) -> None:
    """Write all of the user's records, as the API serves them, and photos to `output` as a ZIP file."""
    with ZipFile(output, "w") as zip_file:
        _write_json(zip_file, "account.json", UserResponse.model_validate(user))
        _write_json(zip_file, "dossier.json", await export_dossier(session, user, now))

        for case in await session.scalars(select(Case).where(Case.user_id == user.id)):
            _write_json(zip_file, f"cases/{case.id}/case.json", await load_case_detail(session, case, user.language))
            query = select(Message).where(Message.case_id == case.id).order_by(Message.sequence_number)
            messages = [build_message_response(message, now) for message in await session.scalars(query)]
            _write_json(zip_file, f"cases/{case.id}/messages.json", messages)

        for scan in await session.scalars(select(Scan).where(Scan.user_id == user.id)):
            _write_json(zip_file, f"scans/{scan.id}.json", await load_scan_response(session, user, scan, now))

        for attachment in await session.scalars(select(Attachment).where(Attachment.user_id == user.id, IS_LINKED)):
            zip_file.writestr(f"photos/{attachment.id}.jpg", b"".join(storage.read_chunks(attachment.storage_path)))


def _write_json(zip_file: ZipFile, file_name: str, content: object) -> None:
    zip_file.writestr(file_name, to_json(content, indent=2), ZIP_DEFLATED)
