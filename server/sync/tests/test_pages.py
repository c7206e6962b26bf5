import pytest

from accounts.tests.clients import get_error
from sync.tests.factories import EARLIER, build_history, build_material, edit_change
from sync.tests.fake_device import get_stored_changes


@pytest.fixture(autouse=True)
def use_pages_of_three_versions(monkeypatch):
    monkeypatch.setattr("sync.services.PAGE_VERSION_COUNT", 3)


def upload_materials(device, count):
    materials = [build_material() for _ in range(count)]
    device.sync_changes(*materials)
    return materials


def test_own_writes_are_not_sent_back(device):
    first_response = device.sync_changes(*build_history())

    assert (first_response.changes, device.download_changes()) == ([], [])


def test_page_that_reaches_the_latest_version_is_the_last(device, other_device):
    materials = upload_materials(other_device, 3)

    response = device.sync_changes()

    assert (response.changes, response.has_more) == (materials, False)


def test_page_ends_at_its_version_limit(device, other_device):
    materials = upload_materials(other_device, 4)

    response = device.sync_changes()

    assert (response.changes, response.has_more) == (materials[:3], True)


def test_pages_deliver_every_record_once(device, other_device):
    materials = upload_materials(other_device, 10)

    assert device.download_changes() == materials


def test_page_of_replaced_versions_is_empty_but_not_the_last(device, other_device):
    materials = upload_materials(other_device, 3)
    other_device.sync_changes(*(edit_change(material) for material in materials))

    response = device.sync_changes()

    assert (response.changes, response.has_more) == ([], True)


def test_upload_before_the_last_page_skips_no_record(device, other_device):
    materials = upload_materials(other_device, 4)

    own_materials = upload_materials(device, 1)

    assert device.download_changes() == [materials[3], *own_materials]


def test_record_edited_between_pages_arrives_again(device, other_device):
    materials = upload_materials(other_device, 4)
    device.sync_changes()
    edit = edit_change(materials[0], name="Renamed")

    other_device.sync_changes(edit)

    assert device.download_changes() == [materials[3], edit]


def test_page_omits_a_record_that_the_request_replaces(device, other_device):
    [material] = upload_materials(other_device, 1)

    assert device.sync_changes(edit_change(material, name="Renamed")).changes == []


def test_losing_change_is_answered_beyond_the_page_limit(device, other_device):
    materials = upload_materials(other_device, 5)

    response = device.sync_changes(edit_change(materials[4], updated_at=EARLIER))

    assert response.changes == [*materials[:3], materials[4]]


@pytest.mark.parametrize(
    "template", ["garbage", "{epoch}", "{epoch}:3", "{epoch}:-1", "{epoch}:２", "0123abcd:1"]
)
def test_cursor_that_was_never_issued_gets_409(user, device, template):
    device.cursor = template.format(epoch=user.sync_epoch.hex)

    response = device.post_changes()

    assert get_error(response) == (409, "cursor_invalid")


def test_request_with_an_invalid_cursor_stores_nothing(user, device):
    device.cursor = "garbage"

    device.post_changes(build_material())

    assert get_stored_changes(user, "material") == []
