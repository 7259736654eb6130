"""Errors that a service raises to refuse a request."""

from collections.abc import Mapping
from typing import Any


class ServiceError(Exception):
    """`code` is stable, `field` names the offending input and `details` holds related values."""

    def __init__(
        self,
        code: str,
        message: str,
        field: str | None = None,
        details: Mapping[str, Any] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field
        self.details = details


class RuleError(ServiceError):
    """The request would break a business rule."""


class UnauthorizedError(ServiceError):
    """The credentials are missing, wrong or revoked."""


class ForbiddenError(ServiceError):
    def __init__(
        self, message: str, code: str = "forbidden", details: Mapping[str, Any] | None = None
    ) -> None:
        super().__init__(code, message, details=details)


class NotFoundError(ServiceError):
    """The row does not exist, or the actor may not know that it does."""

    def __init__(self, message: str = "Resource not found", field: str | None = None) -> None:
        super().__init__("not_found", message, field)


class VersionConflictError(ServiceError):
    def __init__(self, message: str = "version does not match the stored version") -> None:
        super().__init__("version_conflict", message)


class ServiceUnavailableError(ServiceError):
    def __init__(self, message: str) -> None:
        super().__init__("service_unavailable", message)
