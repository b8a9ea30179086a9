from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

PARIS_TIME_ZONE = ZoneInfo("Europe/Paris")
_UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


def get_system_time() -> datetime:
    return datetime.now(UTC)


def get_paris_date(timestamp: datetime) -> date:
    return timestamp.astimezone(PARIS_TIME_ZONE).date()


def get_paris_day_start(timestamp: datetime) -> datetime:
    return datetime.combine(get_paris_date(timestamp), time.min, PARIS_TIME_ZONE)


def clamp_timestamp(timestamp: datetime, now: datetime) -> datetime:
    """Limit a phone's `timestamp` to `now`, so that a clock that is ahead cannot block later edits."""
    return max(_UNIX_EPOCH, min(timestamp, now)).astimezone(UTC)
