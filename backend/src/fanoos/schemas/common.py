from typing import Annotated, Literal

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from fanoos.errors import ErrorCode
from fanoos.schemas.limits import MAX_ID_LENGTH, MAX_PASSAGE_LENGTH


def normalize_email(value: str) -> str:
    # Mail software decodes "=?" as the start of an RFC 2047 encoded word, even in an address.
    if "=?" in value:
        raise ValueError('must not contain "=?"')
    # test_environment skips the DNS lookup and admits the .test domain.
    address = validate_email(value.strip(), allow_smtputf8=False, test_environment=True)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def reject_null_character(value: str) -> str:
    if "\0" in value:
        raise ValueError("must not contain U+0000, which PostgreSQL cannot store")
    return value


def reject_blank_text(value: str) -> str:
    if value.isspace():
        raise ValueError("must not consist of whitespace only")
    return value


Language = Literal["en", "ar", "ru", "es", "fr", "hi", "pt-BR"]
Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
OpaqueId = Annotated[
    str, Field(min_length=1, max_length=MAX_ID_LENGTH), AfterValidator(reject_null_character)
]
Passage = Annotated[
    str,
    Field(min_length=1, max_length=MAX_PASSAGE_LENGTH),
    AfterValidator(reject_null_character),
    AfterValidator(reject_blank_text),
]


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON. Undeclared fields are dropped."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
    )


class ErrorResponse(Schema):
    code: ErrorCode
    message: str = Field(description="For developers; clients translate `code` instead.")


class Health(Schema):
    status: Literal["ok"]
