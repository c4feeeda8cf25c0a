"""Malformed values as the bytes that a client sends: fixed edge cases and random ones."""

import json
from base64 import urlsafe_b64encode
from itertools import product
from uuid import UUID

from hypothesis import strategies as st

NIL_UUID = str(UUID(int=0))

_NUMBERS = [b"0", b"-1", b"1.5", b"2147483648", b"9223372036854775808", b"1e999", b"9" * 5000]
_INVALID_UTF8 = [b"\xff\xfe", b"\xed\xa0\x80"]
_STRINGS = [
    *("", " ", "ab\x00", "%_\\'\":*&|!(", "../..", "\u200d\u094d", "\u0130" * 60, "\ufdfa" * 60),
    *("\u0663\u00b2", "a" * 6000, "0001-01-01", "9999-12-31", NIL_UUID),
    *("a\r\nb@example.com", "Name <a@example.com>", "\u0130@xn--a.example"),
]

TEXT_VALUES = [*_NUMBERS, *_INVALID_UTF8, *(string.encode() for string in _STRINGS)]
JSON_VALUES = [
    *_NUMBERS,
    *(b'"%s"' % value for value in _INVALID_UTF8),
    *(json.dumps(value).encode() for value in [*_STRINGS, "raga1234\ud800"]),
    *(b"null", b"true", b"NaN", b"[]", b"{}", b"[null]", b'{"\\ud800": 1}', b"{"),
    *(b"[" * depth + b"]" * depth for depth in (300, 20_000)),
]
RANGE_VALUES = [
    b"bytes=" + value
    for value in [
        *(b"", b"-", b"-0", b"5-1", b"0-0,-1", b"1-2,1-2", b",", b"a-b", b"--1", b"0-1-2"),
        *(b"\xb2-", b"999999-", b"0-" + b"9" * 5000, b"9" * 5000 + b"-", b"0-1," * 2000),
    ]
] + [b"bytes", b"items=0-1", b"="]

_TIMESTAMPS = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2026-01-01T00:00:00"]
# The sort keys of every list, with each value at or beyond the limit of its column.
_CURSOR_ROWS = [
    *product([*_TIMESTAMPS, "\x00", "\ud800", 2**31], [NIL_UUID]),
    *product([2**31 - 1, 2**31], [-(2**31)], _TIMESTAMPS, [NIL_UUID]),
    *product([2**31 - 1, 2**31], [-(2**31)], ["a", "\x00"], [NIL_UUID]),
    *product(["song", "unknown"], [NIL_UUID]),
    [NIL_UUID],
]
CURSOR_VALUES = [urlsafe_b64encode(json.dumps(row).encode()) for row in _CURSOR_ROWS]

_random_strings = st.text(st.characters(exclude_categories=()), max_size=80)
_random_documents = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | _random_strings,
    lambda children: st.lists(children) | st.dictionaries(_random_strings, children),
    max_leaves=4,
)

random_text_values = st.one_of(
    st.sampled_from(TEXT_VALUES),
    st.binary(max_size=40),
    _random_strings.map(lambda string: string.encode(errors="surrogatepass")),
    st.integers().map(lambda number: str(number).encode()),
)
random_json_values = st.one_of(
    st.sampled_from(JSON_VALUES),
    (_random_strings | _random_documents).map(lambda document: json.dumps(document).encode()),
)
