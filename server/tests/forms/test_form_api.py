import pytest

TEXT_FIELD = {"key": "goal", "label": "Your goal", "type": "text"}
CHOICE_FIELD = {"key": "level", "label": "Level", "type": "choice", "options": ["New", "Regular"]}


def test_update_reorders_fields_and_keeps_the_link(owner_client, create_form):
    form = create_form(TEXT_FIELD, CHOICE_FIELD)

    owner_client.put(f"/forms/{form['id']}", json={**form, "title": "Intake", "fields": [CHOICE_FIELD, TEXT_FIELD]})

    updated = owner_client.get(f"/forms/{form['id']}").json()
    assert [field["key"] for field in updated["fields"]] == ["level", "goal"]
    assert (updated["title"], updated["publicUrl"]) == ("Intake", form["publicUrl"])


def test_update_of_a_stale_version_is_rejected(owner_client, create_form):
    form = create_form()
    owner_client.put(f"/forms/{form['id']}", json={**form, "fields": [TEXT_FIELD]})

    response = owner_client.put(f"/forms/{form['id']}", json={**form, "title": "Intake"})

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")


def test_update_without_a_version_overwrites(owner_client, create_form):
    form = create_form()

    updated = owner_client.put(f"/forms/{form['id']}", json={"title": "Intake", "fields": []}).json()

    assert (updated.get("title"), updated.get("version")) == ("Intake", form["version"] + 1)


@pytest.mark.parametrize(
    "fields",
    [
        [TEXT_FIELD, TEXT_FIELD],
        [{**CHOICE_FIELD, "options": []}],
        [{**CHOICE_FIELD, "options": ["New", "New"]}],
        [{**TEXT_FIELD, "type": "sessionPicker"}],
        [{**TEXT_FIELD, "key": 'a"b'}],
        [{**TEXT_FIELD, "label": "a\0b"}],
        [{**TEXT_FIELD, "key": f"key{index}"} for index in range(21)],
    ],
)
def test_invalid_fields_are_rejected(owner_client, fields):
    assert owner_client.post("/forms", json={"title": "Intake", "fields": fields}).status_code == 422


def test_second_session_picker_is_rejected(owner_client, session_picker):
    fields = [session_picker, {**session_picker, "key": "other"}]

    assert owner_client.post("/forms", json={"title": "Intake", "fields": fields}).status_code == 422


def test_picker_cannot_offer_a_private_service(owner_client, session_picker, create_service):
    picker = {**session_picker, "serviceIds": [str(create_service(name="Physio", is_public=False).id)]}

    response = owner_client.post("/forms", json={"title": "Intake", "fields": [picker]})

    assert list(response.json()["fieldErrors"]) == ["fields.0.serviceIds"]


def test_form_can_be_closed_after_its_service_is_retired(owner_client, booking_form, service):
    owner_client.patch(f"/services/{service.id}", json={"isRetired": True})

    response = owner_client.put(f"/forms/{booking_form['id']}", json={**booking_form, "active": False})

    assert response.json()["active"] is False


def test_service_of_another_workspace_is_not_found(other_workspace_client, session_picker):
    response = other_workspace_client.post("/forms", json={"title": "Intake", "fields": [session_picker]})

    assert response.status_code == 404


def test_answers_stay_readable_after_the_form_changes(owner_client, create_form, submit_form, list_submissions):
    form = create_form(TEXT_FIELD, CHOICE_FIELD)
    submit_form(form, answers={"goal": "Get stronger", "level": "New"})

    owner_client.put(f"/forms/{form['id']}", json={**form, "fields": [{**TEXT_FIELD, "label": "Age"}]})

    [submission] = list_submissions(form)
    assert (submission["name"], submission["phone"]) == ("Sofia Reyes", "+65 8555 0163")
    assert submission["answers"] == [
        {"label": "Your goal", "value": "Get stronger"},
        {"label": "Level", "value": "New"},
    ]


def test_list_counts_the_submissions_of_each_form(owner_client, create_form, submit_form):
    submit_form(create_form(title="First"))
    create_form(title="Second")

    forms = owner_client.get("/forms").json()["items"]

    assert [(form["title"], form["submissionCount"]) for form in forms] == [("Second", 0), ("First", 1)]


def test_list_query_counts_are_constant(owner_client, create_form, submit_form, list_submissions, count_queries):
    form = create_form()
    expected_count = count_queries(lambda: (owner_client.get("/forms"), list_submissions(form)))
    for index in range(3):
        create_form()
        submit_form(form, token=str(index))

    assert count_queries(lambda: (owner_client.get("/forms"), list_submissions(form))) == expected_count


def test_deleting_a_form_keeps_the_customers_that_it_created(owner_client, anonymous_client, create_form, submit_form):
    form = create_form()
    submit_form(form)

    owner_client.delete(f"/forms/{form['id']}")

    assert anonymous_client.get(form["publicUrl"]).status_code == 404
    assert owner_client.get("/customers/count").json() == {"count": 1}


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", ""), ("DELETE", ""), ("GET", "/submissions")])
def test_form_is_hidden_from_staff_and_other_workspaces(
    staff_client, other_workspace_client, create_form, method, suffix
):
    form = create_form()
    path = f"/forms/{form['id']}{suffix}"

    responses = [client.request(method, path, json=form) for client in (staff_client, other_workspace_client)]

    assert [response.status_code for response in responses] == [403, 404]
