import httpx
import pytest

from accounts.tests.clients import get_error
from config.asgi import application

MAX_BYTE_COUNT = 2_621_440


async def post_body(content, headers=None):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(application)) as client:
        return await client.post(
            "http://testserver/accounts",
            content=content,
            headers={"Content-Type": "application/json", **(headers or {})},
        )


async def generate_unreadable_body():
    yield pytest.fail("The server read the request body.")


async def test_body_at_the_limit_is_accepted(transactional_db):
    body = b'{"timeZone": "UTC", "language": "en"}'.ljust(MAX_BYTE_COUNT)

    assert (await post_body(body)).status_code == 201


async def test_body_past_the_limit_gets_413_unread():
    headers = {"Content-Length": str(MAX_BYTE_COUNT + 1)}

    response = await post_body(generate_unreadable_body(), headers)

    assert get_error(response) == (413, "payload_too_large")


async def test_chunked_body_gets_411_unread():
    assert get_error(await post_body(generate_unreadable_body())) == (411, "length_required")


async def test_content_type_with_an_unknown_parameter_encoding_gets_415():
    headers = {"Content-Type": "application/json; name*=unknown''%41"}

    assert get_error(await post_body(b"{}", headers)) == (415, "unsupported_media_type")
