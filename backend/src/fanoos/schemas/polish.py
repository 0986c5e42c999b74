from typing import Literal

from pydantic import Field

from fanoos.schemas.common import Language, Passage, Schema

PolishMode = Literal["tighter", "looser", "clearer"]


class PolishRequest(Schema):
    text: Passage
    mode: PolishMode
    language: Language | None = Field(default=None, description="The language of the element.")


class PolishResult(Schema):
    text: str
