import os
import secrets
from urllib.parse import urlsplit

import httpx
import pytest
from celery import Celery
from django.db import connection

from accounts.tests.fake_smtp_server import FakeSmtpServer
from reminders.tests.fake_gateway import run_fake_gateway
from stack_tests.stack import Stack, get_api_command, get_service_command, wait_until

REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/15")


@pytest.fixture(scope="session")
def database_url(django_db_blocker):
    """Tests commit their rows, since other processes read them, and each uses its own account."""
    original_name = connection.settings_dict["NAME"]
    connection.settings_dict["TEST"]["NAME"] = f"test_{original_name}_stack"
    url = urlsplit(os.environ.get("DATABASE_URL", ""))
    with django_db_blocker.unblock():
        name = connection.creation.create_test_db(verbosity=0, autoclobber=True, serialize=False)
        yield f"postgres://{url.netloc}/{name}?{url.query}"
        connection.creation.destroy_test_db(original_name, verbosity=0)


@pytest.fixture(scope="session")
def smtp_server(unused_tcp_port_factory):
    server = FakeSmtpServer(unused_tcp_port_factory())
    server.start()
    yield server
    server.stop()


@pytest.fixture(scope="session")
def gateway():
    with run_fake_gateway() as gateway:
        yield gateway


@pytest.fixture(scope="session")
def stack(tmp_path_factory, database_url, smtp_server, gateway):
    """The stack with both workers started."""
    stack = Stack(
        directory=tmp_path_factory.mktemp("stack"),
        environment={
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
        },
    )
    stack.start("push-worker", get_service_command("push-worker"))
    stack.start("email-worker", get_service_command("email-worker"))
    yield stack
    stack.kill_all()


@pytest.fixture(autouse=True)
def print_stack_log(stack):
    """Add the output of the processes to the report of a failed test."""
    yield
    print(stack.read_log())


@pytest.fixture(scope="session")
def api(stack, unused_tcp_port_factory):
    yield from _start_api(stack, unused_tcp_port_factory())


@pytest.fixture(scope="session")
def second_api(stack, unused_tcp_port_factory):
    yield from _start_api(stack, unused_tcp_port_factory())


@pytest.fixture(scope="session")
def enqueue_dispatch():
    """A function that enqueues the reminder job as beat does, without the wait for a minute."""
    with Celery(broker=REDIS_URL, set_as_current=False) as app:
        yield lambda: app.send_task("reminders.tasks.dispatch_reminders", queue="default")


def _start_api(stack, port):
    """Start an API process, and yield a client that calls it as the TLS proxy does."""
    stack.start(f"api-{port}", get_api_command(port))
    with httpx.Client(
        base_url=f"http://127.0.0.1:{port}",
        headers={"X-Forwarded-Proto": "https"},
        timeout=30,
        trust_env=False,
    ) as client:
        wait_until(lambda: _is_healthy(client))
        yield client


def _is_healthy(client):
    try:
        return client.get("/health").is_success
    except httpx.ConnectError:
        return False
