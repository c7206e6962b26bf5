import traceback
from dataclasses import replace

import pytest

from accounts.mailer import Email, MailError, SmtpMailer, TemporaryMailError
from accounts.tests.fake_smtp_server import FakeSmtpServer

EMAIL = Email(
    to="learner@example.com", subject="復習", text_body="単語帳", html_body="<p>単語帳</p>"
)


@pytest.fixture(autouse=True)
def smtp_server(settings, unused_tcp_port):
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = unused_tcp_port
    server = FakeSmtpServer(unused_tcp_port)
    server.start()
    yield server
    server.stop()


def get_send_error(email=EMAIL):
    with pytest.raises(MailError) as error:
        SmtpMailer().send(email)
    return error.value


def test_message_has_a_text_and_an_html_part(smtp_server):
    SmtpMailer().send(EMAIL)

    [message] = smtp_server.messages
    assert (message["To"], message["Subject"]) == ("learner@example.com", "復習")
    assert message.get_body(["plain"]).get_content() == "単語帳"
    assert message.get_body(["html"]).get_content() == "<p>単語帳</p>"


def test_long_url_in_a_header_is_neither_split_nor_encoded(smtp_server):
    header_value = f"<https://fukuro.example.com/unsubscribe?token={'a' * 100}>"

    SmtpMailer().send(replace(EMAIL, headers={"List-Unsubscribe": header_value}))

    raw_headers = dict(smtp_server.messages[0].raw_items())
    assert raw_headers["List-Unsubscribe"].strip() == header_value


def test_refused_connection_is_temporary(smtp_server):
    smtp_server.stop()

    assert type(get_send_error()) is TemporaryMailError


@pytest.mark.parametrize("reply_attribute", ["recipient_reply", "data_reply"])
@pytest.mark.parametrize(
    ("reply", "expected_error_class"),
    [("451 Try again later", TemporaryMailError), ("550 Rejected", MailError)],
)
def test_only_a_4xx_reply_is_temporary(smtp_server, reply_attribute, reply, expected_error_class):
    setattr(smtp_server, reply_attribute, reply)

    assert type(get_send_error()) is expected_error_class


def test_disconnect_during_the_send_is_not_temporary(smtp_server):
    smtp_server.data_reply = None

    assert type(get_send_error()) is MailError


def test_address_that_cannot_be_encoded_is_a_permanent_failure():
    assert type(get_send_error(replace(EMAIL, to=f"learner@{'é' * 63}.com"))) is MailError


def test_traceback_omits_the_address_in_a_reply(smtp_server):
    smtp_server.recipient_reply = "550 No mailbox for learner@example.com"

    assert "learner@example.com" not in "".join(traceback.format_exception(get_send_error()))
