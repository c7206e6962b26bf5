import pytest
from celery import Celery

from accounts.tests.fake_smtp_server import FakeSmtpServer
from reminders.tests.fake_gateway import run_fake_gateway
from stack_tests.stack import (
    REDIS_URL,
    Stack,
    build_environment,
    create_temporary_database,
    get_service_command,
    run_api,
)


@pytest.fixture(scope="session")
def database_url(django_db_blocker):
    """Tests commit their rows, since other processes read them, and each uses its own account."""
    with django_db_blocker.unblock(), create_temporary_database("stack") as url:
        yield url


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
        environment=build_environment(
            database_url=database_url, smtp_server=smtp_server, gateway=gateway
        ),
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
    with run_api(stack, unused_tcp_port_factory()) as client:
        yield client


@pytest.fixture(scope="session")
def second_api(stack, unused_tcp_port_factory):
    with run_api(stack, unused_tcp_port_factory()) as client:
        yield client


@pytest.fixture(scope="session")
def enqueue_dispatch():
    """A function that enqueues the reminder job as beat does, without the wait for a minute."""
    with Celery(broker=REDIS_URL, set_as_current=False) as app:
        yield lambda: app.send_task("reminders.tasks.dispatch_reminders", queue="default")
