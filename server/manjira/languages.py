"""ISO 639-1 language codes."""

import re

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

_OTHER_NAMES = {
    "bn": "bangla বাংলা",
    "gu": "gujrati ગુજરાતી",
    "hi": "हिन्दी हिंदी",
    "kn": "ಕನ್ನಡ",
    "ml": "മലയാളം",
    "mr": "मराठी",
    "pa": "ਪੰਜਾਬੀ",
    "sa": "संस्कृत संस्कृतम्",
    "ta": "தமிழ்",
    "te": "తెలుగు",
}
_LOCALE_REGION = re.compile(r"(?<=^[a-z]{2})[-_][a-z]{2}$")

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
} | {name: code for code, names in _OTHER_NAMES.items() for name in names.split()}


def find_language_code(name_or_code: str) -> str | None:
    """Return the ISO 639-1 code for "hi", "hin", "hi-IN", "Hindi" or "हिन्दी", or None."""
    return _CODES_BY_ALIAS.get(_LOCALE_REGION.sub("", name_or_code.strip().casefold()))
