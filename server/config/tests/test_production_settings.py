import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings.production",
    "DATABASE_URL": "postgres:///fukuro",
    "EMAIL_FROM": "Fukuro <reminders@fukuro.test>",
    "EMAIL_HOST": "localhost",
    "PUBLIC_URL": "https://fukuro.test",
    "PUSH_GATEWAY_URL": "http://localhost:8088",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": secrets.token_hex(32),
}


def run_python(*arguments, **overrides):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=os.environ | ENVIRONMENT | overrides,
        capture_output=True,
        text=True,
    )


def run_deployment_check(**overrides):
    """Run `check --deploy`, which connects to none of the services in the environment."""
    return run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING", **overrides)


def read_setting(name, **overrides):
    script = f"from django.conf import settings; print(settings.{name}, end='')"
    return run_python("-c", script, **overrides).stdout


def test_deployment_check_is_clean():
    result = run_deployment_check()

    assert result.stderr == ""
    assert result.stdout == "System check identified no issues (0 silenced).\n"


def test_startup_names_every_missing_variable():
    result = run_deployment_check(DATABASE_URL="", SECRET_KEY="")

    assert result.returncode == 1
    assert "Missing environment variables: DATABASE_URL, SECRET_KEY" in result.stderr


def test_startup_refuses_a_public_url_without_tls():
    result = run_deployment_check(PUBLIC_URL="http://fukuro.test")

    assert result.returncode == 1
    assert "PUBLIC_URL must start with https://" in result.stderr


@pytest.mark.parametrize("name", ["SECRET_KEY", "EMAIL_HOST_PASSWORD"])
def test_secret_may_start_with_a_dollar_sign(name):
    assert read_setting(name, **{name: "$ecret"}) == "$ecret"


def test_implicit_tls_defaults_to_port_465():
    assert read_setting("EMAIL_PORT", EMAIL_USE_SSL="true") == "465"
