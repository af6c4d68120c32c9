from datetime import date, datetime
from zoneinfo import ZoneInfo

from paperbark.core.dates import get_sydney_date

RETENTION_YEARS = 5
# The Cocos (Keeling) Islands, at UTC+6:30, are the last inhabited part of Australia to end a day.
_WESTERNMOST_TIME_ZONE = ZoneInfo("Indian/Cocos")


def calculate_retain_until(created_at: datetime) -> date:
    created_date = get_sydney_date(created_at)
    year = created_date.year + RETENTION_YEARS
    if (created_date.month, created_date.day) == (2, 29):
        return date(year, 3, 1)
    return created_date.replace(year=year)


def get_earliest_australian_date(instant: datetime) -> date:
    """Every date before the result has ended everywhere in Australia."""
    return instant.astimezone(_WESTERNMOST_TIME_ZONE).date()
