import pytest

from reminders.messages import build_reminder_email, format_material_names, format_title
from reminders.tests.factories import build_reminder
from reminders.unsubscribe import build_unsubscribe_url


@pytest.mark.parametrize(
    ("language", "task_count", "expected_title"),
    [
        ("en", 1, "1 review due today"),
        ("en", 15, "15 reviews due today"),
        ("ja", 15, "今日の復習が15件あります"),
    ],
)
def test_title_gives_the_task_count(language, task_count, expected_title):
    assert format_title(build_reminder(["Drills"] * task_count, language)) == expected_title


@pytest.mark.parametrize(
    ("language", "material_names", "expected_text"),
    [
        ("en", ["A", "B", "C"], "A, B, C"),
        ("en", ["A", "B", "C", "D"], "A, B, C and more"),
        ("ja", ["A", "B", "C"], "A、B、C"),
        ("ja", ["A", "B", "C", "D"], "A、B、Cなど"),
    ],
)
def test_push_lists_up_to_three_materials(language, material_names, expected_text):
    assert format_material_names(build_reminder(material_names, language)) == expected_text


def test_material_with_the_most_tasks_is_listed_first_and_once():
    assert format_material_names(build_reminder(["Drills", "Words", "Words"])) == "Words, Drills"


def test_email_lists_three_materials_and_counts_the_others():
    email = build_reminder_email(build_reminder(["A", "A", "B", "C", "D", "E"]))

    assert "- A: 2 reviews\n- B: 1 review\n- C: 1 review\nand 2 more materials" in email.text_body


def test_email_is_in_the_language_of_the_user():
    email = build_reminder_email(build_reminder(["単語帳"], "ja"))

    assert email.subject == "今日の復習が1件あります"
    assert '<html lang="ja">' in email.html_body
    assert "1月9日（土）" in email.html_body


def test_push_does_not_escape_a_material_name():
    assert format_material_names(build_reminder(["<b>TOEIC L&R"])) == "<b>TOEIC L&R"


def test_plain_text_email_does_not_escape_a_material_name():
    assert "- <b>TOEIC L&R:" in build_reminder_email(build_reminder(["<b>TOEIC L&R"])).text_body


def test_html_email_escapes_a_material_name():
    email = build_reminder_email(build_reminder(["<b>TOEIC L&R"]))

    assert "&lt;b&gt;TOEIC L&amp;R" in email.html_body
    assert "<b>" not in email.html_body


def test_format_specifier_in_a_material_name_stays_text():
    reminder = build_reminder(["%(names)s", "100%", "B", "C"])

    assert format_material_names(reminder) == "%(names)s, 100%, B and more"


def test_line_break_in_a_material_name_becomes_a_space_in_the_push():
    reminder = build_reminder(["Drills\r\nBcc: other@example.com"])

    assert format_material_names(reminder) == "Drills Bcc: other@example.com"


def test_line_break_in_a_material_name_becomes_a_space_in_the_email():
    reminder = build_reminder(["Drills\r\nBcc: other@example.com"])

    assert "- Drills Bcc: other@example.com" in build_reminder_email(reminder).text_body


def test_email_has_one_click_unsubscribe_headers():
    reminder = build_reminder(["Drills"])

    assert build_reminder_email(reminder).headers == {
        "List-Unsubscribe": f"<{build_unsubscribe_url(reminder.user_id)}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }


def test_both_email_parts_have_an_absolute_unsubscribe_link(settings):
    settings.PUBLIC_URL = "https://fukuro.example.com"

    email = build_reminder_email(build_reminder(["Drills"]))

    assert "Unsubscribe: https://fukuro.example.com/unsubscribe?token=" in email.text_body
    assert 'href="https://fukuro.example.com/unsubscribe?token=' in email.html_body
