import pytest

from dev.mail import create_mailbox_blueprint


@pytest.mark.parametrize(
    ("remote_address", "host", "expected_status"),
    [
        ("127.0.0.1", "localhost:8000", 200),
        ("192.0.2.7", "localhost:8000", 404),
        ("127.0.0.1", "other.example", 404),
    ],
)
@pytest.mark.parametrize("path", ["/dev/mailbox", "/dev/mailbox.json"])
def test_mailbox_is_for_loopback_clients(app, mailbox, path, remote_address, host, expected_status):
    app.register_blueprint(create_mailbox_blueprint(mailbox))

    response = app.test_client().get(
        path, headers={"Host": host}, environ_base={"REMOTE_ADDR": remote_address}
    )

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("language", "mode", "text", "expected_text"),
    [
        ("en", "tighter", "Well, I mean, it is only one way.", "It is one way."),
        ("en", "looser", "It is one way.", "Well, it is one way."),
        ("en", "clearer", "He runs in order to hide.", "He runs to hide."),
        ("ar", "tighter", "في الحقيقة، الباب قديم جداً.", "الباب قديم."),
        ("ru", "tighter", "Ну, это очень далеко.", "Это далеко."),
        ("es", "tighter", "Bueno, está muy lejos.", "Está lejos."),
        ("fr", "tighter", "En fait, il est très tard.", "Il est tard."),
        ("hi", "tighter", "दरअसल ट्रेन बहुत लेट है।", "ट्रेन लेट है।"),
        ("pt-BR", "tighter", "Na verdade, é muito longe.", "É longe."),
    ],
)
def test_fake_rewriter_applies_its_rules(client, language, mode, text, expected_text):
    response = client.post("/polish", json={"text": text, "mode": mode, "language": language})

    assert response.json == {"text": expected_text}
