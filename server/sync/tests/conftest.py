import pytest

from accounts.tests.factories import UserFactory
from sync.tests.factories import build_material, build_session
from sync.tests.fake_device import FakeDevice


@pytest.fixture
def device(user):
    """A device that has downloaded the default records of `user`."""
    device = FakeDevice(user)
    device.download_changes()
    return device


@pytest.fixture
def other_device(user, device):
    other_device = FakeDevice(user)
    other_device.cursor = device.cursor
    return other_device


@pytest.fixture
def other_account_device(db):
    return FakeDevice(UserFactory())


@pytest.fixture
def material(device):
    material = build_material()
    device.sync_changes(material)
    return material


@pytest.fixture
def session(device, material):
    session = build_session(material)
    device.sync_changes(session)
    return session
