import re
from typing import get_args

import pytest

from fanoos.schemas.common import Language
from fanoos.services.mail_messages import load_strings
from tests.support.api import send_review
from tests.support.builders import READER_EMAIL, build_review_request


def list_placeholders(language):
    return {
        (message_name, key): sorted(re.findall(r"{\w+}", text))
        for message_name, strings in load_strings(language).items()
        for key, text in strings.items()
    }


@pytest.mark.parametrize("language", get_args(Language)[1:])
def test_language_has_the_english_keys_and_placeholders(language):
    assert list_placeholders(language) == list_placeholders("en")


def test_invitation_is_in_the_scripts_language(writer_client, mailbox):
    send_review(writer_client, title="Ёлка", language="ru")

    assert mailbox.messages[-1].subject == "Приглашение прочитать «Ёлка»"


def test_reader_code_is_in_the_scripts_language(client, writer_client, mailbox):
    invite = send_review(writer_client, language="fr")

    client.post(f"/r/{invite['id']}/code", json={"email": READER_EMAIL})

    assert mailbox.messages[-1].subject == "Votre code Fanoos"


def test_sign_in_code_is_in_the_requested_language(client, mailbox):
    client.post("/auth/code", json={"email": READER_EMAIL, "language": "es"})

    assert mailbox.messages[-1].subject == "Tu código de Fanoos"


def test_arabic_invitation_is_right_to_left(writer_client, mailbox):
    send_review(writer_client, language="ar")

    assert '<html lang="ar" dir="rtl">' in mailbox.messages[-1].html


def test_link_ignores_the_host_header(writer_client, mailbox):
    response = writer_client.post(
        "/reviews", json=build_review_request(), headers={"Host": "other.example"}
    )

    assert f"https://fanoos.example/r/{response.json['invite']['id']}" in mailbox.messages[-1].text


def test_title_stays_text_in_html(writer_client, mailbox):
    send_review(writer_client, title="<i>{writer}</i>")

    assert "&lt;i&gt;{writer}&lt;/i&gt;" in mailbox.messages[-1].html
    assert "<i>" not in mailbox.messages[-1].html


def test_title_stays_on_one_line_in_the_subject(writer_client, mailbox):
    send_review(writer_client, title="One\r\nTwo")

    assert mailbox.messages[-1].subject == "You’re invited to read “One Two”"
