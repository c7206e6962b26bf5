"""Runs the production processes with the commands that deploy/ gives them."""

import json
import os
import re
import shlex
import shutil
import signal
import subprocess
import time

import yaml
from django.conf import settings

DEPLOY_DIRECTORY = settings.BASE_DIR.parent / "deploy"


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


def get_service_command(service_name):
    compose_file = yaml.safe_load((DEPLOY_DIRECTORY / "docker-compose.yml").read_text())
    return shlex.split(compose_file["services"][service_name]["command"])


def get_api_command(port):
    [command] = re.findall(r"^CMD (.+)$", (DEPLOY_DIRECTORY / "Dockerfile").read_text(), re.M)
    return [*json.loads(command), "--host", "127.0.0.1", "--port", str(port)]


def wait_until(predicate, *, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Condition not met: timeout_seconds={timeout_seconds}")
        time.sleep(0.1)


def _copy_image_files(destination):
    """Copy the files that the image holds, so the processes cannot import from dev/."""
    patterns = (settings.BASE_DIR / ".dockerignore").read_text().replace("**/", "").split()
    shutil.copytree(settings.BASE_DIR, destination, ignore=shutil.ignore_patterns(*patterns))
