import pytest
import time_machine

from reminders.gorush import GorushPushService
from reminders.push import PushError, TemporaryPushError, UnregisteredTokenError
from reminders.tests.fake_gateway import run_fake_gateway


@pytest.fixture(autouse=True)
def gateway(settings):
    with run_fake_gateway() as gateway:
        settings.PUSH_GATEWAY_URL = gateway.url
        settings.IOS_BUNDLE_ID = "app.fukuro.mobile"
        yield gateway


def get_send_error_class(token="ios:abc"):
    with pytest.raises(PushError) as error:
        GorushPushService().send(token, "Title", "Body")
    return error.type


@time_machine.travel(1_800_000_000, tick=False)
def test_ios_notification_has_the_bundle_id_as_its_topic(gateway):
    GorushPushService().send("ios:abc", "今日の復習が1件あります", "TOEIC L&R")

    assert gateway.notifications == [
        {
            "platform": 1,
            "tokens": ["abc"],
            "title": "今日の復習が1件あります",
            "message": "TOEIC L&R",
            "topic": "app.fukuro.mobile",
            "sound": "default",
            "expiration": 1_800_014_400,
        }
    ]


def test_android_notification_has_a_channel_and_no_topic(gateway):
    GorushPushService().send("android:instance:APA91b", "Title", "Body")

    assert gateway.notifications == [
        {
            "platform": 2,
            "tokens": ["instance:APA91b"],
            "title": "Title",
            "message": "Body",
            "android": {
                "priority": "high",
                "ttl": "14400s",
                "notification": {"channel_id": "reminders"},
            },
        }
    ]


@pytest.mark.parametrize(
    ("error_text", "expected_error_class"),
    [
        ("Unregistered", UnregisteredTokenError),
        ("NotRegistered", UnregisteredTokenError),
        ("Requested entity was not found.", UnregisteredTokenError),
        ("ServiceUnavailable", TemporaryPushError),
        ("golang-queue: maximum size limit reached", TemporaryPushError),
        ("BadDeviceToken", PushError),
        ("context deadline exceeded", PushError),
    ],
)
def test_failure_in_a_200_response_is_classified(gateway, error_text, expected_error_class):
    gateway.response_body["logs"] = [{"type": "failed-push", "error": error_text}]

    assert get_send_error_class() is expected_error_class


def test_disabled_platform_is_a_permanent_failure(gateway):
    gateway.response_body["counts"] = 0

    assert get_send_error_class() is PushError


@pytest.mark.parametrize("response_status", [500, None])
def test_failure_after_the_request_was_sent_is_not_temporary(gateway, response_status):
    gateway.response_status = response_status

    assert get_send_error_class() is PushError


def test_refused_connection_is_temporary(gateway):
    gateway.shutdown()
    gateway.server_close()

    assert get_send_error_class() is TemporaryPushError


def test_token_of_an_unknown_platform_is_not_sent(gateway):
    assert get_send_error_class("web:abc") is PushError
    assert gateway.notifications == []
