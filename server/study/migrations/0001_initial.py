import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Material",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("client_id", models.CharField(max_length=80)),
                ("version", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("deleted_at", models.DateTimeField(null=True)),
                ("name", models.CharField(max_length=40)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("textbook", "Textbook"),
                            ("app", "App"),
                            ("video", "Video"),
                            ("school", "School"),
                            ("other", "Other"),
                        ],
                        max_length=16,
                    ),
                ),
                ("archived", models.BooleanField()),
                ("created_at", models.DateTimeField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="OwnedItem",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("client_id", models.CharField(max_length=80)),
                ("version", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("deleted_at", models.DateTimeField(null=True)),
                ("acquired_at", models.DateTimeField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="ScoreRecord",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("client_id", models.CharField(max_length=80)),
                ("version", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("deleted_at", models.DateTimeField(null=True)),
                (
                    "test_type",
                    models.CharField(
                        choices=[
                            ("TOEIC L&R", "TOEIC L&R"),
                            ("TOEIC S&W", "TOEIC S&W"),
                            ("EIKEN", "EIKEN"),
                            ("IELTS", "IELTS"),
                            ("TOEFL iBT", "TOEFL iBT"),
                            ("other", "Other"),
                        ],
                        max_length=16,
                    ),
                ),
                (
                    "score_scale",
                    models.CharField(
                        choices=[("points", "Points"), ("band", "Band")], max_length=16, null=True
                    ),
                ),
                ("custom_name", models.CharField(max_length=40, null=True)),
                ("score", models.DecimalField(decimal_places=2, max_digits=7)),
                ("taken_on", models.DateField()),
                ("note", models.CharField(max_length=200)),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="StudySession",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("client_id", models.CharField(max_length=80)),
                ("version", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("deleted_at", models.DateTimeField(null=True)),
                ("study_date", models.DateField()),
                ("minutes", models.SmallIntegerField()),
                ("note", models.CharField(max_length=500)),
                ("schedule_reviews", models.BooleanField()),
                ("created_at", models.DateTimeField()),
                (
                    "material",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="study.material"
                    ),
                ),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="ReviewTask",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("client_id", models.CharField(max_length=80)),
                ("version", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("deleted_at", models.DateTimeField(null=True)),
                ("stage", models.SmallIntegerField()),
                ("due_date", models.DateField()),
                (
                    "status",
                    models.CharField(
                        choices=[("pending", "Pending"), ("done", "Done"), ("skipped", "Skipped")],
                        max_length=16,
                    ),
                ),
                ("completed_at", models.DateTimeField(null=True)),
                ("notified_push_at", models.DateTimeField(null=True)),
                ("notified_email_at", models.DateTimeField(null=True)),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="accounts.user",
                    ),
                ),
                (
                    "session",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="study.studysession"
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="CoinEntry",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("client_id", models.CharField(max_length=80)),
                ("version", models.PositiveBigIntegerField()),
                ("updated_at", models.DateTimeField()),
                ("deleted_at", models.DateTimeField(null=True)),
                ("amount", models.IntegerField()),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("session", "Session"),
                            ("review", "Review"),
                            ("purchase", "Purchase"),
                        ],
                        max_length=16,
                    ),
                ),
                ("ref_id", models.CharField(max_length=64)),
                ("earned_on", models.DateField()),
                ("created_at", models.DateTimeField()),
                (
                    "user",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "abstract": False,
                "indexes": [
                    models.Index(
                        condition=models.Q(("reason", "session")),
                        fields=["user", "earned_on"],
                        name="coinentry_session_earned_on",
                    ),
                    models.Index(fields=["user", "version"], name="coinentry_version"),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("amount__lt", 0), ("reason", "purchase")),
                            models.Q(("amount__gt", 0), ("reason__in", ["session", "review"])),
                            _connector="OR",
                        ),
                        name="coinentry_amount",
                    ),
                    models.UniqueConstraint(
                        fields=("user", "client_id"), name="coinentry_client_id"
                    ),
                ],
            },
        ),
        migrations.AddIndex(
            model_name="material",
            index=models.Index(fields=["user", "version"], name="material_version"),
        ),
        migrations.AddConstraint(
            model_name="material",
            constraint=models.CheckConstraint(
                condition=models.Q(("name", ""), _negated=True), name="material_name"
            ),
        ),
        migrations.AddConstraint(
            model_name="material",
            constraint=models.CheckConstraint(
                condition=models.Q(("type__in", ["textbook", "app", "video", "school", "other"])),
                name="material_type",
            ),
        ),
        migrations.AddConstraint(
            model_name="material",
            constraint=models.UniqueConstraint(
                fields=("user", "client_id"), name="material_client_id"
            ),
        ),
        migrations.AddIndex(
            model_name="owneditem",
            index=models.Index(fields=["user", "version"], name="owneditem_version"),
        ),
        migrations.AddConstraint(
            model_name="owneditem",
            constraint=models.UniqueConstraint(
                fields=("user", "client_id"), name="owneditem_client_id"
            ),
        ),
        migrations.AddIndex(
            model_name="scorerecord",
            index=models.Index(fields=["user", "version"], name="scorerecord_version"),
        ),
        migrations.AddConstraint(
            model_name="scorerecord",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    (
                        "test_type__in",
                        ["TOEIC L&R", "TOEIC S&W", "EIKEN", "IELTS", "TOEFL iBT", "other"],
                    )
                ),
                name="scorerecord_test_type",
            ),
        ),
        migrations.AddConstraint(
            model_name="scorerecord",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("test_type", "TOEFL iBT"), ("score_scale", None), _connector="XOR"
                ),
                name="scorerecord_score_scale",
            ),
        ),
        migrations.AddConstraint(
            model_name="scorerecord",
            constraint=models.CheckConstraint(
                condition=models.Q(("test_type", "other"), ("custom_name", None), _connector="XOR"),
                name="scorerecord_custom_name",
            ),
        ),
        migrations.AddConstraint(
            model_name="scorerecord",
            constraint=models.CheckConstraint(
                condition=models.Q(("score__gte", 0)), name="scorerecord_score"
            ),
        ),
        migrations.AddConstraint(
            model_name="scorerecord",
            constraint=models.UniqueConstraint(
                fields=("user", "client_id"), name="scorerecord_client_id"
            ),
        ),
        migrations.AddIndex(
            model_name="studysession",
            index=models.Index(fields=["user", "version"], name="studysession_version"),
        ),
        migrations.AddConstraint(
            model_name="studysession",
            constraint=models.CheckConstraint(
                condition=models.Q(("minutes__range", (1, 600))), name="studysession_minutes"
            ),
        ),
        migrations.AddConstraint(
            model_name="studysession",
            constraint=models.UniqueConstraint(
                fields=("user", "client_id"), name="studysession_client_id"
            ),
        ),
        migrations.AddIndex(
            model_name="reviewtask",
            index=models.Index(
                condition=models.Q(("deleted_at", None), ("status", "pending")),
                fields=["user", "due_date"],
                name="reviewtask_pending_due_date",
            ),
        ),
        migrations.AddIndex(
            model_name="reviewtask",
            index=models.Index(fields=["user", "version"], name="reviewtask_version"),
        ),
        migrations.AddConstraint(
            model_name="reviewtask",
            constraint=models.CheckConstraint(
                condition=models.Q(("stage__range", (1, 5))), name="reviewtask_stage"
            ),
        ),
        migrations.AddConstraint(
            model_name="reviewtask",
            constraint=models.CheckConstraint(
                condition=models.Q(("status__in", ["pending", "done", "skipped"])),
                name="reviewtask_status",
            ),
        ),
        migrations.AddConstraint(
            model_name="reviewtask",
            constraint=models.UniqueConstraint(
                fields=("user", "client_id"), name="reviewtask_client_id"
            ),
        ),
    ]
