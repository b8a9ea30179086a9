from datetime import datetime, timedelta

START_TIME = "2027-01-09T12:00:00Z"


class FakeClock:
    def __init__(self):
        self._current_time = datetime.fromisoformat(START_TIME)

    def get_current_time(self):
        return self._current_time

    def advance_time(self, **duration):
        self._current_time += timedelta(**duration)
