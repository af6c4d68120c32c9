from datetime import datetime, time, timedelta

from paperbark.core.dates import SYDNEY_TIME_ZONE, get_current_time, get_sydney_date


def get_past_time(days_ago: int, sydney_time: str) -> datetime:
    """Return sydney_time on the Sydney date of days_ago days and 12 hours before now.

    With days_ago=0, the result is in the past only if sydney_time is before 12:00.
    """
    day = get_sydney_date(get_current_time() - timedelta(days=days_ago, hours=12))
    return datetime.combine(day, time.fromisoformat(sydney_time), SYDNEY_TIME_ZONE)
