"""Runs the production processes with the commands that deploy/ gives them."""

import json
import os
import re
import secrets
import shlex
import shutil
import signal
import subprocess
import time
from contextlib import contextmanager
from urllib.parse import urlsplit

import httpx
import yaml
from django.conf import settings
from django.db import connection

DEPLOY_DIRECTORY = settings.BASE_DIR.parent / "deploy"
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/15")


class Stack:
    def __init__(self, *, directory, environment):
        self._source_directory = directory / "server"
        self._log_path = directory / "stack.log"
        self._environment = os.environ | environment
        self._processes = {}
        _copy_image_files(self._source_directory)

    def start(self, name, command):
        with self._log_path.open("a") as log_file:
            self._processes[name] = subprocess.Popen(
                command,
                cwd=self._source_directory,
                env=self._environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def get_process_id(self, name):
        return self._processes[name].pid

    def kill(self, name):
        """Send SIGKILL to the process and its children."""
        process = self._processes.pop(name)
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def kill_all(self):
        for name in list(self._processes):
            self.kill(name)

    def read_log(self):
        return self._log_path.read_text()


@contextmanager
def create_temporary_database(name_suffix):
    """Point this process at a new, migrated database, and yield its URL for the stack."""
    original_name = connection.settings_dict["NAME"]
    connection.settings_dict["TEST"]["NAME"] = f"test_{original_name}_{name_suffix}"
    url = urlsplit(os.environ.get("DATABASE_URL", ""))
    name = connection.creation.create_test_db(verbosity=0, autoclobber=True, serialize=False)
    try:
        yield f"postgres://{url.netloc}/{name}?{url.query}"
    finally:
        connection.creation.destroy_test_db(original_name, verbosity=0)


def build_environment(*, database_url, smtp_server, gateway):
    return {
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "DATABASE_URL": database_url,
        "EMAIL_FROM": "Fukuro <reminders@fukuro.test>",
        "EMAIL_HOST": "127.0.0.1",
        "EMAIL_PORT": str(smtp_server.port),
        "EMAIL_USE_TLS": "false",
        "PUBLIC_URL": "https://127.0.0.1",
        "PUSH_GATEWAY_URL": gateway.url,
        "REDIS_URL": REDIS_URL,
        "SECRET_KEY": secrets.token_hex(32),
    }


def get_service_command(service_name):
    compose_file = yaml.safe_load((DEPLOY_DIRECTORY / "docker-compose.yml").read_text())
    return shlex.split(compose_file["services"][service_name]["command"])


def get_api_command(port):
    [command] = re.findall(r"^CMD (.+)$", (DEPLOY_DIRECTORY / "Dockerfile").read_text(), re.M)
    return [*json.loads(command), "--host", "127.0.0.1", "--port", str(port)]


@contextmanager
def run_api(stack, port):
    """Run the API under the name `api-<port>`, and yield a client once it is healthy."""
    stack.start(f"api-{port}", get_api_command(port))
    with create_http_client(f"http://127.0.0.1:{port}") as client:
        wait_until(lambda: _is_healthy(client))
        yield client
    stack.kill(f"api-{port}")


def create_http_client(base_url):
    """Create a client that calls the API as the TLS proxy does."""
    return httpx.Client(
        base_url=base_url, headers={"X-Forwarded-Proto": "https"}, timeout=30, trust_env=False
    )


def select_daytime_zone(now):
    """Return a zone in which midnight is hours after `now`, so a run stays in one local day."""
    return "Asia/Tokyo" if now.hour < 12 else "America/Los_Angeles"


def wait_until(predicate, *, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Condition not met: timeout_seconds={timeout_seconds}")
        time.sleep(0.1)


def _is_healthy(client):
    try:
        return client.get("/health").is_success
    except httpx.ConnectError:
        return False


def _copy_image_files(destination):
    """Copy the files that the image holds, so the processes cannot import from dev/."""
    patterns = (settings.BASE_DIR / ".dockerignore").read_text().replace("**/", "").split()
    shutil.copytree(settings.BASE_DIR, destination, ignore=shutil.ignore_patterns(*patterns))
