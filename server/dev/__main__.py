"""The development entry point: python -m dev --help"""

import os
import shutil
import sys
from dataclasses import dataclass

import click

from app.core.settings import get_settings
from dev import databases, preflight
from dev.environment import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL, Ports, build_environment, replace_database_name
from dev.processes import build_celery_command, build_uvicorn_command, run_until_stopped
from dev.seed import seed_database


@dataclass(frozen=True)
class StackOptions:
    ports: Ports
    bind_host: str


@click.group(chain=True)
@click.option("--port", default=8000, help="API port. The stand-ins use the next two ports.")
@click.option("--public-host", default="127.0.0.1", help="This machine's address as a phone reaches it.")
@click.option("--database-name", help="Use this database on the server of DATABASE_URL.")
@click.pass_context
def main(context: click.Context, port: int, public_host: str, database_name: str | None) -> None:
    """Run the server against local stand-ins. Commands can be chained: reset prepare serve."""
    database_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    if database_name:
        database_url = replace_database_name(database_url, database_name)
    redis_url = os.environ.get("REDIS_URL", DEFAULT_REDIS_URL)
    ports = Ports(api=port, stand_ins=port + 1, smtp=port + 2)
    os.environ.update(
        build_environment(database_url=database_url, redis_url=redis_url, ports=ports, public_host=public_host)
    )
    preflight.check_postgresql(database_url)
    preflight.check_redis(redis_url)
    context.obj = StackOptions(ports, bind_host="127.0.0.1" if public_host == "127.0.0.1" else "0.0.0.0")


@main.command("reset")
def reset_stack() -> None:
    """Delete the stack's data."""
    settings = get_settings()
    databases.drop_database(settings.database_url)
    databases.create_database(settings.database_url)
    databases.delete_redis_keys()
    shutil.rmtree(settings.storage_directory, ignore_errors=True)


@main.command("prepare")
def prepare_stack() -> None:
    """Migrate the database, and seed it if it is empty."""
    databases.migrate_database()
    seed_database()


@main.command("revision")
@click.argument("message")
def create_revision(message: str) -> None:
    """Write a migration for the difference between the models and the migrated database."""
    databases.migrate_database()
    databases.create_revision(message)


@main.command("serve")
@click.pass_obj
def serve_stack(options: StackOptions) -> None:
    """Run the API, a Celery worker, beat and the stand-ins until interrupted."""
    ports = options.ports
    for port in (ports.api, ports.stand_ins, ports.smtp):
        preflight.check_port_available(port)
    storage_directory = get_settings().storage_directory
    storage_directory.mkdir(parents=True, exist_ok=True)
    commands = [
        build_uvicorn_command("dev.stand_ins.main:create_app", host=options.bind_host, port=ports.stand_ins),
        build_uvicorn_command("app.main:create_app", host=options.bind_host, port=ports.api),
        build_celery_command("worker", "--pool", "threads", "--concurrency", "8", "--without-mingle"),
        build_celery_command("beat", "--schedule", str(storage_directory / "beat-schedule")),
    ]
    sys.exit(run_until_stopped(commands))


main()
