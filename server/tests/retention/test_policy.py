from datetime import datetime

import pytest

from paperbark.retention.policy import calculate_retain_until


@pytest.mark.parametrize(
    ("created_at", "expected"),
    [
        ("2026-06-30T13:59Z", "2031-06-30"),
        ("2026-06-30T14:00Z", "2031-07-01"),
        ("2026-12-31T13:00Z", "2032-01-01"),
        ("2028-02-29T12:00+11:00", "2033-03-01"),
        ("2027-02-28T12:00+11:00", "2032-02-28"),
    ],
)
def test_retain_until_is_the_sydney_date_plus_five_years(created_at, expected):
    assert str(calculate_retain_until(datetime.fromisoformat(created_at))) == expected
