from datetime import UTC, date, datetime, timedelta

import pytest
from asgiref.sync import async_to_sync
from django.test import Client

from accounts.models import Preferences
from exports import datasets
from study.tests.factories import ScoreRecordFactory, StudySessionFactory

# Reading a page closes the connection, which would break a test's enclosing transaction.
pytestmark = pytest.mark.django_db(transaction=True)

NOW = datetime(2027, 1, 9, 10, 0, tzinfo=UTC)


def create_link(api_client, dataset="sessions"):
    return api_client.post("/exports", {"dataset": dataset}).json()["url"]


@async_to_sync
async def read_chunks(response):
    return [chunk async for chunk in response.streaming_content]


def download_lines(api_client, dataset="sessions"):
    response = Client().get(create_link(api_client, dataset))
    return b"".join(read_chunks(response)).decode("utf-8-sig").splitlines()


def test_creating_an_export_returns_an_absolute_link(api_client):
    response = api_client.post("/exports", {"dataset": "sessions"})

    assert response.status_code == 201
    assert response.json()["url"].startswith("http://testserver/exports/download?token=")


def test_creating_an_export_requires_a_token(client):
    response = client.post("/exports", {"dataset": "sessions"}, content_type="application/json")

    assert response.status_code == 401


def test_unknown_dataset_is_refused(api_client):
    response = api_client.post("/exports", {"dataset": "coins"})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["dataset"])


def test_download_is_a_csv_attachment_that_is_not_cached(api_client, client):
    response = client.get(create_link(api_client, "scores"))

    assert response["Content-Type"] == "text/csv; charset=utf-8"
    assert response["Content-Disposition"] == 'attachment; filename="fukuro-scores.csv"'
    assert "no-store" in response["Cache-Control"]


def test_download_starts_with_a_byte_order_mark(api_client, client):
    response = client.get(create_link(api_client))

    assert read_chunks(response)[0].startswith(b"\xef\xbb\xbf")


def test_sessions_are_listed_oldest_first(api_client, user):
    StudySessionFactory(user=user, study_date=date(2027, 1, 8), note="Unit 2, part 1")
    StudySessionFactory(
        user=user, study_date=date(2027, 1, 2), material__name="=TED", material__type="video"
    )

    assert download_lines(api_client) == [
        '"Date","Material","Type","Minutes","What you studied"',
        '"2027-01-02","\'=TED","Video",30,""',
        '"2027-01-08","Grammar in Use","Textbook",30,"Unit 2, part 1"',
    ]


def test_scores_have_their_test_name_and_no_trailing_zeros(api_client, user):
    ScoreRecordFactory(user=user, score=600, note="First try")
    ScoreRecordFactory(user=user, test_type="TOEFL iBT", score_scale="band", score="4.5")
    ScoreRecordFactory(user=user, test_type="other", custom_name="Quiz", score="9999.99")

    assert download_lines(api_client, "scores") == [
        '"Date taken","Test","Score","Note"',
        '"2027-01-08","TOEIC L&R",600,"First try"',
        '"2027-01-08","TOEFL iBT (1-6)",4.5,""',
        '"2027-01-08","Quiz",9999.99,""',
    ]


def test_labels_are_in_the_language_of_the_account(api_client, user):
    Preferences.objects.update(language="ja")
    StudySessionFactory(user=user, material__name="単語帳")

    assert download_lines(api_client) == [
        '"日付","教材","種類","学習時間（分）","学習内容"',
        '"2027-01-08","単語帳","参考書",30,""',
    ]


def test_deleted_records_are_omitted(api_client, user):
    StudySessionFactory(user=user, deleted_at=NOW)

    assert download_lines(api_client)[1:] == []


def test_records_of_other_accounts_are_omitted(api_client):
    StudySessionFactory()

    assert download_lines(api_client)[1:] == []


def test_pages_that_split_a_day_neither_skip_nor_repeat_a_row(api_client, user, monkeypatch):
    monkeypatch.setattr(datasets, "PAGE_SIZE", 2)
    for day, minutes in [(3, 5), (2, 2), (2, 3), (2, 4), (1, 1)]:
        StudySessionFactory(user=user, study_date=date(2027, 1, day), minutes=minutes)

    lines = download_lines(api_client)

    assert [line.split(",")[3] for line in lines[1:]] == ["1", "2", "3", "4", "5"]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 410)])
def test_link_lasts_10_minutes(api_client, client, time_machine, age_seconds, expected_status):
    time_machine.move_to(NOW, tick=False)
    url = create_link(api_client)
    time_machine.shift(age_seconds)

    assert client.get(url).status_code == expected_status


def test_expired_link_gets_a_page_in_the_language_of_the_account(api_client, client, time_machine):
    Preferences.objects.update(language="ja")
    time_machine.move_to(NOW)
    url = create_link(api_client)
    time_machine.shift(timedelta(days=1))

    assert "このリンクはもう使えません" in client.get(url).text


def test_truncated_link_gets_the_expired_page(api_client, client):
    assert "This link has expired" in client.get(create_link(api_client)[:-5]).text


def test_link_of_a_deleted_account_gets_the_expired_page(api_client, client, user):
    url = create_link(api_client)
    user.delete()

    assert client.get(url).status_code == 410
