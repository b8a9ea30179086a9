from datetime import datetime

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pasapas.clock import get_paris_date
from pasapas.errors import ApiError, ErrorCode
from pasapas.quota.models import ModelUsage
from pasapas.users.models import User

MAX_MODEL_CALLS_PER_DAY = 300


async def reserve_model_call(session: AsyncSession, user: User, now: datetime) -> None:
    """Count one call against the user's daily quota, or raise `assistant_limit_reached`.

    Commit before calling the model: the user's row stays locked until then. A failed call counts too.
    """
    today = get_paris_date(now)
    next_call_count = case((ModelUsage.day == today, ModelUsage.call_count + 1), else_=1)
    statement = (
        insert(ModelUsage)
        .values(user_id=user.id, day=today, call_count=1)
        .on_conflict_do_update(index_elements=[ModelUsage.user_id], set_={"day": today, "call_count": next_call_count})
        .returning(ModelUsage.call_count)
    )
    if (await session.scalars(statement)).one() > MAX_MODEL_CALLS_PER_DAY:
        raise ApiError(
            ErrorCode.ASSISTANT_LIMIT_REACHED, f"limit of {MAX_MODEL_CALLS_PER_DAY} model calls a day reached"
        )
