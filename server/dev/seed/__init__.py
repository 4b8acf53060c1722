"""Seeds a studio with a team, customers, a timetable and conversations, dated relative to today."""

from sqlmodel import select

from app.core.database import open_transaction
from app.models.accounts import User
from dev.seed.connections import seed_connections
from dev.seed.conversations import seed_conversations
from dev.seed.customers import seed_customers
from dev.seed.forms import seed_forms
from dev.seed.notifications import seed_notifications
from dev.seed.schedule import seed_schedule
from dev.seed.team import seed_team
from dev.seed.team_channels import seed_team_channels


def seed_database() -> None:
    """Seed the database unless it already has an account."""
    with open_transaction() as db:
        if db.exec(select(User.id)).first():
            return
        team = seed_team(db)
        connections = seed_connections(db, team.workspace)
        customers = seed_customers(db, team)
        seed_conversations(db, team, connections, customers)
        services = seed_schedule(db, team, customers)
        seed_forms(db, team, services)
        seed_team_channels(db, team)
        seed_notifications(db, team, customers)
