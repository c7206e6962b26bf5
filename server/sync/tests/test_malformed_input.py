import json

import pytest

from accounts.tests.clients import get_error
from sync.tests.factories import (
    build_history,
    build_material,
    build_score,
    build_session,
    build_task,
)

MALFORMED_VALUES = ["a\x00b", "\ud800", [], {"a": 1}]
EXTREME_TIMESTAMPS = [
    "0001-01-01T00:00:00.000Z",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59.999Z",
    "9999-12-31T23:59:59-12:00",
    "+275760-09-13T00:00:00.000Z",
]


def replace_each_field(change, value):
    """Return one copy of `change` for each of its fields, with `value` in that field."""
    return [
        *(change | {name: value} for name in change),
        *(change | {"data": change["data"] | {name: value}} for name in change["data"]),
    ]


def post_text(api_client, body):
    return api_client.post("/sync", body, content_type="application/json")


@pytest.mark.parametrize("value", MALFORMED_VALUES, ids=ascii)
def test_malformed_value_in_any_field_rejects_that_change(device, value):
    changes = [copy for change in build_history() for copy in replace_each_field(change, value)]

    response = device.sync_changes(*changes)

    assert response.rejection_codes == ["invalid"] * len(changes)


@pytest.mark.parametrize("client_id", ["a\x00b", "\ud800"], ids=ascii)
def test_rejection_repeats_an_unstorable_id(device, client_id):
    response = device.sync_changes(build_material(client_id=client_id))

    assert response.rejections == [{"entity": "material", "id": client_id, "code": "invalid"}]


def test_empty_change_is_rejected(device):
    assert device.sync_changes({}).rejections == [{"entity": "", "id": "", "code": "invalid"}]


@pytest.mark.parametrize("timestamp", EXTREME_TIMESTAMPS)
def test_extreme_timestamp_is_rejected(device, material, timestamp):
    response = device.sync_changes(build_session(material, updated_at=timestamp))

    assert response.rejection_codes == ["invalid"]


@pytest.mark.parametrize("due_date", ["0001-01-01", "1899-12-31", "3000-01-01", "2027-02-30"])
def test_extreme_date_is_rejected(device, session, due_date):
    response = device.sync_changes(build_task(session, dueDate=due_date))

    assert response.rejection_codes == ["invalid"]


@pytest.mark.parametrize(
    "score", [1e308, 10**400, "NaN", "Infinity", "1e999999999", True], ids=range(6)
)
def test_extreme_score_is_rejected(device, score):
    assert device.sync_changes(build_score(score=score)).rejection_codes == ["invalid"]


@pytest.mark.parametrize(
    "body",
    ["", "{", "null", "[]", '{"since": null}', '{"since": null, "changes": [1]}', b"\xff"],
)
def test_malformed_body_gets_400(api_client, body):
    response = post_text(api_client, body)

    assert get_error(response) == (400, "invalid_request")


def test_deeply_nested_body_gets_400(api_client):
    response = post_text(api_client, "[" * 200_000 + "]" * 200_000)

    assert response.json() == {
        "code": "invalid_request",
        "detail": "The JSON body is nested too deeply.",
    }


def test_value_nested_near_the_recursion_limit_is_never_a_server_error(api_client):
    template = json.dumps({"since": None, "changes": [build_material(type="NESTED")]})

    status_codes = {
        post_text(api_client, template.replace('"NESTED"', "[" * depth + "]" * depth)).status_code
        for depth in range(850, 1000)
    }

    assert status_codes <= {200, 400}


def test_request_of_500_changes_is_accepted(user, device):
    device.sync_changes(*(build_material() for _ in range(500)))

    assert user.material_set.count() == 500


def test_request_of_501_changes_gets_413(device):
    response = device.post_changes(*(build_material() for _ in range(501)))

    assert get_error(response) == (413, "payload_too_large")
