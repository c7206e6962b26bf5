"""`python -m dev` runs the real ASGI application with the fakes that `dev.settings` names."""

import os
import sys

import psycopg
import uvicorn
from django.conf import settings
from django.core.management import call_command
from django.db import connection

from dev.database import create_database_if_missing


def main() -> None:
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    # Importing the application sets Django up, so it follows the choice of settings.
    from config.asgi import application
    from dev.reminder_job import start_reminder_loop

    prepare_database()
    start_reminder_loop()
    print(f"Fukuro API: {settings.PUBLIC_URL} (emails and pushes: /dev/outbox)", flush=True)
    uvicorn.run(application, host=settings.API_HOST, port=settings.API_PORT, log_level="warning")


def prepare_database() -> None:
    try:
        create_database_if_missing()
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL to its address: {cause}")
    call_command("migrate", verbosity=0)
    connection.close()


if __name__ == "__main__":
    main()
