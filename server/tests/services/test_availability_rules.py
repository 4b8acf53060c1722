from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from hypothesis import given
from hypothesis import strategies as st

from app.core.intervals import Interval, is_covered, merge_intervals, subtract_intervals
from app.core.wall_clock import resolve_wall_clock_time
from app.models.roster import RosterBlock
from app.schemas.sessions import Recurrence
from app.services.scheduling.availability import Availability
from app.services.scheduling.session_series import list_occurrences

NEW_YORK = ZoneInfo("America/New_York")
STEP = timedelta(minutes=30)
# Includes a zone with a 30-minute clock change and one whose clocks change at midnight.
zones = st.sampled_from(["America/New_York", "Australia/Lord_Howe", "America/Santiago", "Asia/Kolkata"]).map(ZoneInfo)
# The days before the clock changes of those zones.
base_dates = st.sampled_from([date(2027, 3, 13), date(2027, 11, 6), date(2027, 4, 3), date(2027, 9, 4)])
step_ranges = st.tuples(st.integers(0, 120), st.integers(1, 30)).map(lambda pair: range(pair[0], sum(pair)))


def build_interval(steps, base_date=date(2027, 1, 1)):
    base = datetime.combine(base_date, time(), UTC)
    return Interval(base + steps.start * STEP, base + steps.stop * STEP)


def list_steps(intervals):
    return [item.start + index * STEP for item in intervals for index in range(item.duration // STEP)]


def build_block(weekday, start_time, end_time):
    return RosterBlock(weekday=weekday, start_time=start_time, end_time=end_time, for_booking=True)


def test_new_york_block_on_the_day_of_a_clock_change_is_17_to_22_utc():
    availability = Availability(NEW_YORK, blocks=[build_block(6, "13:00", "18:00")])

    intervals = availability.list_bookable_intervals(build_interval(range(48), date(2027, 3, 14)))

    assert intervals == [(datetime(2027, 3, 14, 17, tzinfo=UTC), datetime(2027, 3, 14, 22, tzinfo=UTC))]


def test_skipped_wall_clock_time_moves_forward():
    assert resolve_wall_clock_time(date(2027, 3, 14), "02:30", NEW_YORK).astimezone(NEW_YORK).time() == time(3, 30)


@given(st.lists(step_ranges, max_size=6))
def test_merged_intervals_are_separated_by_gaps(ranges):
    merged = merge_intervals(map(build_interval, ranges))

    assert all(first.end < second.start for first, second in pairwise(merged))


@given(st.lists(step_ranges, max_size=6), step_ranges)
def test_period_is_covered_if_all_of_its_steps_are(ranges, period_steps):
    merged = merge_intervals(map(build_interval, ranges))

    assert is_covered(build_interval(period_steps), merged) == (set(period_steps) <= set().union(*ranges))


@given(st.lists(step_ranges, max_size=5), st.lists(step_ranges, max_size=5))
def test_subtraction_equals_set_difference(included_ranges, excluded_ranges):
    included, excluded = (list(map(build_interval, ranges)) for ranges in (included_ranges, excluded_ranges))

    remainders = subtract_intervals(included, excluded)

    assert list_steps(remainders) == sorted(set(list_steps(included)) - set(list_steps(excluded)))


@given(zones, base_dates, step_ranges)
def test_full_day_blocks_leave_no_gap_at_a_clock_change(zone, base_date, steps):
    availability = Availability(zone, blocks=[build_block(weekday, "00:00", "24:00") for weekday in range(7)])

    assert availability.find_unavailability_reason(build_interval(steps, base_date)) is None


@given(
    zones,
    base_dates,
    st.sets(st.tuples(st.sampled_from([0, 5, 6]), st.sampled_from([4, 8, 12, 16])), min_size=4),
    st.lists(step_ranges, max_size=2),
    st.lists(step_ranges, max_size=2),
)
def test_bookable_time_is_blocks_and_extra_time_without_time_off(zone, base_date, block_starts, extra, time_off):
    availability = Availability(
        zone,
        blocks=[build_block(weekday, f"{hour:02}:00", f"{hour + 4:02}:00") for weekday, hour in block_starts],
        extra_time=[build_interval(steps, base_date) for steps in extra],
        time_off=[build_interval(steps, base_date) for steps in time_off],
    )
    period = build_interval(range(150), base_date)
    extra_steps, time_off_steps = set(list_steps(availability.extra_time)), set(list_steps(availability.time_off))

    def is_bookable(instant):
        local = instant.astimezone(zone)
        is_in_block = (local.weekday(), local.hour // 4 * 4) in block_starts
        return (is_in_block or instant in extra_steps) and instant not in time_off_steps

    assert list_steps(availability.list_bookable_intervals(period)) == list(filter(is_bookable, list_steps([period])))


@given(zones, st.dates(date(2026, 1, 1), date(2028, 1, 1)), st.times(time(4), time(22)), st.integers(2, 104))
def test_series_repeats_the_weekday_time_and_duration(zone, first_date, start_time, count):
    start = datetime.combine(first_date, start_time, zone).astimezone(UTC)

    occurrences = list_occurrences(Interval(start, start + STEP), Recurrence(count=count), zone)

    local_starts = [item.start.astimezone(zone) for item in occurrences]
    assert [local.date() for local in local_starts] == [first_date + timedelta(weeks=index) for index in range(count)]
    assert ({local.time() for local in local_starts}, {item.duration for item in occurrences}) == ({start_time}, {STEP})


@given(zones, base_dates, step_ranges, st.integers(0, 700))
def test_series_ends_within_the_week_before_its_end_date(zone, base_date, steps, day_count):
    first = build_interval(steps, base_date)
    end_date = first.start.astimezone(zone).date() + timedelta(days=day_count)

    last = list_occurrences(first, Recurrence(end_date=end_date), zone)[-1]

    assert 0 <= (end_date - last.start.astimezone(zone).date()).days < 7
