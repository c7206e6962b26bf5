import re
from email import message_from_bytes, policy
from types import SimpleNamespace

from aiosmtpd.controller import Controller


class FakeSmtpServer:
    """A loopback SMTP server that records messages. It can be started again after `stop`."""

    def __init__(self, port):
        self.port = port
        self.envelopes = []
        self.recipient_reply = "250 OK"
        # None drops the connection after the message data, without a reply.
        self.data_reply = "250 OK"
        self._controller = None

    @property
    def messages(self):
        return [_parse_message(envelope) for envelope in self.envelopes]

    def start(self):
        handler = SimpleNamespace(handle_RCPT=self._handle_recipient, handle_DATA=self._handle_data)
        self._controller = Controller(
            handler, hostname="127.0.0.1", port=self.port, server_hostname="localhost"
        )
        self._controller.start()

    def stop(self):
        if self._controller is not None:
            self._controller.stop()
            self._controller = None

    def read_last_code(self, address):
        envelope = next(item for item in reversed(self.envelopes) if item.rcpt_tos == [address])
        message = _parse_message(envelope)
        [code] = re.findall(r"\d{6}", message.get_body(["plain"]).get_content())
        return code

    async def _handle_recipient(self, server, session, envelope, address, options):
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def _handle_data(self, server, session, envelope):
        self.envelopes.append(envelope)
        if self.data_reply is None:
            server.transport.abort()
        return self.data_reply or ""


def _parse_message(envelope):
    return message_from_bytes(envelope.content, policy=policy.default)
