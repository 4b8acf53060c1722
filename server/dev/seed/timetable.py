"""The seeded studio's services, rosters and weekly timetable. Staff are named by first name."""

from typing import Any, NamedTuple

MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY = range(7)

# Name, duration in minutes, colour, and whether it is public.
SERVICES = [
    ("Reformer", 60, "#17CBE8", True),
    ("Mat Pilates", 60, "#4DCE63", True),
    ("Yoga", 75, "#9B8AFB", True),
    ("Kids Yoga", 60, "#9B8AFB", True),
    ("Barre", 60, "#F472B6", True),
    ("Prenatal", 60, "#5B9DFF", True),
    ("Stretch", 30, "#9B8AFB", True),
    ("Physio", 60, "#F5A524", True),
    ("Massage", 90, "#FB7D5B", False),
]

BOTH = {"for_booking": True, "for_rostering": True}
BOOKING = {"for_booking": True, "for_rostering": False}
ROSTERING = {"for_booking": False, "for_rostering": True}

ROSTERS: dict[str, list[tuple[list[int], str, str, dict[str, Any]]]] = {
    "Jo": [
        ([MONDAY], "09:00", "12:00", ROSTERING),
        ([MONDAY], "13:00", "18:00", BOTH),
        ([TUESDAY], "08:00", "14:00", BOTH),
        ([WEDNESDAY], "08:00", "12:00", BOOKING),
        ([WEDNESDAY], "14:00", "19:00", ROSTERING),
        ([THURSDAY], "11:00", "19:00", BOTH),
        ([FRIDAY], "08:00", "13:00", BOOKING),
        ([SATURDAY], "09:00", "13:00", BOTH),
    ],
    "Ari": [
        ([MONDAY, WEDNESDAY], "08:00", "15:00", BOTH),
        ([TUESDAY, FRIDAY], "13:00", "20:00", BOTH),
        ([THURSDAY], "09:00", "13:00", ROSTERING),
        ([SATURDAY, SUNDAY], "09:00", "13:00", BOTH),
    ],
    "Noor": [
        ([MONDAY, WEDNESDAY, THURSDAY], "10:00", "19:30", BOTH),
        ([TUESDAY, SATURDAY], "08:00", "14:00", BOTH),
        ([SUNDAY], "09:00", "12:00", BOOKING),
    ],
    "Tom": [([MONDAY, TUESDAY, THURSDAY, FRIDAY], "09:00", "17:00", BOTH)],
}


class WeeklySession(NamedTuple):
    weekday: int
    start_time: str
    title: str
    service_names: list[str]
    staff_name: str
    location: str
    capacity: int
    used_seat_count: int
    # Booked on every date, before the customers who are chosen at random.
    regular_names: tuple[str, ...] = ()


TIMETABLE = [
    WeeklySession(MONDAY, "08:30", "Yoga Flow", ["Yoga"], "Ari", "Studio 1", 12, 5, ("Daniel Okafor",)),
    WeeklySession(MONDAY, "10:30", "Mat Pilates", ["Mat Pilates"], "Noor", "Studio 1", 10, 7),
    WeeklySession(MONDAY, "11:00", "Physio", ["Physio"], "Tom", "Room 1", 1, 1, ("Farid Ismail",)),
    WeeklySession(MONDAY, "12:00", "Prenatal", ["Prenatal"], "Ari", "Studio 1", 6, 1, ("Aisha Rahman",)),
    WeeklySession(MONDAY, "14:00", "Reformer Basics", ["Reformer"], "Jo", "Studio 2", 6, 5),
    WeeklySession(MONDAY, "18:00", "Barre", ["Barre"], "Noor", "Studio 1", 8, 8),
    WeeklySession(TUESDAY, "08:00", "Mat Pilates", ["Mat Pilates"], "Noor", "Studio 1", 10, 8),
    WeeklySession(TUESDAY, "09:30", "Reformer Basics", ["Reformer"], "Jo", "Studio 2", 6, 4),
    WeeklySession(TUESDAY, "12:00", "Physio", ["Physio"], "Tom", "Room 1", 1, 1, ("Priya Nair",)),
    WeeklySession(TUESDAY, "12:30", "Barre", ["Barre"], "Noor", "Studio 1", 8, 5),
    WeeklySession(TUESDAY, "14:30", "Kids Yoga", ["Kids Yoga"], "Ari", "Studio 1", 8, 1, ("Ethan Wong",)),
    WeeklySession(TUESDAY, "18:30", "Yoga Flow", ["Yoga"], "Ari", "Studio 1", 12, 10),
    WeeklySession(WEDNESDAY, "08:30", "Yoga Flow", ["Yoga"], "Ari", "Studio 1", 12, 9),
    WeeklySession(WEDNESDAY, "11:00", "Barre", ["Barre"], "Noor", "Studio 1", 8, 3, ("Hana Sato",)),
    WeeklySession(WEDNESDAY, "13:00", "Reformer Basics", ["Reformer"], "Ari", "Studio 2", 6, 6),
    WeeklySession(WEDNESDAY, "18:00", "Mat Pilates", ["Mat Pilates"], "Noor", "Studio 1", 10, 9),
    WeeklySession(THURSDAY, "09:00", "Physio + Massage", ["Physio", "Massage"], "Tom", "Room 1", 1, 1, ("Ben Carter",)),
    WeeklySession(THURSDAY, "12:00", "Mat Pilates", ["Mat Pilates"], "Noor", "Studio 1", 10, 6),
    WeeklySession(THURSDAY, "17:30", "Reformer Strong", ["Reformer"], "Jo", "Studio 2", 6, 5),
    WeeklySession(
        FRIDAY, "09:30", "Reformer Basics", ["Reformer", "Stretch"], "Jo", "Studio 2", 6, 4, ("Maya Tan", "Liam Walsh")
    ),
    WeeklySession(FRIDAY, "13:30", "Yoga Flow", ["Yoga"], "Ari", "Studio 1", 12, 2),
    WeeklySession(SATURDAY, "08:00", "Barre", ["Barre"], "Noor", "Studio 1", 8, 7),
    WeeklySession(SATURDAY, "10:00", "Family Yoga", ["Kids Yoga"], "Ari", "Studio 1", 8, 6, ("Ethan Wong",)),
    WeeklySession(SATURDAY, "11:30", "Reformer Basics", ["Reformer"], "Jo", "Studio 2", 6, 6),
    WeeklySession(SUNDAY, "10:00", "Mat Pilates", ["Mat Pilates"], "Noor", "Studio 1", 10, 4),
    WeeklySession(SUNDAY, "11:30", "Slow Yoga", ["Yoga", "Stretch"], "Ari", "Studio 1", 12, 7),
]
