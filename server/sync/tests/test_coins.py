import pytest

from sync.tests.factories import (
    LATER,
    build_coin_entry,
    build_purchase,
    build_session_rewards,
    build_task,
    edit_change,
)


def get_balance(user):
    return sum(entry.amount for entry in user.coinentry_set.all())


def test_sixth_session_reward_in_one_request_is_rejected(device):
    rewards = build_session_rewards(6)

    response = device.sync_changes(*rewards)

    assert response.rejections == [
        {"entity": "coinEntry", "id": rewards[5]["id"], "code": "daily_cap"}
    ]


def test_daily_cap_counts_rewards_from_every_device(user, device, other_device):
    other_device.sync_changes(*build_session_rewards(3))

    device.sync_changes(*build_session_rewards(3))

    assert get_balance(user) == 50


def test_daily_cap_applies_to_each_date_separately(device):
    device.sync_changes(*build_session_rewards(5, earnedOn="2027-01-08"))

    assert device.sync_changes(build_coin_entry(earnedOn="2027-01-09")).rejections == []


def test_review_rewards_do_not_count_toward_the_daily_cap(user, device):
    device.sync_changes(*(build_coin_entry(reason="review", amount=5) for _ in range(6)))

    device.sync_changes(*build_session_rewards(5))

    assert get_balance(user) == 80


def test_duplicate_reward_in_one_request_takes_one_slot_of_the_cap(user, device):
    rewards = build_session_rewards(5)

    response = device.sync_changes(rewards[0], *rewards)

    assert (response.rejections, get_balance(user)) == ([], 50)


def test_review_finished_on_two_devices_pays_once(user, device, other_device, session):
    reward = build_coin_entry(reason="review", amount=5, ref_id=build_task(session)["id"])
    other_device.sync_changes(reward)

    device.sync_changes(edit_change(reward, createdAt=LATER))

    assert get_balance(user) == 5


@pytest.mark.parametrize("price", [41, 10**30])
def test_purchase_above_the_balance_is_rejected(device, price):
    device.sync_changes(*build_session_rewards(4))

    response = device.sync_changes(build_purchase("cat", price=price))

    assert response.rejection_codes == ["insufficient_balance"]


def test_purchase_is_covered_by_a_reward_later_in_the_same_request(user, device):
    device.sync_changes(*build_session_rewards(4))

    response = device.sync_changes(build_purchase("cat", price=50), build_coin_entry())

    assert (response.rejections, get_balance(user)) == ([], 0)


def test_capped_reward_does_not_cover_a_purchase(device):
    response = device.sync_changes(*build_session_rewards(6), build_purchase("cat", price=60))

    assert response.rejection_codes == ["daily_cap", "insufficient_balance"]


def test_replayed_reward_does_not_cover_a_purchase(device):
    rewards = build_session_rewards(3)
    device.sync_changes(*rewards)

    response = device.sync_changes(*rewards, build_purchase("cat", price=50))

    assert response.rejection_codes == ["insufficient_balance"]


def test_purchases_in_one_request_cannot_spend_the_same_coins(user, device):
    device.sync_changes(*build_session_rewards(5))

    device.sync_changes(build_purchase("chick", price=30), build_purchase("cat", price=50))

    assert get_balance(user) == 20


def test_rejected_purchase_does_not_block_a_cheaper_one(user, device):
    device.sync_changes(*build_session_rewards(4))

    device.sync_changes(build_purchase("cat", price=50), build_purchase("chick", price=30))

    assert get_balance(user) == 10


def test_avatar_bought_on_two_devices_is_charged_once(user, device, other_device):
    other_device.sync_changes(*build_session_rewards(5), build_purchase("chick", price=30))

    response = device.sync_changes(edit_change(build_purchase("chick", price=30)))

    assert (response.rejections, get_balance(user)) == ([], 20)
