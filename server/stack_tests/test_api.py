import json
import time

from websockets.sync.client import connect

from accounts.tests.factories import UserFactory
from study.tests.factories import StudySessionFactory
from sync.tests.factories import build_material

SOCKET_IDLE_SECONDS = 20


def post_as_user(api, user, path, body):
    headers = {"Authorization": f"Bearer {user.auth_token.key}"}
    return api.post(path, json=body, headers=headers).raise_for_status()


def test_code_from_the_email_links_the_address(api, smtp_server):
    user = UserFactory()
    post_as_user(api, user, "/auth/email/request", {"email": "code@example.com"})
    code = smtp_server.read_last_code("code@example.com")

    post_as_user(api, user, "/auth/email/verify", {"email": "code@example.com", "code": code})

    user.refresh_from_db()
    assert user.email == "code@example.com"


def test_idle_socket_receives_a_change_from_another_process(api, second_api):
    user = UserFactory()
    socket_url = f"ws://127.0.0.1:{second_api.base_url.port}/live"
    with connect(socket_url, subprotocols=["bearer", user.auth_token.key], proxy=None) as socket:
        time.sleep(SOCKET_IDLE_SECONDS)

        response = post_as_user(api, user, "/sync", {"since": None, "changes": [build_material()]})

        assert json.loads(socket.recv(timeout=10)) == {"cursor": response.json()["cursor"]}


def test_export_is_streamed(api):
    user = StudySessionFactory(note="単語").user
    url = post_as_user(api, user, "/exports", {"dataset": "sessions"}).json()["url"]

    response = api.get(url.replace("https://", "http://"))

    assert response.headers["Transfer-Encoding"] == "chunked"
    assert response.text.splitlines()[1:] == ['"2027-01-08","Grammar in Use","Textbook",30,"単語"']


def test_only_the_health_check_is_served_without_tls(api):
    headers = {"X-Forwarded-Proto": "http", "Host": "localhost:8000"}

    assert api.get("/health", headers=headers).status_code == 200
    assert api.get("/open", headers=headers).status_code == 301
