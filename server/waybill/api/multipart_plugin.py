from typing import Any

from apispec import APISpec, BasePlugin


class MultipartFormPlugin(BasePlugin):
    """Documents `files` and `form` arguments as one multipart body.

    flask-smorest puts only one location in the body. It emits the other as `formData`
    parameters, which are not valid OpenAPI 3.
    """

    def init_spec(self, spec: APISpec) -> None:
        self._components = spec.components

    def operation_helper(
        self, path: str | None = None, operations: dict[str, Any] | None = None, **kwargs: Any
    ) -> None:
        for operation in (operations or {}).values():
            parameters = operation.get("parameters", [])
            form_fields = [parameter for parameter in parameters if _is_form_field(parameter)]
            if not form_fields:
                continue
            operation["parameters"] = [item for item in parameters if item not in form_fields]
            [body] = operation["requestBody"]["content"].values()
            schema_name = body["schema"]["$ref"].rpartition("/")[2]
            schema = _add_fields(self._components.schemas[schema_name], form_fields)
            operation["requestBody"]["content"] = {"multipart/form-data": {"schema": schema}}


def _is_form_field(parameter: Any) -> bool:
    return isinstance(parameter, dict) and parameter["in"] == "formData"


def _add_fields(schema: dict[str, Any], form_fields: list[dict[str, Any]]) -> dict[str, Any]:
    properties = {field["name"]: field["schema"] for field in form_fields}
    required_names = [field["name"] for field in form_fields if field["required"]]
    return {
        **schema,
        "properties": {**schema["properties"], **properties},
        "required": [*schema.get("required", []), *required_names],
    }
