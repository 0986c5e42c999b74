from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.network import HOST, find_free_port, wait_until

DISCONNECT = "disconnect"


class SmtpSink:
    """A loopback SMTP server. Each entry of `failures` refuses one message."""

    def __init__(self, **controller_options):
        self.port = find_free_port()
        self.messages = []
        self.failures = []
        self.answers_quit = True
        self.controller = Controller(self, hostname=HOST, port=self.port, **controller_options)

    def __enter__(self):
        self.controller.start()
        return self

    def __exit__(self, *_exception):
        self.controller.stop()

    async def handle_DATA(self, server, _session, envelope):  # noqa: N802
        reply = self.failures.pop(0) if self.failures else None
        if reply == DISCONNECT:
            server.transport.abort()
        if reply is None:
            self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return reply or "250 OK"

    async def handle_QUIT(self, server, _session, _envelope):  # noqa: N802
        if not self.answers_quit:
            server.transport.abort()
        return "221 Bye"

    def pop_text(self, recipient):
        """Wait for a message to `recipient`, remove it and return its text part."""
        message = wait_until(lambda: [item for item in self.messages if item["To"] == recipient])[0]
        self.messages.remove(message)
        return message.get_body(["plain"]).get_content()
