import pytest
from dotenv import dotenv_values
from pydantic import ValidationError

from app.core.settings import Settings
from dev.environment import SERVER_DIRECTORY


@pytest.mark.parametrize("name", ["SECRET_KEY", "META_APP_SECRET", "META_VERIFY_TOKEN"])
def test_example_secret_is_refused(monkeypatch, name):
    monkeypatch.setenv(name, dotenv_values(SERVER_DIRECTORY / ".env.example")[name])

    with pytest.raises(ValidationError, match="placeholder"):
        Settings(_env_file=None)


def test_missing_secret_is_refused(monkeypatch):
    monkeypatch.delenv("SECRET_KEY")

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(_env_file=None)
