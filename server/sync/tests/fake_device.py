from dataclasses import dataclass

from accounts.tests.clients import create_api_client


@dataclass
class SyncResponse:
    has_more: bool
    email: str | None
    changes: list
    rejections: list

    @property
    def rejection_codes(self):
        return [rejection["code"] for rejection in self.rejections]


class FakeDevice:
    """Calls `POST /sync` for one account, and keeps its cursor between calls."""

    def __init__(self, user):
        self.user = user
        self.client = create_api_client(user)
        self.cursor = None

    def post_changes(self, *changes):
        return self.client.post("/sync", {"since": self.cursor, "changes": changes})

    def sync_changes(self, *changes):
        response = self.post_changes(*changes)
        assert response.status_code == 200, response.content
        body = response.json()
        self.cursor = body["cursor"]
        return SyncResponse(body["hasMore"], body["email"], body["changes"], body["rejections"])

    def download_changes(self):
        response = self.sync_changes()
        return response.changes + (self.download_changes() if response.has_more else [])


def get_stored_changes(user, entity=None):
    """Return what a new device of `user` downloads."""
    changes = FakeDevice(user).download_changes()
    return [change for change in changes if entity in (None, change["entity"])]
