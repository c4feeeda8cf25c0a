"""Keys that are equal for different spellings of the same sounds, at three levels of detail.

    text          phonetic key    coarse key    skeleton
    chaaleesaa    calis           slis          sls
    गोविन्द         gobind          kpint         kpnt

A change to these rules needs `python -m manjira reindex-search`.
"""

import re
from collections.abc import Callable
from functools import lru_cache

from manjira.search.romanisation import ANY_LANGUAGE
from manjira.search.scripts import BRAHMIC_WORD, Script, get_script
from manjira.search.spelling import split_plain_words

# Keeps every index term far below PostgreSQL's limit of 2,046 bytes a lexeme.
MAX_KEY_LENGTH = 200

# (pattern, replacement) pairs, applied in order to one lower-case word.
_RULE_SOURCES: list[tuple[str, str | Callable[[re.Match[str]], str]]] = [
    # English spellings.
    ("tion", "shan"),
    ("ck|c(?=[oulrt])|(?<=i)c$|q(?=[aeiou])|(?<=[aeiou])q", "k"),
    ("(?<=[aeiou])x", "ks"),
    # IAST typed without its marks leaves a vocalic r between consonants: krsna, amrta.
    ("(?<=[bdghkmnpstv])r(?=[dgnpst])", "ri"),
    # The regional readings of jña, and Tamil ḻa.
    ("^gn|^jn|[dgj]ny|jn(?=a)", "gy"),
    ("zh", "l"),
    # Aspiration, the three sibilants, and b and v are written inconsistently.
    ("(?<=[bcdgjkpst])h+", ""),
    ("tc|^cc", "c"),
    ("f", "p"),
    ("z", "j"),
    ("(?<=[aeo])w$", "o"),
    ("[vw]", "b"),
    # Vowel length, diphthongs and glides.
    ("ee+", "i"),
    ("oo+", "u"),
    ("a+u|ou", "o"),
    ("ae", "e"),
    ("(?<=e)y+|y(?=e)", ""),
    ("(?<=.)y", "i"),
    # Anusvara: narasimha and narasinha, samsar and sansar, shankar and shangkar.
    ("m(?=h)|(?<=^[hs]a)m(?=s)", "n"),
    ("ngk", "nk"),
    # Vocalic r is read "ri" in the north and "ru" in the west and south.
    ("(?<=[bdgkmpst])ru", "ri"),
    # Doubled letters, except a consonant at the start: "zzz" is no spelling of "z".
    (r"([aeiou])\1+", r"\1"),
    (r"(?<=.)([a-z])\1+", r"\1"),
    # A final nasalised vowel is written with or without "n": nahin and nahi, mein and me.
    ("(?<=e)i?n$", ""),
    ("([aeiou].*[iou])na?$", r"\1"),
    # After the first vowel an "a" may be a silent schwa: ganpati and ganapati, ram and rama.
    ("(?<=[aeiou]).+", lambda match: match[0].replace("a", "")),
    ("ii+", "i"),
]
_RULES = [(re.compile(pattern), replacement) for pattern, replacement in _RULE_SOURCES]
_JOINED_SHRI = re.compile(r"\bsh?r(?:i+|ee)(?!ma[dt])(?=\w{3})")
_CONSONANT_CLASSES = {"g": "k", "d": "t", "b": "p", "c": "s", "j": "s"}
_VOICED_STOPS = {"k": "g", "t": "d", "p": "b"}
_COARSE_LETTERS = str.maketrans(_CONSONANT_CLASSES | {"e": "i", "y": "i"} | dict.fromkeys("ao "))
_SKELETON_LETTERS = str.maketrans(_CONSONANT_CLASSES | dict.fromkeys("aeiouy "))


def build_phonetic_key(text: str, language: str = ANY_LANGUAGE) -> str:
    """Return the keys of the words of `text`, separated by spaces.

    Read as `ANY_LANGUAGE`, a word has the same vowels in every script.
    """
    words = _JOINED_SHRI.sub(r"\g<0> ", " ".join(split_plain_words(text, language))).split()
    return " ".join(filter(None, map(_build_word_key, words)))[:MAX_KEY_LENGTH].strip()


def build_document_keys(text: str) -> list[str]:
    """Return the phonetic key of `text`, then that of the other reading its script allows."""
    key = build_phonetic_key(text)
    scripts = {get_script(word) for word in BRAHMIC_WORD.findall(text)}
    if Script.BENGALI in scripts:
        # The inherent vowel is typed as "a" or as "o".
        return [key, build_phonetic_key(text, "bn")]
    if Script.TAMIL in scripts:
        # Sanskrit loans start with a voiced stop that the script cannot show: guru, devi.
        return [key, re.sub(r"\b[ktp]", lambda match: _VOICED_STOPS[match[0]], key)]
    return [key]


def build_coarse_key(phonetic_key: str) -> str:
    """Merge what Tamil and Bengali do not distinguish: voicing, c, j and s, and a and o."""
    return phonetic_key.translate(_COARSE_LETTERS)


def build_skeleton(phonetic_key: str) -> str:
    """Return the consonants of the coarse key."""
    return phonetic_key.translate(_SKELETON_LETTERS)


@lru_cache(maxsize=20_000)
def _build_word_key(word: str) -> str:
    for pattern, replacement in _RULES:
        word = pattern.sub(replacement, word)
    return word


_HONORIFICS = frozenset(
    build_phonetic_key("shri shrimad shrimati smt ji pandit pt bhai lord").split()
)
# People add these to a query, as in "krishna bhajans by ...". In a title they are ordinary words.
_GENERIC_WORDS = frozenset(
    build_phonetic_key(
        "bhajan bhajans song songs by lyrics audio mp3 in devotional "
        "hindi marathi gujarati punjabi tamil telugu bengali"
    ).split()
)
# Balaji is a name of its own, not "bal" with an honorific.
_JOINED_JI = re.compile(r"(?<=\w{3})(?<!bal)ji$")


@lru_cache(maxsize=20_000)
def strip_honorifics(phonetic_key: str) -> str:
    """Return `phonetic_key` unchanged if it has no other words."""
    words = [word for word in phonetic_key.split() if word not in _HONORIFICS]
    return " ".join(_JOINED_JI.sub("", word) for word in words) or phonetic_key


def strip_optional_words(query_key: str) -> str:
    """Return the words of `query_key` that a result has to match."""
    words = [word for word in query_key.split() if word not in _GENERIC_WORDS]
    return strip_honorifics(" ".join(words) or query_key)
