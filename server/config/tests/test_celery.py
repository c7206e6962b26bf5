from config.celery import app


def test_every_scheduled_or_routed_task_exists():
    app.loader.import_default_modules()
    scheduled_task_names = {entry["task"] for entry in app.conf.beat_schedule.values()}

    assert {*scheduled_task_names, *app.conf.task_routes} - set(app.tasks) == set()
