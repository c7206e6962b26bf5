"""Runs generated requests, valid and invalid, against the committed OpenAPI file."""

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core.handlers.wsgi import WSGIHandler
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.tests.factories import UserFactory

# The checks on accepting and refusing data are left out: `/sync` answers an invalid change with
# 200 and a rejection.
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(settings.BASE_DIR.parent / "packages/api-spec/openapi.yaml")
schema.app = WSGIHandler()


@pytest.mark.django_db(transaction=True)
@schema.parametrize()
@hypothesis.settings(max_examples=25, derandomize=True, database=None, deadline=None)
def test_response_conforms_to_the_schema(case):
    headers = {
        # Each example gets its own account, because one of the operations deletes it.
        "Authorization": f"Bearer {UserFactory().auth_token.key}",
        # The in-process transport does not decompress responses.
        "Accept-Encoding": "identity",
    }

    case.call_and_validate(headers=headers, checks=CHECKS)
