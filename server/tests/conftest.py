"""Points each pytest process at its own database, Redis namespace and ports, and loads tests/fixtures."""

import os
import socket
from pathlib import Path

from hypothesis import HealthCheck, settings

from dev.environment import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL, Ports, build_environment, replace_database_name


def find_free_ports(count):
    listeners = [socket.create_server(("127.0.0.1", 0)) for _ in range(count)]
    ports = [listener.getsockname()[1] for listener in listeners]
    for listener in listeners:
        listener.close()
    return ports


os.environ.update(
    build_environment(
        database_url=replace_database_name(
            os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL), f"foyer_test_{os.getpid()}"
        ),
        redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        ports=Ports(*find_free_ports(3)),
        public_host="127.0.0.1",
    )
)

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")

pytest_plugins = [f"tests.fixtures.{path.stem}" for path in sorted(Path(__file__).parent.glob("fixtures/[!_]*.py"))]
