import psycopg
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def create_database_if_missing() -> None:
    """Create the database that DATABASE_URL names, through the server's `postgres` database."""
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    parameters.update(dbname="postgres", connect_timeout=CONNECT_TIMEOUT_SECONDS)
    with psycopg.connect(**parameters, autocommit=True) as server:
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
