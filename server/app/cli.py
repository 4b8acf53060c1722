"""Operator commands. Run with: python -m app.cli --help"""

import json

import click
from pydantic import ValidationError

from app.api.openapi import build_openapi_document
from app.core.database import open_transaction
from app.core.errors import ApiError
from app.main import create_http_app
from app.schemas.auth import AccountCreate
from app.services.accounts import accounts


@click.group()
def main() -> None:
    """Foyer operator commands."""


@main.command("create-account")
@click.argument("email")
@click.option("--name", required=True, help="The name that the team sees.")
@click.option("--with-password", is_flag=True, help="Prompt for a password. Without one, sign-in is by emailed code.")
def create_account(email: str, name: str, with_password: bool) -> None:
    """Create an account that can sign in and create a workspace."""
    password = click.prompt("Password", hide_input=True, confirmation_prompt=True) if with_password else None
    try:
        with open_transaction() as db:
            user = accounts.create_account(db, AccountCreate(email=email, name=name, password=password))
    except ValidationError as error:
        raise click.ClickException("; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors())) from error
    except ApiError as error:
        raise click.ClickException(error.message) from error
    click.echo(f"Created account {user.email}")


@main.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document."""
    click.echo(json.dumps(build_openapi_document(create_http_app()), indent=2))


if __name__ == "__main__":
    main()
