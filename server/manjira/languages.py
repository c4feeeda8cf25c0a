"""ISO 639-1 language codes."""

import pycountry

# The languages that the app offers as filters. Songs may have any ISO 639-1 code.
FEATURED_LANGUAGE_CODES = ("hi", "mr", "gu", "pa", "ta", "te", "bn")

# Everyday names that differ from the ISO 639 reference names.
_COMMON_NAMES = {"ne": "Nepali", "or": "Odia", "pa": "Punjabi"}

LANGUAGE_NAMES: dict[str, str] = {
    language.alpha_2: language.name
    for language in pycountry.languages
    if hasattr(language, "alpha_2")
} | _COMMON_NAMES

_CODES_BY_ALIAS = {
    alias.casefold(): language.alpha_2
    for language in pycountry.languages
    if hasattr(language, "alpha_2")
    for alias in (
        language.alpha_2,
        language.alpha_3,
        language.name.removesuffix(" (macrolanguage)"),
        LANGUAGE_NAMES[language.alpha_2],
    )
} | {"bangla": "bn"}


def find_language_code(name_or_code: str) -> str | None:
    """Return the ISO 639-1 code for "hi", "hin" or "Hindi" in any case, or None if unknown."""
    return _CODES_BY_ALIAS.get(name_or_code.strip().casefold())
