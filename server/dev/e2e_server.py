"""The API and a worker on API_PORT, with data of their own that is removed on SIGTERM or SIGINT."""

import multiprocessing
import signal
import sys
from types import FrameType

from dev.api import run_api
from dev.temporary_environment import create_temporary_environment
from dev.worker import run_worker


def _exit_once(signal_number: int, _frame: FrameType | None) -> None:
    """Exit through the `finally` blocks. A wrapper such as npm may repeat the signal, which must not interrupt them."""
    signal.signal(signal_number, signal.SIG_IGN)
    sys.exit()


def run_e2e_server() -> None:
    signal.signal(signal.SIGTERM, _exit_once)
    signal.signal(signal.SIGINT, _exit_once)
    with create_temporary_environment() as settings:
        worker_process = multiprocessing.Process(target=run_worker, args=(settings,))
        worker_process.start()
        try:
            run_api(settings)
        finally:
            worker_process.kill()
            worker_process.join()


if __name__ == "__main__":
    run_e2e_server()
