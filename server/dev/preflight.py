"""Checks what the development stack needs, and names the fix for each failure."""

import getpass
import socket

import click
import psycopg
import redis
from sqlalchemy import make_url

from dev.databases import create_database

REFUSED_LOGIN_MARKERS = ("FATAL:", "no password supplied")


def check_postgresql(database_url: str) -> None:
    """Create the database if it is missing."""
    url = make_url(database_url)
    role_name = url.username or getpass.getuser()
    try:
        create_database(database_url)
    except psycopg.errors.InsufficientPrivilege as error:
        fix = f"""sudo -u postgres psql -c 'ALTER ROLE "{role_name}" CREATEDB'"""
        raise click.ClickException(f"PostgreSQL role {role_name} cannot create databases. Run: {fix}") from error
    except psycopg.OperationalError as error:
        # libpq reports no SQLSTATE for a failed connection, so only the text distinguishes the causes.
        if any(marker in str(error) for marker in REFUSED_LOGIN_MARKERS):
            fix = f"Run `sudo -u postgres createuser --createdb {role_name}`, or put a valid login in DATABASE_URL."
            raise click.ClickException(f"PostgreSQL refused the login of role {role_name}. {fix}\n{error}") from error
        raise click.ClickException(f"PostgreSQL is not reachable at {url}. Start it, or set DATABASE_URL.") from error


def check_redis(redis_url: str) -> None:
    try:
        redis.Redis.from_url(redis_url, socket_connect_timeout=2).ping()
    except redis.AuthenticationError as error:
        raise click.ClickException("Redis refused the login. Put a valid password in REDIS_URL.") from error
    except redis.RedisError as error:
        raise click.ClickException(f"Redis is not reachable. Start it, or set REDIS_URL.\n{error}") from error


def check_port_available(port: int) -> None:
    with socket.socket() as probe:
        if probe.connect_ex(("127.0.0.1", port)) == 0:
            raise click.ClickException(f"Port {port} is in use. Stop the process that listens on it.")
