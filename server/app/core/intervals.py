"""Half-open time intervals. Their bounds are in UTC, because datetimes of one zone compare by wall-clock time."""

from bisect import bisect_right
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple


class Interval(NamedTuple):
    start: datetime
    end: datetime

    @property
    def duration(self) -> timedelta:
        return self.end - self.start

    def overlaps(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end

    def contains(self, other: "Interval") -> bool:
        return self.start <= other.start and other.end <= self.end


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Return the union in ascending order. Adjacent intervals are joined and empty ones are dropped."""
    merged: list[Interval] = []
    for interval in sorted(item for item in intervals if item.start < item.end):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def subtract_intervals(intervals: Iterable[Interval], excluded: Iterable[Interval]) -> list[Interval]:
    gaps = merge_intervals(excluded)
    remainders = []
    for interval in merge_intervals(intervals):
        start = interval.start
        for gap in filter(interval.overlaps, gaps):
            remainders.append(Interval(start, gap.start))
            start = gap.end
        remainders.append(Interval(start, interval.end))
    return merge_intervals(remainders)


def is_covered(period: Interval, merged_intervals: Sequence[Interval]) -> bool:
    """Return whether one of merged_intervals, which is a result of merge_intervals, contains period."""
    index = bisect_right(merged_intervals, period.start, key=lambda interval: interval.start) - 1
    return index >= 0 and merged_intervals[index].contains(period)


def get_bounding_interval(intervals: Iterable[Interval]) -> Interval:
    starts, ends = zip(*intervals, strict=True)
    return Interval(min(starts), max(ends))
