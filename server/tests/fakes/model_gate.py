import asyncio
from contextlib import asynccontextmanager

TIMEOUT_SECONDS = 60


class ModelGate:
    """Wraps a model, so that a test can act while requests wait for it."""

    def __init__(self, model):
        self._model = model
        self._started_calls = asyncio.Semaphore(0)
        self._is_open = asyncio.Event()
        self._is_open.set()

    async def generate_output(self, request):
        self._started_calls.release()
        await self._is_open.wait()
        return await self._model.generate_output(request)

    @asynccontextmanager
    async def block_requests(self, *requests):
        """Start `requests` and yield their tasks once each waits for the model. They finish when the block ends."""
        self._is_open.clear()
        self._started_calls = asyncio.Semaphore(0)
        async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as task_group:
            tasks = [task_group.create_task(request) for request in requests]
            for _ in tasks:
                await self._started_calls.acquire()
            yield tasks
            self._is_open.set()
