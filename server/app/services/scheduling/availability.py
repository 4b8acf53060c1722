"""Evaluates weekly roster blocks and dated exceptions into the time in which a member can take sessions."""

from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select

from app.core.database import DatabaseSession
from app.core.intervals import Interval, merge_intervals, subtract_intervals
from app.core.wall_clock import list_local_dates, resolve_wall_clock_time
from app.models.roster import AvailabilityException, AvailabilityExceptionKind, RosterBlock
from app.models.workspaces import Member
from app.schemas.conflicts import ConflictKind
from app.services.scoping import select_in_workspace
from app.services.team.workspaces import get_time_zone


@dataclass(frozen=True)
class Availability:
    zone: ZoneInfo
    blocks: list[RosterBlock] = field(default_factory=list)
    time_off: list[Interval] = field(default_factory=list)
    extra_time: list[Interval] = field(default_factory=list)

    def expand_blocks(self, period: Interval, *, for_booking: bool) -> list[Interval]:
        return [
            Interval(
                resolve_wall_clock_time(local_date, block.start_time, self.zone),
                resolve_wall_clock_time(local_date, block.end_time, self.zone),
            )
            for local_date in list_local_dates(period, self.zone)
            for block in self.blocks
            if block.weekday == local_date.weekday() and block.for_booking == for_booking
        ]

    def list_bookable_intervals(self, period: Interval) -> list[Interval]:
        """Return the bookable parts of period. Time off takes precedence over extra time."""
        intervals = subtract_intervals([*self.expand_blocks(period, for_booking=True), *self.extra_time], self.time_off)
        return merge_intervals(Interval(max(start, period.start), min(end, period.end)) for start, end in intervals)

    def find_unavailability_reason(self, period: Interval) -> ConflictKind | None:
        if self.list_bookable_intervals(period) == [period]:
            return None
        if any(map(period.overlaps, self.time_off)):
            return ConflictKind.TIME_OFF
        if any(map(period.overlaps, self.expand_blocks(period, for_booking=False))):
            return ConflictKind.ROSTERING_ONLY
        return ConflictKind.NOT_ROSTERED


def load_availabilities(
    db: DatabaseSession, *, workspace_id: UUID, member_ids: Collection[UUID], period: Interval
) -> dict[UUID, Availability]:
    """Return each member's availability, which is valid only within period. A removed member has none."""
    zone = get_time_zone(db, workspace_id)
    availabilities = {member_id: Availability(zone) for member_id in member_ids}
    active_ids = select(Member.id).where(col(Member.id).in_(member_ids), col(Member.removed_at).is_(None))
    blocks = select_in_workspace(RosterBlock, workspace_id).where(col(RosterBlock.member_id).in_(active_ids))
    for block in db.exec(blocks):
        availabilities[block.member_id].blocks.append(block)
    exceptions = select_in_workspace(AvailabilityException, workspace_id).where(
        col(AvailabilityException.member_id).in_(active_ids),
        AvailabilityException.end > period.start,
        AvailabilityException.start < period.end,
    )
    for exception in db.exec(exceptions):
        availability = availabilities[exception.member_id]
        is_time_off = exception.kind == AvailabilityExceptionKind.TIME_OFF
        intervals = availability.time_off if is_time_off else availability.extra_time
        intervals.append(Interval(exception.start, exception.end))
    return availabilities
