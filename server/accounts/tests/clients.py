import re

from rest_framework.test import APIClient

from accounts.mailer import get_mailer

EMAIL = "learner@example.com"


def create_api_client(user):
    return APIClient(headers={"Authorization": f"Bearer {user.auth_token.key}"})


def get_error(response):
    return response.status_code, response.json()["code"]


def request_code(client, email=EMAIL):
    return client.post("/auth/email/request", {"email": email})


def receive_code(client, email=EMAIL):
    """Request a code, and read it from the fake mailer."""
    assert request_code(client, email).status_code == 204
    return re.search(r"\d{6}", get_mailer().emails[-1].text_body)[0]


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def verify_email(client, code, email=EMAIL):
    return client.post("/auth/email/verify", {"email": email, "code": code})


def restore_account(client, code, email=EMAIL):
    return client.post("/auth/restore", {"email": email, "code": code})
