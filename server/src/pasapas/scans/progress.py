"""Records the boxes and actions that the user has done."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.clock import clamp_timestamp
from pasapas.errors import NotFoundError
from pasapas.scans.models import BoxAnswer, Scan
from pasapas.scans.queries import get_scan
from pasapas.scans.schemas import SaveScanBoxRequest
from pasapas.users.models import User


async def save_box(
    session: AsyncSession, user: User, scan_id: UUID, box_number: int, request: SaveScanBoxRequest, now: datetime
) -> Scan:
    """Apply the edit unless the stored answer is newer."""
    scan = await get_scan(session, user, scan_id, lock=True)
    if scan.form is None or not 1 <= box_number <= len(scan.form.boxes):
        raise NotFoundError("box", box_number)
    box = scan.form.boxes[box_number - 1]
    updated_at = clamp_timestamp(request.updated_at, now)

    answer = next((answer for answer in scan.box_answers if answer.box_key == box.key), None)
    if answer is None:
        answer = BoxAnswer(box_key=box.key, dossier_key=box.dossier_key)
        scan.box_answers.append(answer)
    elif updated_at < answer.updated_at:
        return scan
    # "" is a box that the user emptied, whereas None lets the app suggest the dossier's value.
    answer.value = None if request.value is None else request.value.strip()
    answer.done = request.done
    answer.updated_at = updated_at
    return scan


async def mark_action_done(session: AsyncSession, user: User, scan_id: UUID, action_index: int) -> Scan:
    scan = await get_scan(session, user, scan_id, lock=True)
    if scan.letter is None or not 0 <= action_index < len(scan.letter.visible_actions):
        raise NotFoundError("action", action_index)
    letter = scan.letter.model_copy(deep=True)
    letter.actions[action_index].done = True
    scan.letter = letter
    return scan
