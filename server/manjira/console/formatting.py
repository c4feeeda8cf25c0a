"""Jinja filters. Their output is read by operators."""

from datetime import UTC, date, datetime, timedelta

from manjira.ingest.errors import NO_LANGUAGE_MESSAGE
from manjira.languages import LANGUAGE_NAMES

_AGE_UNITS = {"day": timedelta(days=1), "hour": timedelta(hours=1), "minute": timedelta(minutes=1)}
_MAX_RELATIVE_AGE = timedelta(days=7)


def format_number(number: int) -> str:
    return f"{number:,}"


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_duration(duration_sec: int) -> str:
    minutes, seconds = divmod(duration_sec, 60)
    hours, minutes = divmod(minutes, 60)
    return f"{hours}:{minutes:02}:{seconds:02}" if hours else f"{minutes}:{seconds:02}"


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def format_age(timestamp: datetime) -> str:
    age = datetime.now(UTC) - timestamp
    if age > _MAX_RELATIVE_AGE:
        return format_date(timestamp)
    for unit_name, unit in _AGE_UNITS.items():
        if age >= unit:
            return f"{format_count(age // unit, unit_name)} ago"
    return "just now"


def format_sentence(message: str) -> str:
    """Capitalise and punctuate one of the media and import modules' messages."""
    return f"{message[:1].upper()}{message[1:].removesuffix('.')}."


def format_failure_reason(reason: str) -> str:
    """The importers' own advice about a missing language is for the command line."""
    if reason == NO_LANGUAGE_MESSAGE:
        return "The file's tags name no language. Choose one in the menu above, then retry."
    return format_sentence(reason)


def get_language_name(code: str) -> str:
    return LANGUAGE_NAMES.get(code, code).removesuffix(" (macrolanguage)")


def join_details(details: list[object]) -> str:
    return " · ".join(str(detail) for detail in details if detail)
