import pytest

from study.models import MaterialType


@pytest.mark.parametrize("name", ["logo", *MaterialType.values])
def test_serves_each_image_that_an_email_uses(client, name):
    response = client.get(f"/images/{name}.png")

    assert response["Content-Type"] == "image/png"
    assert response.content.startswith(b"\x89PNG")


def test_unknown_image_is_not_found(client):
    assert client.get("/images/missing.png").status_code == 404


def test_open_page_forwards_to_the_app(client):
    assert 'content="0; url=fukuro://"' in client.get("/open").text
