"""Ways to reach the API, and a local SMTP server."""

import asyncio
import socket
from contextlib import asynccontextmanager, contextmanager
from email import message_from_bytes, policy

import uvicorn
from aiosmtpd.controller import Controller
from httpx import ASGITransport, AsyncClient

from pasapas.mail.smtp import SmtpMailer, SmtpSettings

LOOPBACK_ADDRESS = "127.0.0.1"
SMTP_START_TIMEOUT_SECONDS = 60


def find_unused_port():
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server_socket:
        return server_socket.getsockname()[1]


def create_client(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://api")


@asynccontextmanager
async def serve_app(app):
    """Serve a started app with uvicorn, and yield its port."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as server_socket:
        server_task = asyncio.create_task(server.serve([server_socket]))
        try:
            yield server_socket.getsockname()[1]
        finally:
            server.should_exit = True
            await server_task


class SmtpServer:
    """Refuses connections outside `accept_connections`."""

    def __init__(self):
        self.messages = []
        self.reply = "250 OK"
        self._port = find_unused_port()

    def create_mailer(self):
        return SmtpMailer(
            SmtpSettings(
                smtp_host=LOOPBACK_ADDRESS, smtp_port=self._port, smtp_security="none", smtp_sender="hello@example.org"
            )
        )

    @contextmanager
    def accept_connections(self):
        controller = Controller(
            self, hostname=LOOPBACK_ADDRESS, port=self._port, ready_timeout=SMTP_START_TIMEOUT_SECONDS
        )
        controller.start()
        try:
            yield
        finally:
            controller.stop()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply
