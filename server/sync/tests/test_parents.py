from sync.tests.factories import (
    build_history,
    build_material,
    build_session,
    build_task,
    edit_change,
)
from sync.tests.fake_device import FakeDevice, get_stored_changes


def test_children_may_precede_their_parents_in_a_request(device):
    assert device.sync_changes(*reversed(build_history())).rejections == []


def test_session_of_an_unknown_material_is_rejected(device):
    response = device.sync_changes(build_session(build_material()))

    assert response.rejection_codes == ["parent_not_found"]


def test_descendants_of_a_rejected_material_are_rejected(device):
    material = build_material(name="")
    session = build_session(material)

    response = device.sync_changes(material, session, build_task(session))

    assert response.rejection_codes == ["invalid", "parent_not_found", "parent_not_found"]


def test_rejected_session_is_accepted_with_its_corrected_material(user, device):
    material = build_material(name="")
    session = build_session(material)
    device.sync_changes(material, session)

    device.sync_changes(edit_change(material, name="Corrected"), session)

    assert get_stored_changes(user, "studySession") == [session]


def test_rejected_rename_does_not_block_a_session_of_that_material(user, device, material):
    session = build_session(material)

    device.sync_changes(edit_change(material, name=""), session)

    assert get_stored_changes(user, "studySession") == [session]


def test_session_of_a_material_deleted_on_another_device_is_kept(user, device, material):
    FakeDevice(user).sync_changes(edit_change(material, op="delete"))
    session = build_session(material)

    device.sync_changes(session)

    assert get_stored_changes(user, "studySession") == [session]


def test_session_can_move_to_another_material(user, device, session):
    other_material = build_material()
    edit = edit_change(session, materialId=other_material["id"])

    device.sync_changes(other_material, edit)

    assert get_stored_changes(user, "studySession") == [edit]


def test_delete_of_a_session_that_was_never_stored_needs_no_material(device):
    response = device.sync_changes(build_session(build_material(), op="delete"))

    assert response.rejections == []
