"""The fault run passes only if its check finds nothing, so the check must be able to find each violation."""

from types import SimpleNamespace

import pytest

from benchmarks.faults.checks import check_deliveries


def build_reply(body, status="sent", failure_code=None, gif_url=None):
    return {"body": body, "status": status, "failureCode": failure_code, "gifUrl": gif_url}


@pytest.mark.parametrize(
    ("replies", "delivered_texts", "has_violation"),
    [
        pytest.param([build_reply("a", gif_url="gif"), build_reply("b")], ["a", "", "b"], False, id="complete"),
        pytest.param([build_reply("a", "failed", "unconfirmed"), build_reply("b")], ["b"], False, id="failed"),
        pytest.param([build_reply("a"), build_reply("b")], ["b"], True, id="lost"),
        pytest.param([build_reply("a", gif_url="gif")], ["a"], True, id="part lost"),
        pytest.param([build_reply("a")], ["a", "a"], True, id="duplicated"),
        pytest.param([build_reply("a"), build_reply("b")], ["b", "a"], True, id="reordered"),
        pytest.param([build_reply("a", "queued")], [], True, id="queued"),
        pytest.param([build_reply("a", "failed", "rate_limited")], ["a"], True, id="delivered but failed"),
    ],
)
def test_delivery_check_reports_only_violations(replies, delivered_texts, has_violation):
    deliveries = [SimpleNamespace(text=text) for text in delivered_texts]

    assert any(check_deliveries(replies, deliveries)) == has_violation
