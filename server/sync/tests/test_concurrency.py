from functools import partial

import pytest

from accounts.tests.parallel import run_in_parallel
from sync.tests.factories import (
    build_history,
    build_material,
    build_purchase,
    build_session_rewards,
    edit_change,
)
from sync.tests.fake_device import FakeDevice, get_stored_changes

pytestmark = pytest.mark.django_db(transaction=True)


def upload_materials(device, count):
    """Send one request for each material, and return the ids that were sent or received."""
    known_ids = set()
    for _ in range(count):
        material = build_material()
        response = device.sync_changes(material)
        known_ids |= get_material_ids([material, *response.changes])
    return known_ids


def get_material_ids(changes):
    return {change["id"] for change in changes if change["entity"] == "material"}


def sync_in_parallel(user, batches):
    return run_in_parallel(*(partial(FakeDevice(user).sync_changes, *batch) for batch in batches))


def test_overlapping_syncs_miss_no_change(user):
    devices = [FakeDevice(user) for _ in range(6)]

    known_ids = run_in_parallel(*(partial(upload_materials, device, 10) for device in devices))

    final_counts = [
        len(ids | get_material_ids(device.download_changes()))
        for device, ids in zip(devices, known_ids, strict=True)
    ]
    assert final_counts == [60] * 6


def test_parallel_edits_end_with_the_newest(user, material):
    edits = [
        edit_change(material, updated_at=f"2027-01-10T00:00:0{second}.000Z") for second in range(8)
    ]

    sync_in_parallel(user, [[edit] for edit in edits])

    assert get_stored_changes(user, "material") == [edits[7]]


def test_parallel_replays_store_each_record_once(user):
    history = build_history()

    sync_in_parallel(user, [history] * 8)

    assert get_stored_changes(user) == history


def test_parallel_purchases_cannot_spend_the_same_coins(user, device):
    device.sync_changes(*build_session_rewards(5))

    sync_in_parallel(user, [[build_purchase(f"avatar-{index}", price=30)] for index in range(8)])

    assert user.coinentry_set.filter(reason="purchase").count() == 1


def test_parallel_rewards_stop_at_the_daily_cap(user):
    sync_in_parallel(user, [build_session_rewards(1) for _ in range(8)])

    assert user.coinentry_set.count() == 5


def test_sync_that_overlaps_the_deletion_leaves_no_record(user, api_client):
    uploads = [partial(FakeDevice(user).post_changes, build_material()) for _ in range(8)]

    deletion, *_ = run_in_parallel(partial(api_client.delete, "/account"), *uploads)

    assert (deletion.status_code, user.material_set.count()) == (204, 0)
