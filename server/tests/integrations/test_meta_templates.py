import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.integrations.meta.templates import Template, parse_template

BODY = {"type": "BODY", "text": "Hello"}


@given(st.permutations(range(1, 13)))
def test_positional_parameters_are_sent_in_numeric_order(positions):
    template = Template("name", "en", body=" ".join(f"{{{{{position}}}}}" for position in positions))

    send_object = template.build_send_object({f"body_{position}": str(position) for position in positions})

    assert [int(item["text"]) for item in send_object["components"][0]["parameters"]] == sorted(positions)


@given(st.text() | st.just("{{2}} \\1"), st.text())
def test_values_are_inserted_literally(first_value, second_value):
    template = Template("name", "en", body="a {{1}} b {{2}} c")

    text = template.render_text({"body_1": first_value, "body_2": second_value})

    assert text == f"a {first_value} b {second_value} c"


def test_header_and_body_are_numbered_separately():
    template = Template("name", "en", header="{{1}}", body="{{1}} {{1}}", footer="Bye")

    assert template.render_text({"header_1": "A", "body_1": "B"}) == "A\n\nB B\n\nBye"


@pytest.mark.parametrize(
    ("component", "is_supported"),
    [
        ({"type": "HEADER", "format": "TEXT", "text": "Hi"}, True),
        ({"type": "HEADER", "format": "IMAGE"}, False),
        ({"type": "BUTTONS", "buttons": [{"type": "URL", "text": "Open", "url": "https://oak.example"}]}, True),
        ({"type": "BUTTONS", "buttons": [{"type": "URL", "text": "Open", "url": "https://oak.example/{{1}}"}]}, False),
        ({"type": "BUTTONS", "buttons": [{"type": "COPY_CODE"}]}, False),
        ({"type": "CAROUSEL", "cards": []}, False),
    ],
)
def test_template_is_supported_if_it_needs_only_text(component, is_supported):
    item = {"id": "1", "name": "name", "language": "en", "status": "APPROVED", "components": [BODY, component]}

    assert parse_template(item).is_supported == is_supported
