"""The API on API_PORT, a model server on the next port and a worker. SIGTERM or SIGINT removes their data."""

import os
import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from multiprocessing import Process
from types import FrameType

from dev.api import run_api
from dev.model_server import MODEL_HOST, run_model_server
from dev.settings import DevSettings
from dev.temporary_environment import create_temporary_environment
from dev.worker import run_worker


def _exit_once(signal_number: int, _frame: FrameType | None) -> None:
    """Exit through the `finally` blocks. A wrapper such as npm may repeat the signal, which must not interrupt them."""
    signal.signal(signal_number, signal.SIG_IGN)
    sys.exit()


@contextmanager
def _run_process(process: Process) -> Iterator[None]:
    process.start()
    try:
        yield
    finally:
        process.kill()
        process.join()


def run_e2e_server() -> None:
    signal.signal(signal.SIGTERM, _exit_once)
    signal.signal(signal.SIGINT, _exit_once)
    model_port = DevSettings().api_port + 1
    # The real model client reads these, and must never reach a provider that the developer's shell names.
    os.environ.update(
        ASSISTANT_BASE_URL=f"http://{MODEL_HOST}:{model_port}", ASSISTANT_MODEL="stand-in", ASSISTANT_API_KEY=""
    )
    with (
        create_temporary_environment() as settings,
        _run_process(Process(target=run_model_server, args=(model_port,))),
        _run_process(Process(target=run_worker, args=(settings,))),
    ):
        run_api(settings, log_level="warning")


if __name__ == "__main__":
    run_e2e_server()
