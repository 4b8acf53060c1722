"""Settings that point the server at the local stand-ins."""

import json
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
ACCOUNTS: dict[str, Any] = json.loads((SERVER_DIRECTORY.parent / "dev" / "accounts.json").read_text())
META_APP_ID = "600000000000001"
META_CONFIG_IDS = {"whatsapp": "700000000000001", "instagram": "700000000000002", "messenger": "700000000000003"}
DEFAULT_DATABASE_URL = "postgresql:///foyer_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


@dataclass(frozen=True)
class Ports:
    api: int
    stand_ins: int
    smtp: int


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def build_environment(*, database_url: str, redis_url: str, ports: Ports, public_host: str) -> dict[str, str]:
    """Return the variables of one stack. Its Redis keys and files are separated by the database name.

    public_host is the address that a phone uses; the processes reach each other on loopback.
    """
    database_name = str(make_url(database_url).database)
    stand_ins_url = f"http://127.0.0.1:{ports.stand_ins}"
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_url,
        "REDIS_NAMESPACE": database_name,
        "SECRET_KEY": "development-secret-key-that-protects-nothing",
        "PUBLIC_BASE_URL": f"http://{public_host}:{ports.api}",
        "CORS_ORIGIN_REGEX": ".*",
        "AUTH_REQUESTS_PER_MINUTE": "1000",
        "FORM_SUBMISSIONS_PER_MINUTE": "1000",
        "LOG_FORMAT": "text",
        "LOG_LEVEL": "WARNING",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(ports.smtp),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Foyer <foyer@foyer.example>",
        "META_APP_ID": META_APP_ID,
        "META_APP_SECRET": ACCOUNTS["metaAppSecret"],
        "META_VERIFY_TOKEN": "development-verify-token",
        "META_GRAPH_URL": f"{stand_ins_url}/meta",
        "META_DIALOG_URL": f"http://{public_host}:{ports.stand_ins}/meta",
        **{f"META_{platform.upper()}_CONFIG_ID": config_id for platform, config_id in META_CONFIG_IDS.items()},
        "META_HUMAN_AGENT_ENABLED": "true",
        "DRAFT_API_URL": f"{stand_ins_url}/drafts/v1",
        "DRAFT_MODEL": "fixed-draft",
        "STORAGE_DIRECTORY": str(SERVER_DIRECTORY / "data" / database_name),
        # Read by the stand-ins only.
        "LOOPBACK_API_URL": f"http://127.0.0.1:{ports.api}",
    }
