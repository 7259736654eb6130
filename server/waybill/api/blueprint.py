"""What every route shares: a transaction, an operation id and documented errors."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any

import flask_smorest
from flask import Request, g, request
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest

from waybill.services.errors import UnauthorizedError
from waybill.services.identity.sessions import authenticate_access_token
from waybill.services.transaction import release_connection, run_in_transaction

# Allows for the boundaries and the form fields around a file of the maximum size.
MULTIPART_OVERHEAD_BYTES = 16 * 1024
SECURITY_SCHEMES = {
    "accessToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"},
    "apiKey": {"type": "http", "scheme": "bearer"},
}

View = Callable[..., Any]


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Any) -> Any:
        # webargs ignores such a body, so an edit would succeed without changing anything.
        if req.content_length and not req.is_json:
            raise BadRequest("Content-Type must be application/json")
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError):
            # Python's JSON decoder raises these for deep nesting and for very long integers.
            raise BadRequest("The body is not valid JSON") from None


class Blueprint(flask_smorest.Blueprint):
    """Runs each view in `run_in_transaction` and names its operation after the function."""

    ARGUMENTS_PARSER = ArgumentsParser()

    def arguments(self, schema: Any, **options: Any) -> Callable[[View], View]:
        # Given a class, webargs would instantiate it again for every request.
        instance = schema() if isinstance(schema, type) else schema
        decorator: Callable[[View], View] = super().arguments(instance, **options)
        return decorator

    def route(self, rule: str, **options: Any) -> Callable[[View], View]:
        register_route = super().route(rule, **options)

        def decorate(view: View) -> View:
            first_word, *other_words = view.__name__.split("_")
            operation_id = first_word + "".join(word.capitalize() for word in other_words)
            register_route(self.doc(operationId=operation_id)(_wrap_in_transaction(view)))
            return view

        return decorate


def authenticate(view: View) -> View:
    """Require the access token of an approved account and pass its `Actor` as first argument."""

    @document_security("accessToken")
    @wraps(view)
    def authenticated_view(*args: Any, **kwargs: Any) -> Any:
        actor, _expires_at = authenticate_access_token(get_bearer_token())
        g.account_id = actor.account_id
        return view(actor, *args, **kwargs)

    return authenticated_view


def get_bearer_token() -> str:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("missing_token", "Authorization must hold a bearer token")
    return authorization.token


def document_security(scheme_name: str) -> Callable[[View], View]:
    statuses = (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN, HTTPStatus.NOT_FOUND)
    decorator: Callable[[View], View] = Blueprint.doc(
        security=[{scheme_name: []}], responses={status.value: status.name for status in statuses}
    )
    return decorator


def limit_body(max_file_bytes: int) -> Callable[[View], View]:
    """Receive a multipart body with a file of up to `max_file_bytes`. It goes above `arguments`."""

    def decorate(view: View) -> View:
        @wraps(view)
        def limited_view(*args: Any, **kwargs: Any) -> Any:
            request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
            # A slow upload must not hold the database connection that authenticated it.
            release_connection()
            for file in request.files.values():
                # An earlier attempt of the transaction may have read the file.
                file.stream.seek(0)
            return view(*args, **kwargs)

        return limited_view

    return decorate


def _wrap_in_transaction(view: View) -> View:
    @wraps(view)
    def transactional_view(**path_arguments: Any) -> Any:
        if request.is_json:
            _receive_json_body()
        return run_in_transaction(lambda: view(**path_arguments))

    return transactional_view


def _receive_json_body() -> None:
    """Buffer the body before the transaction, so that a slow sender holds no connection."""
    request.get_data()
    if request.content_length is None:
        # Werkzeug truncates a chunked body at the limit, and raises 413 only at the next read.
        request.stream.read(1)
