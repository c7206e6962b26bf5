import pytest

from accounts.emails import build_code_email


def build_email(language="en"):
    return build_code_email(
        to="learner@example.com", code="012345", language=language, lifetime_minutes=10
    )


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "012345 is your Fukuro code"), ("ja", "Fukuroの確認コード：012345")],
)
def test_subject_has_the_code_in_the_language_of_the_user(language, expected_subject):
    assert build_email(language).subject == expected_subject


@pytest.mark.parametrize("part", ["text_body", "html_body"])
def test_body_has_the_code_and_its_lifetime(part):
    body = getattr(build_email(), part)

    assert "012345" in body
    assert "for 10 minutes" in body
