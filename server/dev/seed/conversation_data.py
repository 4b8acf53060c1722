"""The threads and saved replies of the seeded studio. Each age is the number of minutes before now."""

from dataclasses import dataclass, field
from typing import Any

from app.models.connections import Platform
from app.models.messages import Direction, MessageKind, MessageStatus

HOUR = 60
DAY = 24 * HOUR


@dataclass(frozen=True)
class Entry:
    age_minutes: int
    direction: Direction
    body: str
    # An attribute of SeededTeam.
    sender: str | None = None
    # Keys of conversation_files.FILE_BUILDERS.
    files: tuple[str, ...] = ()
    quotes_previous: bool = False
    fields: dict[str, Any] = field(default_factory=dict)


@dataclass(frozen=True)
class Thread:
    """A name that is a seeded customer's links the conversation to them."""

    name: str | None
    platform: Platform
    entries: list[Entry]
    assignee: str | None = None
    unread_count: int = 0
    is_archived: bool = False
    phone: str | None = None


def build_inbound(age_minutes: int, body: str = "", *files: str, **fields: Any) -> Entry:
    return Entry(age_minutes, Direction.IN, body, files=files, fields=fields)


def build_reply(age_minutes: int, sender: str, body: str, *files: str, quotes: bool = False, **fields: Any) -> Entry:
    return Entry(age_minutes, Direction.OUT, body, sender, files, quotes, {"status": MessageStatus.READ, **fields})


def build_note(age_minutes: int, sender: str, body: str) -> Entry:
    return Entry(age_minutes, Direction.INTERNAL, body, sender, fields={"kind": MessageKind.INTERNAL_NOTE})


LOCATION = {"latitude": 1.2834, "longitude": 103.8437, "name": "Outram Park MRT", "address": "Exit 4, Outram Road"}

THREADS = [
    Thread(
        "Maya Tan",
        Platform.WHATSAPP,
        [
            build_inbound(DAY + 3, "Could you send photos of the studio?"),
            build_reply(DAY, "owner", "Here’s our reformer room", "sand_photo", "green_photo", "blue_photo"),
            build_note(DAY - 20, "admin", "Knee injury last spring. Keep her in small classes."),
            build_inbound(3, "Looks lovely!"),
            build_inbound(2, "Hi, any slots Friday?"),
        ],
        assignee="owner",
        unread_count=2,
    ),
    Thread(
        "Daniel Okafor",
        Platform.INSTAGRAM,
        [build_inbound(14, "Is this the beginner class?", "green_photo")],
        unread_count=1,
    ),
    Thread(
        None,
        Platform.WHATSAPP,
        [build_inbound(55, "Do you run trial lessons for kids?")],
        unread_count=1,
        phone="+6585550146",
    ),
    Thread(
        "Sofia Reyes",
        Platform.MESSENGER,
        [
            build_inbound(95, "Can my sister and I join tonight?"),
            build_reply(89, "admin", "You’re booked. See you at 6!"),
        ],
        assignee="admin",
    ),
    Thread(
        "Priya Nair",
        Platform.WHATSAPP,
        [
            build_inbound(DAY + 2 * HOUR + 13, "", "voice_note"),
            build_inbound(DAY + 2 * HOUR + 12, "", "letter"),
            build_reply(DAY + 2 * HOUR, "owner", "Thanks, we’ve added it to your record.", quotes=True),
        ],
        assignee="owner",
    ),
    Thread(
        "Liam Walsh",
        Platform.WHATSAPP,
        [
            build_inbound(3 * DAY + 95, "I’m here, which way now?"),
            build_inbound(3 * DAY + 94, kind=MessageKind.LOCATION, details={"location": LOCATION}),
            build_reply(3 * DAY + 92, "admin", "Turn left out of exit 4. We’re above the bakery.", reaction="👍"),
            build_inbound(3 * DAY + 10, "Thanks, that was great"),
            build_reply(3 * DAY, "admin", "Any time, Liam. See you next week!"),
        ],
        assignee="admin",
    ),
    Thread(
        "Hana Sato",
        Platform.MESSENGER,
        [
            build_reply(4 * DAY + HOUR, "staff", "Welcome back, Hana! Which mornings suit you this month?"),
            build_inbound(4 * DAY, "", "voice_note"),
        ],
    ),
    Thread(
        "陈美玲",
        Platform.WHATSAPP,
        [
            build_inbound(5 * DAY + 30, "请问星期六有普拉提课吗？"),
            build_reply(5 * DAY, "staff", "有的，星期六上午九点。要帮您留位吗？"),
        ],
        assignee="staff",
    ),
    Thread(
        "Zoë Fernandez",
        Platform.INSTAGRAM,
        [
            build_inbound(6 * DAY + 40, "That new reformer 😍 Is there parking nearby?", kind=MessageKind.STORY_REPLY),
            build_reply(6 * DAY, "staff", "Yes! There’s a public car park right behind the building."),
        ],
    ),
    Thread(
        "Marcus Lee",
        Platform.WHATSAPP,
        [
            build_inbound(12 * DAY + 25, "Could I get a receipt for my class pack?"),
            build_reply(12 * DAY, "owner", "Of course. I’ve just emailed it to you."),
        ],
        is_archived=True,
    ),
]

CANNED_RESPONSES = {
    "Directions": "Hi {name}! We’re above the bakery, two minutes from Outram Park MRT, exit 4.",
    "First visit": "Welcome, {name}! Please come ten minutes early and bring grip socks. We have everything else.",
    "Late cancellation": "No problem, {name}. You can move or cancel a class for free until 12 hours before it starts.",
}
