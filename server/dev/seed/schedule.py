from datetime import date, timedelta
from random import Random
from typing import Any
from zoneinfo import ZoneInfo

from sqlmodel import select

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.core.wall_clock import get_local_date, resolve_wall_clock_time
from app.models.conversations import Conversation
from app.models.customers import Customer
from app.models.roster import AvailabilityException, AvailabilityExceptionKind, RosterBlock
from app.models.sessions import (
    AttendanceStatus,
    Booking,
    BookingSource,
    Service,
    Session,
    SessionSeries,
    SessionStatus,
    WaitlistEntry,
)
from dev.seed.team import SeededTeam
from dev.seed.timetable import ROSTERS, SERVICES, TIMETABLE, WEDNESDAY, WeeklySession

WEEK_OFFSETS = range(-3, 6)
# Customers whose history is only what the timetable gives them.
REGULARS_ONLY = {"Maya Tan", "Priya Nair", "Ethan Wong", "Aisha Rahman", "Farid Ismail"}
GUEST_PROBABILITY = 0.12
NO_SHOW_PROBABILITY = 0.06


class ScheduleSeeder:
    def __init__(self, db: DatabaseSession, team: SeededTeam, customers: dict[str, Customer]) -> None:
        self.db = db
        self.workspace_id = team.workspace.id
        self.zone = ZoneInfo(team.workspace.time_zone)
        self.today = get_local_date(get_current_time(), self.zone)
        self.customers = customers
        self.members = {"Jo": team.owner, "Ari": team.admin, "Noor": team.staff, "Tom": team.physiotherapist}
        self.services = {
            name: Service(
                workspace_id=self.workspace_id, name=name, duration_min=duration, colour=colour, is_public=is_public
            )
            for name, duration, colour, is_public in SERVICES
        }
        self.conversation_ids = dict(db.exec(select(Conversation.customer_id, Conversation.id)).all())
        self.random = Random(1)

    def get_date(self, weekday: int, week_offset: int) -> date:
        """Return the next date on weekday, counting today, moved by week_offset weeks."""
        return self.today + timedelta(days=(weekday - self.today.weekday()) % 7, weeks=week_offset)

    def get_member_ids(self, name: str) -> dict[str, Any]:
        return {"workspace_id": self.workspace_id, "member_id": self.members[name].id}

    def add_rosters(self) -> None:
        for name, entries in ROSTERS.items():
            ids = self.get_member_ids(name)
            for weekdays, start_time, end_time, uses in entries:
                for weekday in weekdays:
                    self.db.add(RosterBlock(**ids, weekday=weekday, start_time=start_time, end_time=end_time, **uses))

    def add_exception(
        self, name: str, kind: AvailabilityExceptionKind, day: date, times: tuple[str, str], note: str
    ) -> None:
        start, end = (resolve_wall_clock_time(day, time, self.zone) for time in times)
        self.db.add(AvailabilityException(**self.get_member_ids(name), kind=kind, start=start, end=end, note=note))

    def build_session(self, entry: WeeklySession, series: SessionSeries, week_offset: int) -> Session:
        services = [self.services[name] for name in entry.service_names]
        start = resolve_wall_clock_time(self.get_date(entry.weekday, week_offset), entry.start_time, self.zone)
        end = start + timedelta(minutes=max(service.duration_min for service in services))
        return Session(
            workspace_id=self.workspace_id,
            series_id=series.id,
            title=entry.title,
            service_ids=[service.id for service in services],
            start=start,
            end=end,
            staff_ids=[self.members[entry.staff_name].id],
            location=entry.location,
            capacity=entry.capacity,
            status=SessionStatus.COMPLETED if end <= get_current_time() else SessionStatus.SCHEDULED,
        )

    def build_booking(self, session: Session, customer: Customer, guest_count: int) -> Booking:
        conversation_id = self.conversation_ids.get(customer.id)
        sources = [BookingSource.CONVERSATION] if conversation_id else [BookingSource.STAFF, BookingSource.FORM]
        source = self.random.choice(sources)
        is_no_show = self.random.random() < NO_SHOW_PROBABILITY
        attendance = AttendanceStatus.NO_SHOW if is_no_show else AttendanceStatus.CHECKED_IN
        return Booking(
            workspace_id=self.workspace_id,
            session_id=session.id,
            customer_id=customer.id,
            guest_count=guest_count,
            source=source,
            conversation_id=conversation_id,
            booked_by_id=None if source == BookingSource.FORM else self.members[self.random.choice(["Jo", "Ari"])].id,
            attendance=attendance if session.status == SessionStatus.COMPLETED else None,
        )

    def add_attendees(self, session: Session, entry: WeeklySession, week_offset: int) -> None:
        other_names = [name for name in self.customers if name not in {*REGULARS_ONLY, *entry.regular_names}]
        names = iter([*entry.regular_names, *self.random.sample(other_names, len(other_names))])
        # Later weeks are emptier.
        seat_count = max(entry.used_seat_count // (1 + max(week_offset, 0)), len(entry.regular_names))
        is_full_class = seat_count == session.capacity > 1
        while seat_count > 0:
            guest_count = int(seat_count > len(entry.regular_names) + 1 and self.random.random() < GUEST_PROBABILITY)
            self.db.add(self.build_booking(session, self.customers[next(names)], guest_count))
            seat_count -= 1 + guest_count
        if is_full_class and session.status == SessionStatus.SCHEDULED:
            for guest_count in (0, 1):
                ids: dict[str, Any] = {"session_id": session.id, "customer_id": self.customers[next(names)].id}
                self.db.add(WaitlistEntry(workspace_id=self.workspace_id, guest_count=guest_count, **ids))

    def add_timetable(self) -> None:
        series = [SessionSeries(workspace_id=self.workspace_id) for _ in TIMETABLE]
        self.db.add_all([*self.services.values(), *series])
        self.db.flush()
        occurrences = [
            (self.build_session(entry, entry_series, week_offset), entry, week_offset)
            for entry, entry_series in zip(TIMETABLE, series, strict=True)
            for week_offset in WEEK_OFFSETS
        ]
        self.db.add_all(session for session, _, _ in occurrences)
        self.db.flush()
        for occurrence in occurrences:
            self.add_attendees(*occurrence)


def seed_schedule(db: DatabaseSession, team: SeededTeam, customers: dict[str, Customer]) -> dict[str, Service]:
    """Return the seeded services by name. Bookings link to the conversations that are already seeded."""
    seeder = ScheduleSeeder(db, team, customers)
    seeder.add_rosters()
    seeder.add_timetable()
    cover_date = seeder.get_date(WEDNESDAY, 2)
    seeder.add_exception("Noor", AvailabilityExceptionKind.TIME_OFF, cover_date, ("00:00", "24:00"), "Family wedding")
    seeder.add_exception("Jo", AvailabilityExceptionKind.EXTRA, cover_date, ("17:00", "20:00"), "Covering for Noor")
    db.flush()
    return seeder.services
