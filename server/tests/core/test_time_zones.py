from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

import app  # noqa: F401 (importing it selects the time zone database)


def test_time_zone_rules_come_from_the_locked_tzdata_package():
    # British Columbia stopped changing its clocks in 2026, which an older system database does not know.
    assert datetime(2027, 1, 15, tzinfo=ZoneInfo("America/Vancouver")).utcoffset() == timedelta(hours=-7)
