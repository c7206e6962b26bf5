import os
import subprocess
import sys

from django.conf import settings


def test_unreachable_database_is_reported_in_one_line_that_names_database_url(tmp_path):
    # The directory holds no PostgreSQL socket.
    environment = os.environ | {"DATABASE_URL": f"postgres:///fukuro?host={tmp_path}"}

    process = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
        timeout=60,
    )

    [line] = process.stderr.splitlines()
    assert line.startswith("Cannot use PostgreSQL. Start it, or set DATABASE_URL")
    assert process.returncode == 1
