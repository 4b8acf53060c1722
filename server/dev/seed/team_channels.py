from dataclasses import dataclass
from datetime import timedelta
from io import BytesIO

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.attachments import Attachment
from app.models.team_channels import TeamChannel, TeamMessage
from app.models.workspaces import Member
from app.schemas.team_channels import TeamMessageCreate
from app.services.files.attachment_files import build_pending_upload, write_files
from app.services.media.preparation import prepare_file
from app.services.team_chat.team_channels import DEFAULT_CHANNEL_NAME, create_channel, mark_channel_read
from app.services.team_chat.team_messages import send_message
from dev.seed.conversation_files import FILE_BUILDERS
from dev.seed.team import SeededTeam

HOUR_MINUTES = 60
DAY_MINUTES = 24 * HOUR_MINUTES
# Everyone has read the messages that are older than this.
UNREAD_AGE_MINUTES = HOUR_MINUTES
ARCHIVED_CHANNEL_NAME = "open-day"


@dataclass(frozen=True)
class Post:
    """author is an attribute of SeededTeam, and files are keys of FILE_BUILDERS."""

    age_minutes: int
    author: str
    body: str
    files: tuple[str, ...] = ()


POSTS_BY_CHANNEL = {
    "front-desk": [
        Post(DAY_MINUTES + 30, "staff", "Priya dropped off her physio letter.", ("letter",)),
        Post(DAY_MINUTES + 12, "physiotherapist", "Thanks. No overhead work for her for six weeks."),
        Post(3 * HOUR_MINUTES, "owner", "Maya asked about Friday. I'll offer her the 9:30."),
        Post(27, "admin", "Noor has to leave at two today."),
        Post(25, "admin", "@Jo Lim can you cover the 14:30?"),
    ],
    DEFAULT_CHANNEL_NAME: [
        Post(2 * DAY_MINUTES, "owner", "Morning all! The new reformers arrive tomorrow."),
        Post(DAY_MINUTES, "admin", "They're in. Room 1 looks great.", ("sand_photo", "green_photo", "blue_photo")),
        Post(DAY_MINUTES - 9, "owner", "Beautiful. Thank you for staying late 🙏"),
        Post(48, "staff", "Kaya toast in the pantry, help yourselves"),
    ],
    "instructors": [
        Post(5 * HOUR_MINUTES, "physiotherapist", "Cues for the new shoulder series:", ("voice_note",)),
        Post(4 * HOUR_MINUTES, "staff", "Very clear. I'll use them in Mat Pilates."),
    ],
    "supplies": [Post(3 * DAY_MINUTES, "owner", "Ordered 40 pairs of grip socks and more towels.")],
    ARCHIVED_CHANNEL_NAME: [Post(30 * DAY_MINUTES, "admin", "That's a wrap: 23 new sign-ups. Well done, everyone!")],
}


def add_upload(db: DatabaseSession, member: Member, file_key: str) -> Attachment:
    name, content = FILE_BUILDERS[file_key]()
    attachment = build_pending_upload(member, name)
    write_files(attachment, prepare_file(BytesIO(content), name))
    db.add(attachment)
    return attachment


def seed_channel(db: DatabaseSession, team: SeededTeam, channel: TeamChannel) -> None:
    members = [team.owner, team.admin, team.staff, team.physiotherapist]
    posts = POSTS_BY_CHANNEL[channel.name]
    for post in posts:
        author = getattr(team, post.author)
        payload = TeamMessageCreate(
            body=post.body,
            attachment_ids=[add_upload(db, author, file_key).id for file_key in post.files],
            mentions=[member.id for member in members if f"@{member.name}" in post.body],
        )
        message_id = send_message(db, member=author, channel_id=channel.id, payload=payload).id
        db.get_one(TeamMessage, message_id).created_at = get_current_time() - timedelta(minutes=post.age_minutes)
    read_count = sum(post.age_minutes > UNREAD_AGE_MINUTES for post in posts)
    for member in members:
        # Messages from before a member joined do not count as unread.
        member.created_at = get_current_time() - timedelta(days=365)
        mark_channel_read(db, member=member, channel_id=channel.id, last_read_sequence=read_count)


def seed_team_channels(db: DatabaseSession, team: SeededTeam) -> None:
    for name in POSTS_BY_CHANNEL:
        channel = create_channel(db, workspace_id=team.workspace.id, name=name)
        seed_channel(db, team, channel)
        channel.archived = name == ARCHIVED_CHANNEL_NAME
