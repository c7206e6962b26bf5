from datetime import UTC, date, datetime

import factory
from factory.django import DjangoModelFactory

from accounts.tests.factories import UserFactory
from study.models import Material, ReviewTask, ScoreRecord, StudySession

CREATED_AT = datetime(2027, 1, 8, 3, 0, tzinfo=UTC)


class SyncedRecordFactory(DjangoModelFactory):
    user = factory.SubFactory(UserFactory)
    client_id = factory.Faker("uuid4")
    version = factory.Sequence(lambda index: index + 3)
    updated_at = CREATED_AT


class MaterialFactory(SyncedRecordFactory):
    class Meta:
        model = Material

    name = "Grammar in Use"
    type = "textbook"
    archived = False
    created_at = CREATED_AT


class StudySessionFactory(SyncedRecordFactory):
    class Meta:
        model = StudySession

    material = factory.SubFactory(MaterialFactory, user=factory.SelfAttribute("..user"))
    study_date = date(2027, 1, 8)
    minutes = 30
    note = ""
    schedule_reviews = True
    created_at = CREATED_AT


class ReviewTaskFactory(SyncedRecordFactory):
    class Meta:
        model = ReviewTask

    client_id = factory.LazyAttribute(lambda task: f"{task.session.client_id}:{task.stage}")
    session = factory.SubFactory(StudySessionFactory, user=factory.SelfAttribute("..user"))
    stage = 1
    due_date = date(2027, 1, 9)
    status = "pending"


class ScoreRecordFactory(SyncedRecordFactory):
    class Meta:
        model = ScoreRecord

    test_type = "TOEIC L&R"
    score = 620
    taken_on = date(2027, 1, 8)
    note = ""
