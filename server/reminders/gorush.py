"""`PushService` for a Gorush gateway (https://github.com/appleboy/gorush) with `core.sync` on."""

import time

import httpx
from django.conf import settings

from reminders.push import PushError, TemporaryPushError, UnregisteredTokenError

IOS_PLATFORM = 1
ANDROID_PLATFORM = 2
# The app creates this channel.
ANDROID_CHANNEL_ID = "reminders"
# Without a limit, a phone that was offline at the reminder time is notified at night or days later.
TIME_TO_LIVE_SECONDS = 4 * 60 * 60
REQUEST_TIMEOUT = httpx.Timeout(20, connect=3)

# Gorush passes on the error text of APNs, FCM or its own queue, and no error code.
UNREGISTERED_TOKEN_ERRORS = {"Unregistered", "NotRegistered", "Requested entity was not found."}
TEMPORARY_ERRORS = {
    "ServiceUnavailable",
    "Shutdown",
    "TooManyRequests",
    "The service is currently unavailable.",
    "golang-queue: maximum size limit reached",
}


class GorushPushService:
    def __init__(self) -> None:
        # The gateway is on a private network, so proxy environment variables do not apply.
        self._client = httpx.Client(
            base_url=settings.PUSH_GATEWAY_URL, timeout=REQUEST_TIMEOUT, trust_env=False
        )

    def send(self, token: str, title: str, body: str) -> None:
        platform, _, device_token = token.partition(":")
        notification = {
            "tokens": [device_token],
            "title": title,
            "message": body,
            **_build_platform_options(platform),
        }
        result = self._post_notification(notification).json()

        # The status is 200 even when delivery fails.
        if result["logs"]:
            raise _create_delivery_error(result["logs"][0]["error"])
        if result["counts"] != 1:
            raise PushError(f"Platform is disabled in the push gateway: platform={platform!r}")

    def _post_notification(self, notification: dict[str, object]) -> httpx.Response:
        try:
            response = self._client.post("/api/push", json={"notifications": [notification]})
            return response.raise_for_status()
        except (httpx.ConnectError, httpx.ConnectTimeout) as error:
            raise TemporaryPushError(f"Push gateway is unreachable: error={error!r}") from error
        except httpx.HTTPError as error:
            raise PushError(f"Push gateway request failed: error={error!r}") from error


def _build_platform_options(platform: str) -> dict[str, object]:
    if platform == "ios":
        return {
            "platform": IOS_PLATFORM,
            "topic": settings.IOS_BUNDLE_ID,
            "sound": "default",
            "expiration": int(time.time()) + TIME_TO_LIVE_SECONDS,
        }
    if platform == "android":
        # `topic` must stay unset: on Android it broadcasts the notification.
        return {
            "platform": ANDROID_PLATFORM,
            "android": {
                "priority": "high",
                "ttl": f"{TIME_TO_LIVE_SECONDS}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID},
            },
        }
    raise PushError("Push token has no supported platform prefix: expected 'ios:' or 'android:'")


def _create_delivery_error(error_text: str) -> PushError:
    message = f"Push was not delivered: error={error_text!r}"
    if error_text in UNREGISTERED_TOKEN_ERRORS:
        return UnregisteredTokenError(message)
    if error_text in TEMPORARY_ERRORS:
        return TemporaryPushError(message)
    return PushError(message)
