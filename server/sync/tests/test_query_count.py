import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.tests.factories import UserFactory
from sync.tests.factories import build_history, edit_change
from sync.tests.fake_device import FakeDevice

pytestmark = pytest.mark.django_db


def count_queries(device, changes):
    with CaptureQueriesContext(connection) as queries:
        device.sync_changes(*changes)
    return len(queries)


def count_queries_by_request(session_count):
    user = UserFactory()
    device = FakeDevice(user)
    history = build_history(session_count=session_count)
    return {
        "upload": count_queries(device, history),
        "replay": count_queries(device, history),
        "edit": count_queries(device, [edit_change(change) for change in history]),
        "download": count_queries(FakeDevice(user), []),
    }


def test_query_count_does_not_depend_on_the_number_of_changes():
    assert count_queries_by_request(session_count=160) == count_queries_by_request(session_count=1)
