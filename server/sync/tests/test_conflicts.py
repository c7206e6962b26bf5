from datetime import UTC, datetime

import pytest

from sync.tests.factories import (
    EARLIER,
    LATER,
    NOW,
    build_coin_entry,
    build_material,
    build_owned_item,
    build_score,
    build_task,
    edit_change,
)
from sync.tests.fake_device import get_stored_changes

UNFINISHED_EDITS = [{"status": "pending"}, {"status": "skipped"}, {"op": "delete"}]


def test_newer_edit_replaces_the_stored_record(user, device, session):
    edit = edit_change(session, minutes=45, updated_at=LATER)

    device.sync_changes(edit)

    assert get_stored_changes(user, "studySession") == [edit]


@pytest.mark.parametrize("updated_at", [EARLIER, NOW], ids=["older", "tie"])
def test_edit_that_is_not_newer_is_answered_with_the_stored_record(device, session, updated_at):
    response = device.sync_changes(edit_change(session, minutes=45, updated_at=updated_at))

    assert (response.changes, response.rejections) == ([session], [])


def test_older_delete_keeps_the_record(user, device, session):
    device.sync_changes(edit_change(session, op="delete", updated_at=EARLIER))

    assert get_stored_changes(user, "studySession") == [session]


def test_newer_edit_revives_a_deleted_record(user, device):
    tombstone = build_score(op="delete")
    device.sync_changes(tombstone)
    edit = edit_change(tombstone, updated_at=LATER)

    device.sync_changes(edit)

    assert get_stored_changes(user, "scoreRecord") == [edit]


def test_retry_from_a_fast_clock_does_not_overwrite_a_later_edit(user, device, other_device):
    original = build_material(updated_at="2099-01-01T00:00:00.000Z")
    edit = edit_change(original, name="Renamed", updated_at="2099-01-01T00:00:00.001Z")
    device.sync_changes(original)
    other_device.sync_changes(edit)

    device.sync_changes(original)

    assert get_stored_changes(user, "material") == [edit]


@pytest.mark.parametrize("edit", UNFINISHED_EDITS, ids=str)
def test_done_review_survives_a_newer_change(device, session, edit):
    done_task = build_task(session, status="done", completedAt=NOW)
    device.sync_changes(done_task)

    response = device.sync_changes(edit_change(done_task, updated_at=LATER, **edit))

    assert response.changes == [done_task]


@pytest.mark.parametrize("edit", UNFINISHED_EDITS, ids=str)
def test_done_review_replaces_a_newer_change(user, device, session, edit):
    device.sync_changes(build_task(session, updated_at=LATER, **edit))
    done_task = build_task(session, status="done", completedAt=NOW, updated_at=NOW)

    device.sync_changes(done_task)

    assert get_stored_changes(user, "reviewTask") == [done_task]


def test_edit_of_a_review_keeps_its_notification_time(user, device, session):
    task = build_task(session)
    device.sync_changes(task)
    notified_at = datetime(2027, 1, 10, 10, 0, tzinfo=UTC)
    user.reviewtask_set.update(notified_push_at=notified_at)

    device.sync_changes(edit_change(task, status="skipped"))

    assert user.reviewtask_set.get().notified_push_at == notified_at


@pytest.mark.parametrize("build_record", [build_coin_entry, build_owned_item])
def test_immutable_record_keeps_its_first_write(device, build_record):
    first_write = build_record()
    device.sync_changes(first_write)

    response = device.sync_changes(edit_change(first_write, updated_at=LATER))

    assert (response.changes, response.rejections) == ([first_write], [])


@pytest.mark.parametrize("step", [1, -1], ids=["oldest first", "newest first"])
def test_newest_duplicate_in_one_request_is_stored(user, device, step):
    original = build_material()
    edit = edit_change(original, name="Renamed")

    device.sync_changes(*[original, edit][::step])

    assert get_stored_changes(user, "material") == [edit]


def test_losing_duplicate_is_answered_with_the_winner(device):
    original = build_material()
    edit = edit_change(original, name="Renamed")

    assert device.sync_changes(edit, original).changes == [edit]


def test_invalid_duplicate_does_not_block_the_valid_one(device):
    material = build_material()

    response = device.sync_changes(material, edit_change(material, name=""))

    assert (response.rejection_codes, response.changes) == (["invalid"], [material])
