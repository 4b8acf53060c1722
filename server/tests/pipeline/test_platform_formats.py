import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.integrations.meta.message_ids import normalize_message_id
from app.integrations.meta.text_limits import BYTE_LIMITS, split_text
from app.models.connections import Platform
from dev.stand_ins.meta.webhooks import convert_to_response_id, encode_instagram_id

FAMILY_EMOJI = "👩🏽\u200d👩\u200d👧"
REPEATED_TEXT = st.builds(str.__mul__, st.text(min_size=1, max_size=6), st.integers(1, 900))


@given(text=st.lists(REPEATED_TEXT, max_size=4).map("".join), platform=st.sampled_from(Platform))
def test_chunks_fit_the_limit_and_lose_only_whitespace(text, platform):
    encoding, max_byte_count = BYTE_LIMITS[platform]

    chunks = split_text(text, platform)

    assert all(0 < len(chunk.encode(encoding)) <= max_byte_count for chunk in chunks)
    assert "".join("".join(chunks).split()) == "".join(text.split())


@pytest.mark.parametrize(("platform", "length"), [("whatsapp", 4096), ("messenger", 1999), ("instagram", 1000)])
def test_text_is_split_only_above_the_limit(platform, length):
    assert [len(chunk) for chunk in split_text("a" * (length + 1), platform)] == [length, 1]


def test_split_prefers_the_end_of_a_sentence():
    sentence = "word " * 150 + "end."

    assert split_text(f"{sentence} {sentence}", Platform.INSTAGRAM) == [sentence, sentence]


def test_split_keeps_a_joined_emoji_whole():
    assert {chunk.replace(FAMILY_EMOJI, "") for chunk in split_text(FAMILY_EMOJI * 100, Platform.INSTAGRAM)} == {""}


@given(suffix=st.text())
def test_both_encodings_of_an_instagram_id_normalize_to_the_webhook_form(suffix):
    webhook_id = encode_instagram_id(f"ig_dm_item:1:{suffix}")

    assert normalize_message_id(convert_to_response_id(webhook_id)) == normalize_message_id(webhook_id) == webhook_id


@given(message_id=st.text())
def test_other_ids_are_unchanged(message_id):
    assert normalize_message_id(message_id) == message_id
