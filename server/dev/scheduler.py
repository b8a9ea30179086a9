"""The scheduler with the development settings."""

from dev.settings import DevSettings
from pasapas.jobs.schedule import run_scheduler

if __name__ == "__main__":
    run_scheduler(DevSettings())
