from django.db import models
from django.db.models import Q

from accounts.models import MAX_ITEM_ID_LENGTH, SyncedRecord
from study.scores import ScoreScale, TestType

MAX_NAME_LENGTH = 40
MAX_SESSION_NOTE_LENGTH = 500
MAX_SCORE_NOTE_LENGTH = 200
MAX_SESSION_MINUTES = 600
REVIEW_STAGE_COUNT = 5


class MaterialType(models.TextChoices):
    TEXTBOOK = "textbook"
    APP = "app"
    VIDEO = "video"
    SCHOOL = "school"
    OTHER = "other"


class Material(SyncedRecord):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    type = models.CharField(max_length=16, choices=MaterialType)
    archived = models.BooleanField()
    created_at = models.DateTimeField()

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(name="material_name", condition=~Q(name="")),
            models.CheckConstraint(name="material_type", condition=Q(type__in=MaterialType.values)),
            *SyncedRecord.Meta.constraints,
        ]


class StudySession(SyncedRecord):
    material = models.ForeignKey(Material, on_delete=models.CASCADE)
    study_date = models.DateField()
    minutes = models.SmallIntegerField()
    note = models.CharField(max_length=MAX_SESSION_NOTE_LENGTH)
    schedule_reviews = models.BooleanField()
    created_at = models.DateTimeField()

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(
                name="studysession_minutes", condition=Q(minutes__range=(1, MAX_SESSION_MINUTES))
            ),
            *SyncedRecord.Meta.constraints,
        ]


class ReviewStatus(models.TextChoices):
    PENDING = "pending"
    DONE = "done"
    SKIPPED = "skipped"


class ReviewTask(SyncedRecord):
    session = models.ForeignKey(StudySession, on_delete=models.CASCADE)
    stage = models.SmallIntegerField()
    due_date = models.DateField()
    status = models.CharField(max_length=16, choices=ReviewStatus)
    completed_at = models.DateTimeField(null=True)
    # These two are not synced, so setting them takes no version.
    notified_push_at = models.DateTimeField(null=True)
    notified_email_at = models.DateTimeField(null=True)

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(
                name="reviewtask_stage", condition=Q(stage__range=(1, REVIEW_STAGE_COUNT))
            ),
            models.CheckConstraint(
                name="reviewtask_status", condition=Q(status__in=ReviewStatus.values)
            ),
            *SyncedRecord.Meta.constraints,
        ]
        indexes = [
            models.Index(
                name="reviewtask_pending_due_date",
                fields=["user", "due_date"],
                condition=Q(status=ReviewStatus.PENDING, deleted_at=None),
            ),
            *SyncedRecord.Meta.indexes,
        ]

    @property
    def is_done(self) -> bool:
        return self.status == ReviewStatus.DONE and self.deleted_at is None


class ScoreRecord(SyncedRecord):
    test_type = models.CharField(max_length=16, choices=TestType)
    score_scale = models.CharField(max_length=16, choices=ScoreScale, null=True)
    custom_name = models.CharField(max_length=MAX_NAME_LENGTH, null=True)
    score = models.DecimalField(max_digits=7, decimal_places=2)
    taken_on = models.DateField()
    note = models.CharField(max_length=MAX_SCORE_NOTE_LENGTH)

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(
                name="scorerecord_test_type", condition=Q(test_type__in=TestType.values)
            ),
            models.CheckConstraint(
                name="scorerecord_score_scale",
                condition=Q(test_type=TestType.TOEFL_IBT) ^ Q(score_scale=None),
            ),
            models.CheckConstraint(
                name="scorerecord_custom_name",
                condition=Q(test_type=TestType.OTHER) ^ Q(custom_name=None),
            ),
            models.CheckConstraint(name="scorerecord_score", condition=Q(score__gte=0)),
            *SyncedRecord.Meta.constraints,
        ]


class CoinReason(models.TextChoices):
    SESSION = "session"
    REVIEW = "review"
    PURCHASE = "purchase"


class CoinEntry(SyncedRecord):
    amount = models.IntegerField()
    reason = models.CharField(max_length=16, choices=CoinReason)
    # The id of a session, review task or avatar. Coins outlive the record that earned them, so
    # this is not a foreign key.
    ref_id = models.CharField(max_length=MAX_ITEM_ID_LENGTH)
    earned_on = models.DateField()
    created_at = models.DateTimeField()

    class Meta(SyncedRecord.Meta):
        constraints = [
            models.CheckConstraint(
                name="coinentry_amount",
                condition=Q(reason=CoinReason.PURCHASE, amount__lt=0)
                | Q(reason__in=[CoinReason.SESSION, CoinReason.REVIEW], amount__gt=0),
            ),
            *SyncedRecord.Meta.constraints,
        ]
        indexes = [
            models.Index(
                name="coinentry_session_earned_on",
                fields=["user", "earned_on"],
                condition=Q(reason=CoinReason.SESSION),
            ),
            *SyncedRecord.Meta.indexes,
        ]


class OwnedItem(SyncedRecord):
    """An unlocked title. Avatar ownership is derived from purchase entries."""

    acquired_at = models.DateTimeField()
