"""Splits words of the nine Brahmic scripts into syllables.

Their Unicode blocks are 128 code points long and put corresponding letters at the same offset,
so one table serves all of them.
"""

import re
from dataclasses import dataclass
from enum import Enum

BLOCK_SIZE = 0x80
# The class leaves out the dandas (U+0964, U+0965) and includes the zero-width joiners.
BRAHMIC_WORD = re.compile("[\u0900-\u0963\u0966-\u0d7f][\u0900-\u0963\u0966-\u0d7f\u200c\u200d]*")


class Script(Enum):
    """Each value is the first code point of the script's block."""

    DEVANAGARI = 0x0900
    BENGALI = 0x0980
    GURMUKHI = 0x0A00
    GUJARATI = 0x0A80
    ODIA = 0x0B00
    TAMIL = 0x0B80
    TELUGU = 0x0C00
    KANNADA = 0x0C80
    MALAYALAM = 0x0D00


@dataclass(slots=True)
class Syllable:
    """At most one consonant and one vowel, in ISO 15919 letters; either may be empty."""

    consonant: str = ""
    vowel: str = ""
    has_inherent_vowel: bool = False
    is_nasalised: bool = False
    has_visarga: bool = False


def _build_table(first_offset: int, letters: str) -> dict[int, str]:
    return dict(enumerate(letters.split(), start=first_offset))


_CONSONANTS = _build_table(
    0x15, "k kh g gh ṅ c ch j jh ñ ṭ ṭh ḍ ḍh ṇ t th d dh n ṉ p ph b bh m y r ṟ l ḷ ḻ v ś ṣ s h"
) | _build_table(0x58, "q kh g z ṛ ṛh f ẏ")
_INDEPENDENT_VOWELS = _build_table(0x04, "a a ā i ī u ū r̥ l̥ e e ē ai o o ō au") | {0x60: "r̥"}
_VOWEL_SIGNS = _build_table(0x3E, "ā i ī u ū r̥ r̥ e e ē ai o o ō au") | {0x57: "au", 0x62: "l̥"}
_DIGITS = _build_table(0x66, "0 1 2 3 4 5 6 7 8 9")
_NUKTA_CONSONANTS = {"j": "z", "ph": "f", "ḍ": "ṛ", "ḍh": "ṛh", "y": "ẏ", "s": "ś"}
_NASAL_SIGNS = {0x00, 0x01, 0x02}
_VISARGA = 0x03
_NUKTA = 0x3C
_VIRAMA = 0x4D
_BENGALI_AE = "অ্যা"
_GURMUKHI_ADDAK = "\u0a71"
_TELUGU_HALF_NASAL = "\u0c01"

# Letters outside the shared layout, respelt with letters inside it.
_SCRIPT_SPECIFIC_LETTERS = str.maketrans(
    {
        "ॐ": "ओम्",
        "ૐ": "ઓમ્",
        "ௐ": "ஓம்",
        "ॲ": "ऍ",
        "\u0982": "ঙ্",
        "ৎ": "ত্",
        "ৰ": "র",
        "ৱ": "\u09b5",
        "ୱ": "ଵ",
        "ੴ": "ਇਕ੍ਓਂਕਾਰ",
        "\u0a70": "\u0a02",
        "ੲ": "ਇ",
        "ੳ": "ਉ",
        "\u0a75": "੍ਯ",
        "ೞ": "ಳ",
        "ൺ": "ണ്",
        "ൻ": "ന്",
        "ർ": "ര്",
        "ൽ": "ല്",
        "ൾ": "ള്",
        "ൿ": "ക്",
        _TELUGU_HALF_NASAL: None,
        "\u200c": None,
        "\u200d": None,
    }
)


def get_script(word: str) -> Script:
    return Script(ord(word[0]) // BLOCK_SIZE * BLOCK_SIZE)


def split_syllables(word: str) -> list[Syllable]:
    """Split an NFC match of `BRAHMIC_WORD`. Signs without a sound are dropped."""
    syllables: list[Syllable] = []
    is_geminated = False
    for character in word.replace(_BENGALI_AE, "আ").translate(_SCRIPT_SPECIFIC_LETTERS):
        offset = ord(character) % BLOCK_SIZE
        if offset in _CONSONANTS:
            if is_geminated:
                syllables.append(Syllable(_CONSONANTS[offset][0]))
            syllables.append(Syllable(_CONSONANTS[offset], "a", has_inherent_vowel=True))
        elif offset in _INDEPENDENT_VOWELS:
            syllables.append(Syllable(vowel=_INDEPENDENT_VOWELS[offset]))
        elif offset in _DIGITS:
            syllables.append(Syllable(_DIGITS[offset]))
        elif syllables:
            _apply_sign(syllables[-1], offset)
        is_geminated = character == _GURMUKHI_ADDAK
    return syllables


def _apply_sign(syllable: Syllable, offset: int) -> None:
    if offset in _VOWEL_SIGNS or offset == _VIRAMA:
        syllable.vowel = _VOWEL_SIGNS.get(offset, "")
        syllable.has_inherent_vowel = False
    elif offset == _NUKTA:
        syllable.consonant = _NUKTA_CONSONANTS.get(syllable.consonant, syllable.consonant)
    elif offset in _NASAL_SIGNS:
        syllable.is_nasalised = True
    elif offset == _VISARGA:
        syllable.has_visarga = True
