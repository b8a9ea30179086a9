import pytest

from tests.fakes.assistant_model import FakeAssistantModel


@pytest.fixture
def assistant_model():
    """A model whose default output is valid for a chat message, a letter and a form."""
    return FakeAssistantModel({"text": "Here is what to do.", "summary": "You owe income tax.", "fields": []})
