from datetime import timedelta

import pytest

from app.core.clock import get_current_time
from app.services.customer_csv import imports, previews
from app.workers.main import celery

FILE = "Name,Phone,Email\nMaya Tan,8555 0117,m@example.com\nBen Carter,8555 0186,\nNo Phone,,\nBad Phone,12,\n"


def count_customers(client):
    return client.get("/customers/count").json()["count"]


@pytest.fixture
def started_import_path(owner_client, preview_csv, monkeypatch):
    """An import of three rows in batches of two, whose first task is queued."""
    monkeypatch.setattr(previews, "BATCH_SIZE", 2)
    path = f"/customer-imports/{preview_csv(FILE).json()['id']}"
    owner_client.post(f"{path}/start")
    return path


def test_preview_classifies_rows_and_creates_nobody(owner_client, preview_csv, customer):
    preview = preview_csv(FILE).json()

    assert (preview["newRowCount"], preview["duplicateRowCount"], preview["invalidRowCount"]) == (2, 1, 1)
    assert preview["rowErrors"] == [{"rowNumber": 5, "code": "phone_invalid", "value": "12"}]
    assert preview["sampleRows"][0] == {"name": "Ben Carter", "displayPhones": ["+65 8555 0186"], "tags": []}
    assert (preview["ignoredColumns"], count_customers(owner_client)) == (["Email"], 1)


def test_imported_customers_are_searchable(owner_client, import_csv):
    result = import_csv(FILE)

    assert (result["status"], result["createdCustomerCount"]) == ("completed", 3)
    assert [item["name"] for item in owner_client.get("/customers?q=0186").json()["items"]] == ["Ben Carter"]


def test_second_import_creates_no_duplicates(owner_client, import_csv):
    import_csv(FILE)

    assert (import_csv(FILE.upper())["createdCustomerCount"], count_customers(owner_client)) == (0, 3)


def test_two_previews_of_one_file_create_each_customer_once(owner_client, preview_csv, run_tasks):
    for import_id in [preview_csv(FILE).json()["id"] for _ in range(2)]:
        owner_client.post(f"/customer-imports/{import_id}/start")

    run_tasks()

    assert count_customers(owner_client) == 3


def test_progress_is_visible_after_each_batch(owner_client, started_import_path, queued_tasks):
    task_name, arguments = queued_tasks.popleft()

    celery.tasks[task_name](*arguments)

    progress = owner_client.get(started_import_path).json()
    assert (progress["status"], progress["processedRowCount"], progress["newRowCount"]) == ("running", 2, 3)


def test_import_resumes_after_its_task_is_lost(
    owner_client, started_import_path, queued_tasks, run_tasks, time_machine
):
    queued_tasks.clear()
    time_machine.move_to(get_current_time() + imports.STALL_TIMEOUT + timedelta(seconds=1))

    run_tasks("maintain_customer_imports")

    assert owner_client.get(started_import_path).json()["createdCustomerCount"] == 3


def test_unconfirmed_preview_is_deleted_after_a_day(create_client, owner, preview_csv, run_tasks, time_machine):
    import_id = preview_csv(FILE).json()["id"]
    time_machine.move_to(get_current_time() + imports.RETENTION_PERIOD + timedelta(seconds=1))

    run_tasks("maintain_customer_imports")

    assert create_client(owner).get(f"/customer-imports/{import_id}").status_code == 404


def test_file_that_is_not_utf8_is_rejected_with_the_fix(preview_csv):
    response = preview_csv("Name\nZoë".encode("cp1252"))

    assert (response.status_code, response.json()["code"]) == (422, "csv_not_utf8")
    assert "CSV UTF-8" in response.json()["message"]


def test_export_imports_into_another_workspace_unchanged(
    owner_client, other_workspace_client, create_customer, import_csv
):
    create_customer(name="=1+1", notes="- one\n- two; @three", tags=["+1", "Member"], is_opted_out=True)
    create_customer(name="陈美玲", phones=[], handles=[{"platform": "instagram", "external_id": "mei.ling"}])
    create_customer(name="陈美玲")
    content = owner_client.post("/customer-exports").content

    result = import_csv(content, other_workspace_client)

    assert result["createdCustomerCount"] == 3
    assert set(other_workspace_client.post("/customer-exports").content.splitlines()) == set(content.splitlines())


def test_export_separates_the_country_code_of_each_phone(owner_client, create_customer):
    create_customer(phones=["+12015550123", "+6585550117", "+85251234567"])

    assert "'+1 2015550123, +65 85550117, +852 51234567" in owner_client.post("/customer-exports").text


def test_export_omits_deleted_and_foreign_customers(owner_client, create_customer, other_workspace):
    create_customer(deleted_at=get_current_time())
    create_customer(workspace_id=other_workspace.id)

    assert len(owner_client.post("/customer-exports").text.splitlines()) == 1


def test_staff_cannot_import_or_export(staff_client, preview_csv):
    responses = [preview_csv(FILE, staff_client), staff_client.post("/customer-exports")]

    assert [response.status_code for response in responses] == [403, 403]


def test_import_of_another_workspace_is_not_found(other_workspace_client, started_import_path):
    assert other_workspace_client.get(started_import_path).status_code == 404
    assert other_workspace_client.post(f"{started_import_path}/start").status_code == 404
