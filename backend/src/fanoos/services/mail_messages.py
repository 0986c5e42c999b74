"""Builds each message, as text and HTML, from `locales/` and `templates/mail/`."""

import json
from functools import cache
from importlib.resources import files

from flask import render_template

from fanoos.context import get_settings
from fanoos.models import Invite
from fanoos.schemas.common import Language
from fanoos.schemas.mail import MailMessage


@cache
def load_strings(language: Language) -> dict[str, dict[str, str]]:
    path = files("fanoos") / "locales" / f"{language}.json"
    strings: dict[str, dict[str, str]] = json.loads(path.read_bytes())
    return strings


def build_code_message(recipient: str, code: str, language: Language) -> MailMessage:
    return render_message("code", recipient, language, {"code": code})


def build_invitation_message(invite: Invite, writer_email: str, title: str) -> MailMessage:
    language = invite.draft_language
    values = {
        "writer": writer_email,
        "title": title,
        "date": invite.expires_at.date().isoformat().replace("-", "\N{NON-BREAKING HYPHEN}"),
    }
    if language == "ar":
        values = {name: isolate_direction(value) for name, value in values.items()}
    values["link"] = get_settings().build_public_url(f"/r/{invite.id}?lang={language}")
    message = render_message("invitation", invite.reader_email, language, values)
    message.invite_id = invite.id
    return message


def render_message(
    name: str, recipient: str, language: Language, values: dict[str, str]
) -> MailMessage:
    strings = {key: text.format(**values) for key, text in load_strings(language)[name].items()}
    context = {
        **values,
        "strings": strings,
        "language": language,
        "direction": "rtl" if language == "ar" else "ltr",
        "mark_url": get_settings().build_public_url("/reader/mark.png"),
    }
    return MailMessage(
        recipient=recipient,
        subject=escape_header(strings["subject"]),
        text=render_template(f"mail/{name}.txt", **context),
        html=render_template(f"mail/{name}.html", **context),
    )


def isolate_direction(text: str) -> str:
    return f"\N{FIRST STRONG ISOLATE}{text}\N{POP DIRECTIONAL ISOLATE}"


def escape_header(text: str) -> str:
    """Keep `text` on one line, and stop "=?" from being decoded as an RFC 2047 encoded word."""
    return " ".join(text.replace("\0", " ").split()).replace("=?", "=\N{WORD JOINER}?")
