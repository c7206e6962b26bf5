import pytest

from sync.tests.factories import (
    build_change,
    build_coin_entry,
    build_exam_target,
    build_material,
    build_owned_item,
    build_preferences,
    build_profile,
    build_purchase,
    build_score,
    build_session,
    build_task,
    edit_change,
)
from sync.tests.fake_device import get_stored_changes

SESSION = build_session(build_material())

INVALID_CHANGES = {
    "unknown time zone": build_preferences(timeZone="Mars/Olympus"),
    "path as time zone": build_preferences(timeZone="../Asia/Tokyo"),
    "unknown language": build_preferences(language="fr"),
    "second preferences record": build_preferences() | {"id": "other"},
    "avatar id that is not a slug": build_profile(equippedAvatarId="Red Panda"),
    "whitespace name": build_material(name=" \u3000"),
    "unknown material type": build_material(type="podcast"),
    "id that is not a UUID": build_material(client_id="material-1"),
    "id with a trailing newline": build_material(client_id=f"{SESSION['id']}\n"),
    "unknown op": build_material(op="merge"),
    "missing field": build_material() | {"data": {"name": "Grammar in Use"}},
    "null minutes": edit_change(SESSION, minutes=None),
    "empty minutes": edit_change(SESSION, minutes=""),
    "stage 0": build_task(SESSION, stage=0),
    "stage 6": build_task(SESSION, stage=6),
    "task id of another stage": edit_change(build_task(SESSION), stage=2),
    "TOEFL without a scale": build_score(testType="TOEFL iBT", score=100),
    "TOEIC with a scale": build_score(scoreScale="points"),
    "other test without a name": build_score(testType="other"),
    "TOEIC with a custom name": build_score(customName="Mock test"),
    "session reward of 11": build_coin_entry(amount=11),
    "review reward of 10": build_coin_entry(reason="review", amount=10),
    "free purchase": build_purchase("cat", price=0),
    "purchase that pays": build_purchase("cat", price=-50),
    "coin id of another refId": edit_change(build_coin_entry(), refId="other"),
}


@pytest.mark.parametrize("change", INVALID_CHANGES.values(), ids=INVALID_CHANGES)
def test_invalid_change_is_rejected(device, change):
    response = device.sync_changes(change)

    assert response.rejections == [
        {"entity": change["entity"], "id": change["id"], "code": "invalid"}
    ]


def test_invalid_change_does_not_block_the_others(user, device):
    valid_materials = [build_material(), build_material()]

    device.sync_changes(valid_materials[0], build_material(name=""), valid_materials[1])

    assert get_stored_changes(user, "material") == valid_materials


def test_rejected_edit_is_answered_with_the_stored_record(device, session):
    response = device.sync_changes(edit_change(session, minutes=601))

    assert response.changes == [session]


def test_unknown_entity_is_rejected_by_name(device):
    response = device.sync_changes(build_change("flashcard", {}, client_id="1"))

    assert response.rejections == [{"entity": "flashcard", "id": "1", "code": "invalid"}]


def test_invalid_delete_of_an_unknown_record_is_ignored(device):
    response = device.sync_changes(build_material(op="delete", name=""))

    assert response.rejections == []


def test_invalid_delete_of_a_stored_record_is_rejected(device, material):
    response = device.sync_changes(edit_change(material, op="delete", name=""))

    assert response.rejection_codes == ["invalid"]


@pytest.mark.parametrize(
    "build_record", [build_preferences, build_profile, build_coin_entry, build_owned_item]
)
def test_permanent_record_cannot_be_deleted(device, build_record):
    change = build_record()
    device.sync_changes(change)

    response = device.sync_changes(edit_change(change, op="delete"))

    assert (response.rejection_codes, response.changes) == (["invalid"], [change])


@pytest.mark.parametrize(
    ("updated_at", "expected_codes"),
    [("2027-01-09T09:59:59.999Z", ["invalid", "invalid"]), ("2027-01-09T10:00:00.000Z", [])],
)
def test_date_may_not_pass_the_date_of_updated_at_in_utc_plus_14(
    device, material, updated_at, expected_codes
):
    response = device.sync_changes(
        build_session(material, studyDate="2027-01-10", updated_at=updated_at),
        build_score(takenOn="2027-01-10", updated_at=updated_at),
    )

    assert response.rejection_codes == expected_codes


def test_session_from_a_device_whose_clock_is_years_ahead_is_accepted(device, material):
    session = build_session(material, studyDate="2099-01-01", updated_at="2099-01-01T00:00:00.000Z")

    assert device.sync_changes(session).rejections == []


def test_exam_target_stays_valid_after_its_date(device):
    profile = build_profile(examTarget=build_exam_target(examDate="2020-01-01"))

    assert device.sync_changes(profile).rejections == []
