import asyncio
import json

from pasapas.assistant.model import AssistantUnavailableError

DEFAULT_OUTPUT = {"text": "Here is what to do.", "actions": [], "termRefs": []}
MALFORMED_OUTPUT = '{"text": "Here is what to do.", "actions": [{"type": "start_proc'


class FakeAssistantModel:
    """Answers every request in the way that was last configured, and records the requests.

    An action in the model's output is flat: `{"type": "start_procedure", "procedureCode": "first_tax_return"}`.
    """

    def __init__(self, output=DEFAULT_OUTPUT):
        self.requests = []
        self._output = json.dumps(output)
        self._delay_seconds = 0

    def set_json_output(self, output):
        self._output = json.dumps(output)

    def set_malformed_output(self, output=MALFORMED_OUTPUT):
        self._output = output

    def set_refusal(self):
        self._output = None

    def set_delay(self, delay_seconds):
        self._delay_seconds = delay_seconds

    def get_sent_text(self):
        """Return the content of every message of every request."""
        return "\n".join(message.content for request in self.requests for message in request.messages)

    def get_last_input(self):
        """Return the last request's `{"reference": ..., "userData": ...}`."""
        return json.loads(self.requests[-1].messages[-1].content)

    async def generate_output(self, request):
        self.requests.append(request)
        await asyncio.sleep(self._delay_seconds)
        if self._output is None:
            raise AssistantUnavailableError("model refused the request")
        return self._output
