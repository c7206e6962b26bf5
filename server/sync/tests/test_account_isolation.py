from sync.tests.factories import (
    build_coin_entry,
    build_history,
    build_material,
    build_purchase,
    build_session,
    build_session_rewards,
    build_task,
    edit_change,
)
from sync.tests.fake_device import FakeDevice, get_stored_changes


def test_account_does_not_download_the_records_of_another(device, other_account_device):
    other_account_device.sync_changes(*build_history())
    material = build_material()
    FakeDevice(device.user).sync_changes(material)

    assert device.download_changes() == [material]


def test_same_ids_in_another_account_change_nothing(user, device, other_account_device):
    history = build_history()
    device.sync_changes(*history)

    other_account_device.sync_changes(*(edit_change(change) for change in history))

    assert get_stored_changes(user) == history


def test_same_ids_in_another_account_cause_no_conflict(user, device, other_account_device):
    history = build_history()
    other_account_device.sync_changes(*(edit_change(change) for change in history))

    device.sync_changes(*history)

    assert get_stored_changes(user) == history


def test_rejection_does_not_reveal_the_record_of_another_account(material, other_account_device):
    other_account_device.download_changes()

    assert other_account_device.sync_changes(edit_change(material, name="")).changes == []


def test_record_of_another_account_is_not_a_parent(material, session, other_account_device):
    response = other_account_device.sync_changes(build_session(material), build_task(session))

    assert response.rejection_codes == ["parent_not_found", "parent_not_found"]


def test_coins_of_another_account_do_not_cover_a_purchase(device, other_account_device):
    other_account_device.sync_changes(*build_session_rewards(5))

    response = device.sync_changes(build_purchase("cat", price=50))

    assert response.rejection_codes == ["insufficient_balance"]


def test_rewards_of_another_account_do_not_fill_the_daily_cap(device, other_account_device):
    other_account_device.sync_changes(*build_session_rewards(5))

    assert device.sync_changes(build_coin_entry()).rejections == []
