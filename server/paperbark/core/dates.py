from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

SYDNEY_TIME_ZONE = ZoneInfo("Australia/Sydney")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_sydney_date(instant: datetime) -> date:
    return instant.astimezone(SYDNEY_TIME_ZONE).date()
