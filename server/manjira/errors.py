"""Errors that services raise. The API renders each as `{code, message}`."""

from http import HTTPStatus


class ServiceError(Exception):
    status_code = HTTPStatus.BAD_REQUEST

    def __init__(self, code: str, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


class UnauthorizedError(ServiceError):
    status_code = HTTPStatus.UNAUTHORIZED

    def __init__(self, code: str, message: str) -> None:
        super().__init__(code, message, {"WWW-Authenticate": "Bearer"})


class NotFoundError(ServiceError):
    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} {resource_id} does not exist")


class ConflictError(ServiceError):
    status_code = HTTPStatus.CONFLICT


class GoneError(ServiceError):
    status_code = HTTPStatus.GONE


class InvalidInputError(ServiceError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, message: str) -> None:
        super().__init__("validation_error", message)


class RateLimitedError(ServiceError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, retry_after_sec: int) -> None:
        super().__init__(
            "rate_limited",
            f"Rate limit exceeded; retry after {retry_after_sec} seconds",
            {"Retry-After": str(retry_after_sec)},
        )
        self.retry_after_sec = retry_after_sec


class UnavailableError(ServiceError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self, message: str) -> None:
        super().__init__("service_unavailable", message, {"Retry-After": "2"})
