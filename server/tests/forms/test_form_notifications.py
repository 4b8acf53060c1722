def list_notifications(client):
    return client.get("/notifications").json()["items"]


def test_submission_without_a_booking_notifies_the_admins(owner_client, create_form, submit_form):
    form = create_form(title="Enquiry")

    submit_form(form)

    [notification] = list_notifications(owner_client)
    assert (notification["title"], notification["text"]) == ("Sofia Reyes sent a form", "Enquiry")
    assert (notification["targetType"], notification["targetId"]) == ("form", form["id"])


def test_submission_does_not_notify_staff(staff_client, create_form, submit_form):
    submit_form(create_form())

    assert list_notifications(staff_client) == []


def test_each_submission_for_one_session_notifies_once(owner_client, booking_form, create_session, submit_form):
    session = create_session()

    for token in ["page-1", "page-2"]:
        submit_form(booking_form, session, token=token)

    assert sorted(item["kind"] for item in list_notifications(owner_client)) == ["booking", "submission"]


def test_deleting_the_form_deletes_its_notifications(owner_client, create_form, submit_form):
    form = create_form()
    submit_form(form)

    owner_client.delete(f"/forms/{form['id']}")

    assert list_notifications(owner_client) == []


def test_deleting_the_customer_deletes_the_notification(owner_client, create_form, submit_form, list_submissions):
    form = create_form()
    submit_form(form)

    owner_client.delete(f"/customers/{list_submissions(form)[0]['customerId']}")

    assert list_notifications(owner_client) == []
