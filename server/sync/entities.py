from dataclasses import dataclass
from functools import cached_property
from typing import Any

from accounts.models import Preferences, Profile, SyncedRecord
from study.models import CoinEntry, Material, OwnedItem, ReviewTask, ScoreRecord, StudySession
from sync.serializers import changes


@dataclass(frozen=True)
class Parent:
    """A foreign key. The API carries the parent's `client_id`, and the table its primary key."""

    field_name: str
    model: type[SyncedRecord]

    @property
    def column(self) -> str:
        return f"{self.field_name}_id"


@dataclass(frozen=True)
class Entity:
    model: type[SyncedRecord]
    # One instance validates every change, because building its fields costs more than using them.
    serializer: changes.ChangeSerializer
    parent: Parent | None = None

    @property
    def name(self) -> str:
        return self.serializer.entity_name

    @cached_property
    def data_fields(self) -> dict[str, Any]:
        """The serializer fields of `data` by JSON name. Each `source` is a column of `model`."""
        return dict(self.serializer.data_serializer_class().fields)


# Parents come before their children.
ENTITIES = [
    Entity(Preferences, changes.PreferencesChangeSerializer()),
    Entity(Profile, changes.ProfileChangeSerializer()),
    Entity(Material, changes.MaterialChangeSerializer()),
    Entity(StudySession, changes.StudySessionChangeSerializer(), Parent("material", Material)),
    Entity(ReviewTask, changes.ReviewTaskChangeSerializer(), Parent("session", StudySession)),
    Entity(ScoreRecord, changes.ScoreRecordChangeSerializer()),
    Entity(CoinEntry, changes.CoinEntryChangeSerializer()),
    Entity(OwnedItem, changes.OwnedItemChangeSerializer()),
]
