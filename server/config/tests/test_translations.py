"""Django silently falls back to English for a message that the compiled catalog lacks."""

from io import BytesIO

import pytest
from babel.messages.extract import extract
from babel.messages.mofile import read_mo
from babel.messages.pofile import read_po
from django.conf import settings
from django.utils.translation import templatize

CATALOG_DIRECTORY = settings.BASE_DIR / "locale/ja/LC_MESSAGES"
# The position of the (singular) message id among the arguments of each function.
KEYWORDS = dict.fromkeys(["gettext", "gettext_lazy", "gettext_noop", "ngettext"], (1,))
KEYWORDS["pgettext"] = (2,)


@pytest.fixture
def catalog():
    with (CATALOG_DIRECTORY / "django.po").open("rb") as file:
        return read_po(file)


def read_sources():
    """Yield the code of every package: its modules, and its templates converted to Python."""
    for package_marker in settings.BASE_DIR.glob("*/__init__.py"):
        for path in package_marker.parent.rglob("*.py"):
            yield path.read_bytes()
        for path in package_marker.parent.glob("templates/*/*"):
            lines = templatize(path.read_text("utf-8")).splitlines()
            yield "\n".join(line.strip() for line in lines).encode()


def get_translations(catalog):
    """Map each singular message id to its translation. Japanese has one plural form."""
    return {
        message.id[0] if message.pluralizable else message.id: "".join(message.string)
        for message in catalog
        if message.id
    }


def test_catalog_has_exactly_the_messages_of_the_source(catalog):
    source_message_ids = {
        message_id
        for source in read_sources()
        for _line_number, message_id, *_ in extract("python", BytesIO(source), KEYWORDS)
    }

    assert set(get_translations(catalog)) == source_message_ids


def test_every_message_is_translated(catalog):
    assert [message.id for message in catalog if message.fuzzy or not any(message.string)] == []


def test_translations_keep_their_placeholders(catalog):
    assert list(catalog.check()) == []


def test_compiled_catalog_is_current(catalog):
    with (CATALOG_DIRECTORY / "django.mo").open("rb") as file:
        assert get_translations(read_mo(file)) == get_translations(catalog)
