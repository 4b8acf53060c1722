from concurrent.futures import ThreadPoolExecutor

from redis import Redis

from app.api.body_limits import DEFAULT_MAX_BODY_BYTES
from app.services import health


def test_server_is_ready_when_its_dependencies_respond(anonymous_client):
    assert anonymous_client.get("/health/ready").status_code == 204


def test_readiness_names_the_unavailable_dependency(anonymous_client, monkeypatch, tmp_path):
    monkeypatch.setattr(health, "get_redis", lambda: Redis.from_url(f"unix://{tmp_path}/missing.sock"))

    response = anonymous_client.get("/health/ready")

    assert (response.status_code, response.json()["message"]) == (503, "Redis did not complete the request")


def test_concurrent_requests_beyond_the_pool_size_all_succeed(staff_client):
    with ThreadPoolExecutor(200) as executor:
        status_codes = list(executor.map(lambda _: staff_client.get("/members").status_code, range(200)))

    assert status_codes == [200] * 200


def test_body_above_the_limit_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/login", content=b" " * (DEFAULT_MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_chunked_body_above_the_limit_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/login", content=iter([b" " * DEFAULT_MAX_BODY_BYTES, b" "]))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
