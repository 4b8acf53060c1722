"""Message ids that need treatment before they are compared or sent back to Meta."""

import base64

# Marks an id made up for an event that has none. Meta cannot quote such a message.
LOCAL_ID_PREFIX = "local:"
INSTAGRAM_WEBHOOK_PREFIX = b"ig_dm_item:"
INSTAGRAM_RESPONSE_PREFIX = b"new_ig_dm_item:"
INSTAGRAM_ESCAPES = {"Z": "ZA", "/": "ZB", "+": "ZC", "=": "ZD"}


def normalize_message_id(message_id: str) -> str:
    """Return the webhook form of an Instagram id, which send responses encode differently. Other ids are unchanged."""
    encoded_id = message_id
    # "ZA" is replaced last, so that the "Z" it produces does not start another escape.
    for character, escape in reversed(INSTAGRAM_ESCAPES.items()):
        encoded_id = encoded_id.replace(escape, character)
    try:
        decoded_id = base64.b64decode(encoded_id + "==")
    except ValueError:
        return message_id
    if not decoded_id.startswith((INSTAGRAM_WEBHOOK_PREFIX, INSTAGRAM_RESPONSE_PREFIX)):
        return message_id
    webhook_id = INSTAGRAM_WEBHOOK_PREFIX + decoded_id.partition(b":")[2]
    return base64.b64encode(webhook_id).decode().translate(str.maketrans(INSTAGRAM_ESCAPES))
