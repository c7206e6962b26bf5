import gzip
import json

import pytest

from accounts.tests.factories import UserFactory
from sync.tests.factories import (
    build_history,
    build_material,
    build_score,
    build_session,
    edit_change,
)
from sync.tests.fake_device import FakeDevice, get_stored_changes


def test_every_entity_comes_back_as_it_was_sent(device, other_device):
    history = build_history()

    device.sync_changes(*history)

    assert other_device.download_changes() == history


@pytest.mark.parametrize(
    "note", [" padded ", "1行目\r\n2行目", "<b>L&R</b>", '{"a"},\\', "NULL", "🦉"]
)
def test_note_comes_back_unaltered(user, device, material, note):
    device.sync_changes(build_session(material, note=note))

    assert get_stored_changes(user, "studySession")[0]["data"]["note"] == note


def test_fractional_score_comes_back_as_the_same_number(user, device):
    device.sync_changes(build_score(testType="other", customName="Versant", score=1.15))

    assert get_stored_changes(user, "scoreRecord")[0]["data"]["score"] == 1.15


def test_timestamp_with_an_offset_comes_back_in_utc_milliseconds(user, device):
    device.sync_changes(build_material(updated_at="2027-01-09T19:00:00.120999+09:00"))

    assert get_stored_changes(user, "material")[0]["updatedAt"] == "2027-01-09T10:00:00.120Z"


def test_delete_comes_back_as_a_tombstone_with_its_data(user, device, session):
    tombstone = edit_change(session, op="delete")

    device.sync_changes(tombstone)

    assert get_stored_changes(user, "studySession") == [tombstone]


def test_delete_of_an_unknown_record_is_stored(user, device):
    tombstone = build_score(op="delete")

    device.sync_changes(tombstone)

    assert get_stored_changes(user, "scoreRecord") == [tombstone]


@pytest.mark.parametrize("email", [None, "learner@example.com"])
def test_response_names_the_verified_email(db, email):
    device = FakeDevice(UserFactory(email=email))

    assert device.sync_changes().email == email


def test_response_is_gzipped(api_client):
    response = api_client.post(
        "/sync", {"since": None, "changes": []}, headers={"Accept-Encoding": "gzip"}
    )

    assert json.loads(gzip.decompress(response.content))["hasMore"] is False
