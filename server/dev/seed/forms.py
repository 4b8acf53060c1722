from datetime import timedelta

from app.core.clock import get_current_time
from app.core.database import DatabaseSession
from app.models.forms import Form
from app.models.sessions import Service
from app.schemas.forms import FieldType, FormDefinition, FormField
from app.services.forms.definitions import save_form
from app.services.forms.public_forms import PublicForm, get_public_form, list_offered_sessions
from app.services.forms.submissions import submit_form
from dev.seed.team import SeededTeam

EXPERIENCE_FIELD = FormField(
    key="experience",
    label="Have you done Pilates or yoga before?",
    type=FieldType.CHOICE,
    options=["Never", "A few times", "Regularly"],
)
INTAKE_FORM = FormDefinition(
    title="Before your first physio visit",
    description="A few questions, so that Tom can prepare.",
    fields=[
        FormField(key="reason", label="What would you like help with?", type=FieldType.TEXT, required=True),
        FormField(key="emergency", label="Emergency contact number", type=FieldType.PHONE),
        EXPERIENCE_FIELD,
    ],
)
# Name, phone, the answers to INTAKE_FORM, and the age in days.
INTAKE_SUBMISSIONS = [
    ("Priya Nair", "8555 0128", ["Stiff shoulder since my operation in autumn", "8555 0129", "A few times"], 19),
    ("Farid Ismail", "8555 0193", ["Lower back pain after long runs", "", "Never"], 12),
]


def add_form(db: DatabaseSession, team: SeededTeam, slug: str, definition: FormDefinition) -> PublicForm:
    save_form(db, Form(workspace_id=team.workspace.id, title=definition.title, public_slug=slug), definition)
    return get_public_form(db, slug)


def seed_trial_form(db: DatabaseSession, team: SeededTeam, services: dict[str, Service]) -> None:
    picker = FormField(
        key="session",
        label="Choose a session",
        type=FieldType.SESSION_PICKER,
        required=True,
        allow_guests=True,
        max_guests=2,
        service_ids=[services[name].id for name in ("Reformer", "Mat Pilates", "Yoga")],
    )
    form = add_form(db, team, "trial", FormDefinition(title="Book a trial class", fields=[picker, EXPERIENCE_FIELD]))
    emptiest_session = max(list_offered_sessions(db, form)[:12], key=lambda slot: slot.available_seat_count or 0)
    answers = {picker.input_name: str(emptiest_session.session_id), EXPERIENCE_FIELD.input_name: "Never"}
    submit_form(db, form, {"name": "Amelia Koh", "phone": "8555 0152", "guests": "1", "consent": "yes", **answers})


def seed_forms(db: DatabaseSession, team: SeededTeam, services: dict[str, Service]) -> None:
    add_form(db, team, "open-day", FormDefinition(title="Open day sign-up", active=False))
    intake_form = add_form(db, team, "physio-intake", INTAKE_FORM)
    for name, phone, answers, age_days in INTAKE_SUBMISSIONS:
        values = dict(zip((field.input_name for field in intake_form.fields), answers, strict=True))
        submission = submit_form(db, intake_form, {"name": name, "phone": phone, "consent": "yes", **values})
        submission.created_at = get_current_time() - timedelta(days=age_days)
    seed_trial_form(db, team, services)
