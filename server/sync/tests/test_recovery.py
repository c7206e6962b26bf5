from unittest.mock import Mock

import pytest
from django.core.management import call_command
from django.db import OperationalError

from accounts.models import User
from accounts.tests.factories import UserFactory
from sync.tests.factories import build_history, build_purchase, build_session_rewards, edit_change
from sync.tests.fake_device import FakeDevice, get_stored_changes


def test_replay_after_a_lost_response_returns_each_record_once(device):
    history = build_history()
    device.post_changes(*history)

    assert device.sync_changes(*history).changes == history


def test_replay_takes_no_new_version(device):
    history = build_history()
    first_cursor = device.post_changes(*history).json()["cursor"]

    device.sync_changes(*history)

    assert device.cursor == first_cursor


def test_replay_at_the_daily_cap_and_a_zero_balance_is_not_rejected(device):
    changes = [*build_session_rewards(5), build_purchase("cat", price=50)]
    device.post_changes(*changes)

    assert device.sync_changes(*changes).rejections == []


def test_replay_does_not_revive_a_deleted_record(user, device, session):
    tombstone = edit_change(session, op="delete")
    device.sync_changes(tombstone)

    device.sync_changes(session)

    assert get_stored_changes(user, "studySession") == [tombstone]


def test_request_that_loses_the_database_halfway_stores_nothing(user, device, monkeypatch):
    monkeypatch.setattr("sync.services.select_changes", Mock(side_effect=OperationalError))

    response = device.post_changes(*build_history())

    assert (response.status_code, user.material_set.count()) == (503, 0)


def test_regenerating_epochs_invalidates_every_cursor(device):
    call_command("regenerate_sync_epochs")

    assert device.post_changes().json()["code"] == "cursor_invalid"


def test_regenerated_epochs_differ_between_accounts(db):
    UserFactory.create_batch(2)

    call_command("regenerate_sync_epochs")

    assert User.objects.values("sync_epoch").distinct().count() == 2


@pytest.mark.parametrize("batch_size", [1, 4, 500])
@pytest.mark.parametrize("backup_change_count", [0, 5, 12, 16])
def test_full_upload_completes_a_restored_backup(user, backup_change_count, batch_size):
    history = build_history(session_count=3)
    FakeDevice(user).sync_changes(*history[:backup_change_count])
    call_command("regenerate_sync_epochs")
    device = FakeDevice(user)

    for start_index in range(0, len(history), batch_size):
        device.sync_changes(*history[start_index : start_index + batch_size])

    assert get_stored_changes(user) == history


def test_cursor_of_a_previous_account_gets_409(device):
    new_device = FakeDevice(UserFactory())
    new_device.cursor = device.cursor

    assert new_device.post_changes().status_code == 409
