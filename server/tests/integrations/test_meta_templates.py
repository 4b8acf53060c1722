import pytest
from hypothesis import given
from hypothesis import strategies as st

from app.integrations.meta.templates import Template, UnsupportedFeature, parse_template

BODY = {"type": "BODY", "text": "Hello"}


def parse_with_component(component, **fields):
    item = {"id": "1", "name": "name", "language": "en", "status": "APPROVED", "components": [BODY, component]}
    return parse_template(item | fields)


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


@pytest.mark.parametrize(("placeholder", "name_field"), [("{{1}}", {}), ("{{code}}", {"parameter_name": "code"})])
def test_link_value_is_encoded_and_sent_with_the_index_of_its_button(placeholder, name_field):
    buttons = [
        {"type": "QUICK_REPLY", "text": "Later"},
        {"type": "URL", "text": "Pay", "url": f"https://a.example/{placeholder}"},
    ]

    send_object = parse_with_component({"type": "BUTTONS", "buttons": buttons}).build_send_object({"button_1": "é?a=1"})

    parameters = [{"type": "text", "text": "%C3%A9?a=1", **name_field}]
    assert send_object["components"] == [{"type": "button", "sub_type": "url", "index": "1", "parameters": parameters}]


@pytest.mark.parametrize(
    ("component", "expected_feature"),
    [
        ({"type": "HEADER", "format": "TEXT", "text": "Hi"}, None),
        ({"type": "HEADER", "format": "IMAGE"}, UnsupportedFeature.MEDIA_HEADER),
        ({"type": "BUTTONS", "buttons": [{"type": "URL", "text": "Open", "url": "https://oak.example"}]}, None),
        ({"type": "BUTTONS", "buttons": [{"type": "COPY_CODE"}]}, UnsupportedFeature.OTHER),
        ({"type": "CAROUSEL", "cards": []}, UnsupportedFeature.OTHER),
    ],
)
def test_template_is_supported_if_it_needs_only_text(component, expected_feature):
    assert parse_with_component(component).unsupported_feature == expected_feature


def test_authentication_template_is_unsupported():
    assert parse_with_component(BODY, category="AUTHENTICATION").unsupported_feature == UnsupportedFeature.ONE_TIME_CODE
