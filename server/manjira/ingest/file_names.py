"""Reads titles, disc numbers and track numbers from file, directory and album names."""

import re

MAX_TWO_DIGIT_TRACK = 99

_DISC_SUFFIX = re.compile(
    r"(?P<name>.*?)(?:^|[\s,_(\[-]+)(?:cd|disc|disk)[\s._-]*(?P<disc>\d{1,2})"
    r"(?:\s*of\s*\d+)?[)\]]?",
    re.IGNORECASE,
)
_DISC_PREFIX = re.compile(r"(?:cd|disc|disk)[\s._-]*(?P<disc>\d{1,2})\b.*", re.IGNORECASE)
_TRACK_PREFIX = re.compile(
    r"(?:(?P<disc>\d)-(?=\d\d))?(?P<track>\d{1,3})(?P<separator>[\s._)-]+)(?P<title>\S.*)"
)


def split_disc_number(name: str) -> tuple[str, str | None]:
    """Split `Aartis (Disc 2)` into `("Aartis", "2")` and `CD 2` into `("", "2")`."""
    if match := _DISC_SUFFIX.fullmatch(name):
        return match["name"], match["disc"]
    if match := _DISC_PREFIX.fullmatch(name):
        return "", match["disc"]
    return name, None


def parse_file_stem(stem: str, *, max_track_number: int = 0) -> dict[str, str]:
    """Return the title, and any disc and track number, in a name such as `03 - Shiv Aarti`.

    A number followed only by a space may belong to the title (`108 Names of Shiva`), so it is a
    track number only with a leading zero or when it is at most `max_track_number`.
    """
    match = _TRACK_PREFIX.fullmatch(stem)
    if match is None or not (
        int(match["track"]) <= max_track_number
        or match["track"].startswith("0")
        or match["separator"].strip(" _")
    ):
        return {"title": stem.replace("_", " ")}
    values = {"title": match["title"].replace("_", " "), "track": match["track"]}
    return values | ({"disc": match["disc"]} if match["disc"] else {})
