"""Renders emails from templates."""

from collections.abc import Mapping

from django.conf import settings
from django.template.loader import render_to_string
from django.utils import translation
from django.utils.translation import gettext

from accounts.mailer import Email


def render_email(
    *,
    to: str,
    subject: str,
    template_name: str,
    context: Mapping[str, object],
    headers: Mapping[str, str] | None = None,
) -> Email:
    """Render `<template_name>.txt` and `<template_name>.html` in the active language."""
    template_context = {**context, "subject": subject, "public_url": settings.PUBLIC_URL}
    return Email(
        to=to,
        subject=subject,
        text_body=render_to_string(f"{template_name}.txt", template_context).strip(),
        html_body=render_to_string(f"{template_name}.html", template_context).strip(),
        headers=headers or {},
    )


def build_code_email(*, to: str, code: str, language: str, lifetime_minutes: int) -> Email:
    with translation.override(language):
        return render_email(
            to=to,
            subject=gettext("%(code)s is your Fukuro code") % {"code": code},
            template_name="accounts/code_email",
            context={"code": code, "lifetime_minutes": lifetime_minutes},
        )
