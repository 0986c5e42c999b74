import json
import re
from typing import Any

from apiflask import APIFlask

from fanoos.schemas.common import ErrorResponse

SCHEMA_PATH = "#/components/schemas/"
PARENT_PREFIX_PATTERN = re.compile(rf"(?<={SCHEMA_PATH})\w+\.")
BEARER_SCHEME = {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
ERROR_REFERENCE = {"$ref": f"{SCHEMA_PATH}ErrorResponse"}


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        SECURITY_SCHEMES={"WriterToken": BEARER_SCHEME, "ReaderToken": BEARER_SCHEME},
        HTTP_ERROR_SCHEMA=ERROR_REFERENCE,
        VALIDATION_ERROR_SCHEMA=ERROR_REFERENCE,
        VALIDATION_ERROR_STATUS_CODE=400,
    )
    app.spec_processor(process_spec)


def process_spec(generated_spec: object) -> dict[str, Any]:
    # APIFlask emits a nested model once per parent, as `Parent.Child`; one `Child` is kept.
    spec: dict[str, Any] = json.loads(PARENT_PREFIX_PATTERN.sub("", json.dumps(generated_spec)))
    components = spec["components"]
    schemas = {name.rpartition(".")[2]: schema for name, schema in components["schemas"].items()}

    # APIFlask does not accept a Pydantic model as the error schema.
    error_schema = ErrorResponse.model_json_schema(ref_template=SCHEMA_PATH + "{model}")
    components["schemas"] = schemas | error_schema.pop("$defs") | {"ErrorResponse": error_schema}
    return spec
