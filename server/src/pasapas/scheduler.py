"""Production entry point of the scheduler: `python -m pasapas.scheduler`. Run exactly one."""

from pasapas.jobs.schedule import run_scheduler
from pasapas.settings import Settings

if __name__ == "__main__":
    run_scheduler(Settings())
