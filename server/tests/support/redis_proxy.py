import asyncio
from contextlib import asynccontextmanager, suppress

from sqlalchemy import make_url

from tests.support.servers import LOOPBACK_ADDRESS, find_unused_port

DEFAULT_REDIS_PORT = 6379


async def _copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()


class RedisProxy:
    """Simulates outages without stopping Redis: `url` reaches it only inside `accept_connections`."""

    def __init__(self, redis_url):
        self._target_url = make_url(redis_url)
        self._port = find_unused_port()
        self._writers = []
        self.url = self._target_url.set(host=LOOPBACK_ADDRESS, port=self._port).render_as_string(hide_password=False)

    @asynccontextmanager
    async def accept_connections(self):
        async with await asyncio.start_server(self._forward_connection, LOOPBACK_ADDRESS, self._port):
            try:
                yield
            finally:
                while self._writers:
                    self._writers.pop().close()

    async def _forward_connection(self, client_reader, client_writer):
        reader, writer = await asyncio.open_connection(
            self._target_url.host, self._target_url.port or DEFAULT_REDIS_PORT
        )
        self._writers += [client_writer, writer]
        await asyncio.gather(_copy_stream(client_reader, writer), _copy_stream(reader, client_writer))
