import pytest
import time_machine
from django.test import Client

from accounts.models import Preferences
from reminders.tests.factories import REMINDER_AT, create_subscribed_user
from reminders.unsubscribe import build_unsubscribe_url

pytestmark = pytest.mark.django_db


@pytest.fixture
def client():
    return Client(enforce_csrf_checks=True)


def test_get_asks_for_confirmation_and_changes_nothing(client):
    url = build_unsubscribe_url(create_subscribed_user().id)

    response = client.get(url)

    assert "Stop email reminders?" in response.text
    assert Preferences.objects.get().email_enabled is True


def test_one_click_post_turns_off_only_email(client):
    url = build_unsubscribe_url(create_subscribed_user().id)

    response = client.post(url, {"List-Unsubscribe": "One-Click"})

    preferences = Preferences.objects.get()
    assert "Email reminders are off" in response.text
    assert (preferences.email_enabled, preferences.push_enabled) == (False, True)


def test_unsubscribing_is_a_change_that_syncs(client):
    url = build_unsubscribe_url(create_subscribed_user(sync_version=7).id)

    with time_machine.travel(REMINDER_AT, tick=False):
        client.post(url)

    preferences = Preferences.objects.get()
    assert (preferences.version, preferences.updated_at) == (8, REMINDER_AT)


def test_page_is_in_the_language_of_the_account(client):
    url = build_unsubscribe_url(create_subscribed_user(preferences__language="ja").id)

    response = client.get(url, headers={"Accept-Language": "en"})

    assert "メール通知を停止しますか？" in response.text


def test_link_of_a_deleted_account_says_that_reminders_are_off(client):
    user = create_subscribed_user()
    url = build_unsubscribe_url(user.id)
    user.delete()

    response = client.post(url)

    assert "Email reminders are off" in response.text


def test_signature_of_one_account_does_not_unsubscribe_another(client):
    user, other_user = create_subscribed_user(), create_subscribed_user()
    url = build_unsubscribe_url(user.id).replace(user.id.hex, other_user.id.hex)

    response = client.post(url)

    assert response.status_code == 404
    assert Preferences.objects.filter(email_enabled=True).count() == 2


def test_invalid_link_gets_a_page_in_the_language_of_the_browser(client):
    response = client.get("/unsubscribe", headers={"Accept-Language": "ja-JP,ja;q=0.9"})

    assert "このリンクは使えません" in response.text
