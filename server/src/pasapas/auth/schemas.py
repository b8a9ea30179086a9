from typing import Annotated

from pydantic import StringConstraints

from pasapas.api_model import ApiModel
from pasapas.language import Language
from pasapas.request_text import WITHOUT_NUL
from pasapas.users.schemas import UserResponse


class SignInRequest(ApiModel):
    id_token: Annotated[str, StringConstraints(min_length=1, max_length=4096), WITHOUT_NUL]
    language: Language = Language.EN
    """Applies to a new user only."""


class SignInResponse(ApiModel):
    session_token: str
    user: UserResponse
