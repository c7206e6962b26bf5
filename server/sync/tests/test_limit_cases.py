import json

import pytest
from django.conf import settings

from sync.tests.factories import (
    build_exam_target,
    build_material,
    build_preferences,
    build_profile,
    build_score,
    build_session,
)

# The app's tests read the same table, so the two sides cannot disagree on a limit.
LIMIT_CASES = json.loads(
    (settings.BASE_DIR.parent / "packages/api-spec/limit-cases.json").read_bytes()
)


def parametrize_cases(limit_name):
    return pytest.mark.parametrize("case", LIMIT_CASES[limit_name], ids=str)


def get_text(case):
    return case["character"] * case["count"]


def get_expected_codes(case):
    return [] if case["valid"] else ["invalid"]


def get_test_fields(case):
    return {
        "testType": case["testType"],
        "scoreScale": case["scoreScale"],
        "customName": "Versant" if case["testType"] == "other" else None,
    }


@parametrize_cases("materialName")
def test_material_name_length_is_limited(device, case):
    response = device.sync_changes(build_material(name=get_text(case)))

    assert response.rejection_codes == get_expected_codes(case)


@parametrize_cases("sessionNote")
def test_session_note_length_is_limited(device, material, case):
    response = device.sync_changes(build_session(material, note=get_text(case)))

    assert response.rejection_codes == get_expected_codes(case)


@parametrize_cases("scoreNote")
def test_score_note_length_is_limited(device, case):
    response = device.sync_changes(build_score(note=get_text(case)))

    assert response.rejection_codes == get_expected_codes(case)


@parametrize_cases("customName")
def test_custom_name_length_is_limited(device, case):
    response = device.sync_changes(build_score(testType="other", customName=get_text(case)))

    assert response.rejection_codes == get_expected_codes(case)


@parametrize_cases("minutes")
def test_session_minutes_are_limited(device, material, case):
    response = device.sync_changes(build_session(material, minutes=case["value"]))

    assert response.rejection_codes == get_expected_codes(case)


@parametrize_cases("dailyGoalMinutes")
def test_daily_goal_is_limited(device, case):
    response = device.sync_changes(build_profile(dailyGoalMinutes=case["value"]))

    assert response.rejection_codes == get_expected_codes(case)


@parametrize_cases("reminderTime")
def test_reminder_time_is_hours_and_minutes(device, case):
    response = device.sync_changes(build_preferences(reminderTime=case["value"]))

    assert response.rejection_codes == get_expected_codes(case)


@parametrize_cases("score")
def test_score_follows_the_range_and_step_of_its_test(device, case):
    response = device.sync_changes(build_score(**get_test_fields(case), score=case["value"]))

    assert response.rejection_codes == get_expected_codes(case)


@parametrize_cases("score")
def test_target_score_follows_the_range_and_step_of_its_test(device, case):
    exam_target = build_exam_target(**get_test_fields(case), targetScore=case["value"])

    response = device.sync_changes(build_profile(examTarget=exam_target))

    assert response.rejection_codes == get_expected_codes(case)
