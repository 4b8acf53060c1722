from datetime import timedelta

import pytest
from sqlmodel import SQLModel, func, select

from app.core.clock import get_current_time
from app.core.database import open_transaction
from app.core.settings import get_settings
from app.models.workspaces import Member, Role, Workspace
from app.services.team import workspace_erasure
from dev.seed import seed_database
from tests.waiting import wait_until

# Accounts outlive a workspace, and raw webhook events have their own retention period.
TABLES_WITHOUT_WORKSPACE = {"auth_sessions", "login_codes", "users", "webhook_events", "workspaces"}


def delete_workspace(client, name="Oak Studio"):
    return client.post("/workspaces/current/deletion", json={"confirmationName": name})


def count_stored_items(workspace_id):
    """Return the non-zero row count of each table, and the file count, of a workspace."""
    with open_transaction() as db:
        counts = {
            table.name: db.scalar(select(func.count()).where(table.c.workspace_id == workspace_id))
            for table in workspace_erasure.list_workspace_tables()
        }
        counts["workspaces"] = db.scalar(select(func.count()).where(Workspace.id == workspace_id))
    counts["files"] = len(list(get_settings().storage_directory.glob(f"{workspace_id}*")))
    return {name: count for name, count in counts.items() if count}


@pytest.fixture
def seeded_owner(create_client, upload_attachment, db):
    seed_database()
    member = db.exec(select(Member).where(Member.role == Role.OWNER)).one()
    upload_attachment(create_client(member))
    return member


@pytest.fixture
def run_erasure(time_machine, run_tasks, monkeypatch):
    def run_after_delay():
        monkeypatch.setattr(workspace_erasure, "ERASURE_BATCH_SIZE", 20)
        time_machine.move_to(get_current_time() + timedelta(hours=2))
        run_tasks("erase_deleted_workspaces")

    return run_after_delay


def test_wrong_name_deletes_nothing(owner_client):
    response = delete_workspace(owner_client, "Oak")

    assert (response.status_code, owner_client.get("/me").status_code) == (422, 200)


def test_deletion_ends_api_access(owner_client, staff_client):
    delete_workspace(owner_client, "oak studio")

    assert staff_client.get("/me").json()["code"] == "workspace_not_found"


def test_deletion_disconnects_sockets(owner_client, staff_client, connect_socket):
    socket = connect_socket(staff_client)

    delete_workspace(owner_client)

    assert wait_until(lambda: not socket.connected)


def test_deletion_stops_inbound_messages(owner_client, whatsapp_channel, workspace, run_tasks):
    delete_workspace(owner_client)

    whatsapp_channel.receive_message(text="Hello")
    run_tasks()

    assert "messages" not in count_stored_items(workspace.id)


def test_erasure_leaves_no_row_or_file(seeded_owner, create_client, run_erasure):
    delete_workspace(create_client(seeded_owner))

    run_erasure()

    assert count_stored_items(seeded_owner.workspace_id) == {}


def test_erasure_touches_no_other_workspace(seeded_owner, other_workspace_client, run_erasure):
    expected_counts = count_stored_items(seeded_owner.workspace_id)
    delete_workspace(other_workspace_client, "Elm Clinic")

    run_erasure()

    assert count_stored_items(seeded_owner.workspace_id) == expected_counts
    assert "files" in expected_counts


def test_erasure_covers_every_table_of_workspace_data():
    erased_names = {table.name for table in workspace_erasure.list_workspace_tables()}

    assert set(SQLModel.metadata.tables) - erased_names == TABLES_WITHOUT_WORKSPACE
