from app.core.database import DatabaseSession
from app.models.customers import Customer
from app.services.customers.customers import normalize_customer
from dev.seed.team import SeededTeam

# Name, phone, tags and notes. Ethan shares his mother's phone.
CUSTOMERS = [
    ("Maya Tan", "+6585550117", ["Member", "Knee injury"], "Prefers mornings and small classes."),
    ("Daniel Okafor", "+6585550142", ["Class pack"], ""),
    ("Sofia Reyes", "+6585550163", ["Trial"], "Found us on Instagram. Often brings her sister."),
    ("Priya Nair", "+6585550128", ["Physio"], "Recovering from a shoulder operation. No overhead work yet."),
    ("Liam Walsh", "+6585550171", ["Member"], ""),
    ("Hana Sato", "+6585550134", ["Member"], "Travels for work in the first week of each month."),
    ("Grace Wong", "+6585550155", ["Member"], "Books for her son Ethan."),
    ("Ethan Wong", "+6585550155", ["Junior"], "Age 11."),
    ("Aisha Rahman", "+6585550109", ["Prenatal"], ""),
    ("Ben Carter", "+6585550186", [], ""),
    ("Chloé Dubois", "+33639980142", ["Class pack"], ""),
    ("Farid Ismail", "+6585550193", ["Physio"], ""),
    ("Isabel Cruz", "+6585550121", ["Member"], ""),
    ("Jun Hao Teo", "+6585550177", [], ""),
    ("Kavya Menon", "+6585550148", ["Trial"], ""),
    ("Marcus Lee", "+6585550112", ["Member"], ""),
    ("Nadia Haddad", "+6585550139", ["Class pack"], ""),
    ("Oliver Grant", "+6585550166", [], ""),
    ("Rachel Goh", "+6585550104", ["Member"], ""),
    ("Zoë Fernandez", "+6585550198", [], ""),
    ("陈美玲", "+6585550181", ["Member"], "Prefers messages in Chinese."),
]
INSTAGRAM_USERNAMES = {"Maya Tan": "maya.moves", "Sofia Reyes": "sofia.reyes"}


def seed_customers(db: DatabaseSession, team: SeededTeam) -> dict[str, Customer]:
    """Return the seeded customers by name."""
    customers = {
        name: Customer(workspace_id=team.workspace.id, name=name, phones=[phone], tags=tags, notes=notes)
        for name, phone, tags, notes in CUSTOMERS
    }
    for name, username in INSTAGRAM_USERNAMES.items():
        customers[name].handles = [{"platform": "instagram", "external_id": username}]
    db.add_all(normalize_customer(customer) for customer in customers.values())
    db.flush()
    return customers
