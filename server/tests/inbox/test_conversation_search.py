from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.core.clock import get_current_time
from app.core.search import tokenize_text
from app.models.connections import Platform
from app.models.conversations import ConversationStatus
from app.services.inbox import message_search
from app.services.inbox.conversation_search import build_excerpt

WORDS = st.text(st.characters(categories=["Ll", "Lu"], max_codepoint=0x24F), min_size=1, max_size=8)


@pytest.fixture(
    params=[
        {},
        {"SAMPLE_MESSAGE_COUNT": 0},
        {"MAX_SCANNED_CONVERSATION_COUNT": 0},
        {"MAX_SCANNED_CONVERSATION_COUNT": 2},
    ],
    ids=["full_scan", "index", "scan_then_index", "partial_scan"],
)
def search_method(request, monkeypatch):
    for name, value in request.param.items():
        monkeypatch.setattr(message_search, name, value)


def search_inbox(client, query, **params):
    return client.get("/conversations", params={"q": query, **params}).raise_for_status().json()


def search_ids(client, query, **params):
    return [item["id"] for item in search_inbox(client, query, **params)["items"]]


@pytest.mark.parametrize("query", ["zoe", "FERN", "fernandez zoë", "@zoe.moves"])
def test_search_finds_a_name_ignoring_case_accents_and_order(staff_client, create_conversation, add_message, query):
    conversation = create_conversation(contact_name="Zoë Fernandez", contact_username="zoe.moves")
    add_message(conversation)
    add_message(create_conversation())

    assert search_ids(staff_client, query) == [str(conversation.id)]


@pytest.mark.parametrize("query", ["+65 8555 0142", "85550142", "(65) 8555-0142", "0065 8555", "0142", "555 01"])
def test_search_finds_a_phone_however_it_is_typed(staff_client, create_conversation, add_message, query):
    conversation = create_conversation(contact_phone="+6585550142")
    add_message(conversation)
    add_message(create_conversation(contact_phone="+6591234567"))

    assert search_ids(staff_client, query) == [str(conversation.id)]


@pytest.mark.parametrize("query", ["Priya", "8555 0128"])
def test_search_finds_the_linked_customer(staff_client, conversation, create_customer, query):
    customer = create_customer(name="Priya Nair", phones=["+6585550128"])
    staff_client.patch(f"/conversations/{conversation.id}", json={"customerId": str(customer.id)})

    assert search_ids(staff_client, query) == [str(conversation.id)]


@pytest.mark.parametrize(("body", "query"), [("Is there parking?", "park"), ("请问星期六有课吗", "星期六")])
def test_search_returns_the_newest_matching_message(staff_client, conversation, add_message, body, query):
    add_message(conversation, body)
    newest_match = add_message(conversation, body)
    add_message(conversation, "Thanks")

    [item] = search_inbox(staff_client, query)["items"]

    assert (item["matchedMessage"]["id"], item["matchedMessage"]["excerpt"]) == (str(newest_match.id), body)


def test_name_match_has_no_matched_message(staff_client, conversation, add_message):
    add_message(conversation, "This is Maya")

    [item] = search_inbox(staff_client, "maya")["items"]

    assert item["matchedMessage"] is None


def test_search_covers_archived_conversations_unless_filtered(staff_client, conversation, add_message):
    add_message(conversation, "Receipt please")
    staff_client.patch(f"/conversations/{conversation.id}", json={"status": "archived"})

    assert search_ids(staff_client, "receipt") == [str(conversation.id)]
    assert search_ids(staff_client, "receipt", status=ConversationStatus.OPEN.value) == []


def test_search_pages_interleave_name_and_text_matches(staff_client, create_conversation, add_message):
    expected_ids = []
    for index in range(5):
        name, body = ("Friday Jones", "Hello") if index % 2 else ("Maya Tan", "Friday?")
        conversation = create_conversation(contact_name=name)
        add_message(conversation, body, created_at=get_current_time() - timedelta(hours=index))
        expected_ids.append(str(conversation.id))

    first_page = search_inbox(staff_client, "friday", limit=3)
    second_page = search_inbox(staff_client, "friday", limit=3, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == expected_ids
    assert second_page["nextCursor"] is None


def test_search_excludes_other_workspaces(other_workspace_client, conversation, add_message):
    add_message(conversation, "Friday?")

    assert search_ids(other_workspace_client, "friday") == []


@pytest.mark.parametrize("query", ["'", "x:* | !y", "%", "\\", "😀", "\x00", "+", "0"])
def test_query_syntax_is_treated_as_text(staff_client, conversation, add_message, query):
    add_message(conversation)

    assert search_ids(staff_client, query) == []


def test_search_finds_the_name_of_a_delivered_document(
    staff_client, open_conversation, upload_attachment, post_reply, run_tasks
):
    attachment = upload_attachment(staff_client, b"%PDF-1.7", "March_invoice.pdf")
    post_reply(open_conversation()[1], "Here it is", attachmentIds=[attachment["id"]])
    run_tasks()

    [item] = search_inbox(staff_client, "invoice")["items"]

    assert item["matchedMessage"]["excerpt"] == "March_invoice.pdf"


def test_search_finds_the_name_of_a_received_document(staff_client, open_conversation):
    media = {"content": b"%PDF-1.7", "mime_type": "application/pdf", "filename": "Referral.pdf"}

    _, conversation_id = open_conversation(media=media)

    assert search_ids(staff_client, "referral") == [conversation_id]


def test_excerpt_of_a_late_match_starts_at_a_word_before_it():
    body = "Good morning everyone, I was wondering whether there is parking nearby"

    assert build_excerpt(body, "parking") == "…there is parking nearby"


@given(words=st.lists(WORDS, min_size=1, max_size=60), data=st.data())
def test_excerpt_contains_the_match(words, data):
    query = data.draw(st.sampled_from(words))

    excerpt = build_excerpt(" ".join(words), query)

    assert tokenize_text(query)[0] in " ".join(tokenize_text(excerpt))


@pytest.mark.usefixtures("search_method")
def test_every_method_pages_through_the_same_matches(staff_client, create_conversation, add_message):
    conversations = [create_conversation(platform=Platform.MESSENGER) for _ in range(6)]
    for index, conversation in enumerate(conversations):
        add_message(conversation, "Goodbye" if index == 2 else "Reformer class")
    expected_ids = [str(conversations[index].id) for index in (5, 4, 3, 1, 0)]

    pages = [search_inbox(staff_client, "reform", limit=1)]
    while pages[-1]["nextCursor"]:
        pages.append(search_inbox(staff_client, "reform", limit=1, cursor=pages[-1]["nextCursor"]))

    assert [item["id"] for page in pages for item in page["items"]] == expected_ids
