from click.testing import CliRunner

from app.cli import main
from app.services.accounts.accounts import find_user_by_email


def test_create_account_stores_a_lowercase_email(db):
    CliRunner().invoke(main, ["create-account", "Jo@Test.Example", "--name", "Jo Lim"])

    assert find_user_by_email(db, "jo@test.example").name == "Jo Lim"


def test_create_account_refuses_an_existing_email(create_user):
    user = create_user()

    result = CliRunner().invoke(main, ["create-account", user.email, "--name", "Jo Lim"])

    assert (result.exit_code, "already exists" in result.output) == (1, True)
