from datetime import datetime, time, timedelta

from paperbark.core.dates import SYDNEY_TIME_ZONE, get_current_time, get_sydney_date


def get_past_time(days_ago: int, sydney_time: str) -> datetime:
    """Count days_ago from the latest day whose morning is over. Day 0 takes only morning times."""
    day = get_sydney_date(get_current_time() - timedelta(days=days_ago, hours=12))
    return datetime.combine(day, time.fromisoformat(sydney_time), SYDNEY_TIME_ZONE)
