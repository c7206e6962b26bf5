from accounts.mailer import Email
from accounts.tests.clients import EMAIL

MESSAGE = Email(to=EMAIL, subject="Your code", text_body="<b>012345</b>", html_body="")


def test_outbox_lists_emails_as_json(client, mailer):
    mailer.send(MESSAGE)

    response = client.get("/dev/outbox?format=json")

    assert response.json()["emails"] == [
        {"to": "learner@example.com", "subject": "Your code", "body": "<b>012345</b>"}
    ]


def test_outbox_page_shows_an_email_as_text(client, mailer):
    mailer.send(MESSAGE)

    assert "&lt;b&gt;012345&lt;/b&gt;" in client.get("/dev/outbox").text
