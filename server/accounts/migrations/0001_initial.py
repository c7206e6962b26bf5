import datetime
import uuid

import django.contrib.postgres.fields
import django.core.serializers.json
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = []

    operations = [
        migrations.CreateModel(
            name="User",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, primary_key=True, serialize=False)),
                ("email", models.EmailField(max_length=254, null=True, unique=True)),
                ("code_requested_at", models.DateTimeField(null=True)),
                ("push_token", models.CharField(max_length=1024, null=True, unique=True)),
                ("next_reminder_at", models.DateTimeField(db_index=True)),
                ("sync_epoch", models.UUIDField(default=uuid.uuid4)),
                ("sync_version", models.PositiveBigIntegerField()),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
            ],
        ),
        migrations.CreateModel(
            name="AddressQuota",
            fields=[
                (
                    "address_digest",
                    models.CharField(max_length=64, primary_key=True, serialize=False),
                ),
                (
                    "request_times",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.DateTimeField(), default=list, size=None
                    ),
                ),
                ("expires_at", models.DateTimeField()),
            ],
        ),
        migrations.CreateModel(
            name="DeletedToken",
            fields=[
                ("digest", models.CharField(max_length=64, primary_key=True, serialize=False)),
            ],
        ),
        migrations.CreateModel(
            name="EmailCode",
            fields=[
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        serialize=False,
                        to="accounts.user",
                    ),
                ),
                ("digest", models.CharField(max_length=64)),
                ("failed_attempt_count", models.PositiveSmallIntegerField(default=0)),
                ("expires_at", models.DateTimeField()),
            ],
        ),
        migrations.CreateModel(
            name="Preferences",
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
                ("time_zone", models.CharField(max_length=64)),
                ("reminder_time", models.TimeField(default=datetime.time(19, 0))),
                ("push_enabled", models.BooleanField(default=True)),
                ("email_enabled", models.BooleanField(default=False)),
                (
                    "language",
                    models.CharField(choices=[("en", "English"), ("ja", "Japanese")], max_length=2),
                ),
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="preferences",
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("language__in", ["en", "ja"])),
                        name="preferences_language",
                    ),
                    models.UniqueConstraint(
                        fields=("user", "client_id"), name="preferences_client_id"
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="Profile",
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
                ("equipped_avatar_id", models.CharField(max_length=64, null=True)),
                ("equipped_title_id", models.CharField(max_length=64, null=True)),
                ("daily_goal_minutes", models.SmallIntegerField(default=30)),
                (
                    "exam_target",
                    models.JSONField(
                        encoder=django.core.serializers.json.DjangoJSONEncoder, null=True
                    ),
                ),
                (
                    "user",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="profile",
                        to="accounts.user",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(("daily_goal_minutes__range", (5, 600))),
                        name="profile_daily_goal_minutes",
                    ),
                    models.UniqueConstraint(fields=("user", "client_id"), name="profile_client_id"),
                ],
            },
        ),
    ]
