"""Writes Brahmic text in the plain Latin letters of a songbook, without diacritics."""

import re
import unicodedata
from functools import lru_cache

from manjira.search.scripts import BRAHMIC_WORD, Script, Syllable, get_script, split_syllables

SANSKRIT = "sa"
# ISO 639-2 for "multiple languages": the reading of a text whose language is unknown.
ANY_LANGUAGE = "mul"

_VOWEL_KEEPING_LANGUAGES = {SANSKRIT, ANY_LANGUAGE}
_SCHWA_DELETING_SCRIPTS = {Script.DEVANAGARI, Script.BENGALI, Script.GURMUKHI, Script.GUJARATI}
_DRAVIDIAN_SCRIPTS = {Script.TAMIL, Script.TELUGU, Script.KANNADA, Script.MALAYALAM}
# A final cluster that ends in one of these keeps its vowel: krishna, mitra, satya.
_SONORANTS = {"y", "r", "l", "v", "n", "ṇ", "ñ"}
_LABIALS = {"p", "ph", "b", "bh", "m"}
_CONTINUANTS = {"y", "r", "l", "v", "ś", "ṣ", "s", "h"}
_DANDAS = str.maketrans({"।": ".", "॥": "."})
_SPACE_BEFORE_DANDA = re.compile(" +(?=[।॥])")
_VERSE_NUMBER = re.compile(r" *[।॥]+ *(\d+) *[।॥]+")

# Spelling rules are (pattern, replacement) pairs over ISO 15919, applied in order.
_Rules = list[tuple[str, str]]
_VOWEL = "[aāiīuūeēoō]"
_VOICING_CONTEXT = "(?<=[aāiīuūeēoōṅñṇnṉmyrlḷḻ])"
_VOCALIC_R_AS_RU: _Rules = [("r̥", "ru")]
_SCRIPT_RULES: dict[Script, _Rules] = {
    Script.DEVANAGARI: [("jñ", "gy"), ("ṛ", "d"), ("^mēṁ$", "mein"), ("(?<=ai)nn", "n")],
    Script.BENGALI: [
        ("jñ", "gy"),
        (f"(^|(?<={_VOWEL})|(?<=r))y", "j"),
        ("(?<=[śṣstdjh])b", "w"),
        ("ṅ(?!g)", "ng"),
        ("ṁ|n(?=ẏ)", ""),
    ],
    Script.GURMUKHI: [("mm(?=r)", "m")],
    Script.GUJARATI: [("jñ", "gn"), ("ṁ", ""), *_VOCALIC_R_AS_RU],
    Script.ODIA: [("jñ", "gy"), ("^y", "j"), *_VOCALIC_R_AS_RU],
    # Tamil writes one letter for a voiced and a voiceless stop; the position selects the sound.
    Script.TAMIL: [
        ("ṟṟ", "ṭr"),
        ("ṉṟ", "nḍr"),
        ("ñc", "nj"),
        ("^ñ", "gn"),
        ("(?<![cṭṟ])c(?!c)", "s"),
        (f"{_VOICING_CONTEXT}k(?={_VOWEL})", "g"),
        (f"{_VOICING_CONTEXT}ṭ(?={_VOWEL})", "ḍ"),
        (f"{_VOICING_CONTEXT}t(?={_VOWEL})", "dh"),
        ("(?<=[ṇṉm])p", "b"),
        ("t+", "th"),
    ],
    Script.TELUGU: [("jñ", "gn"), *_VOCALIC_R_AS_RU],
    Script.KANNADA: [("jñ", "gn"), *_VOCALIC_R_AS_RU],
    Script.MALAYALAM: [("t+h?", "th"), ("ṟṟ", "ṭṭ"), ("nṟ", "nṭ"), ("ṅṅ", "ng"), ("ññ?", "nj")],
}
_LANGUAGE_RULES: dict[str | None, _Rules] = {
    "mr": [("jñ", "dny"), ("ṁ", ""), *_VOCALIC_R_AS_RU],
    SANSKRIT: [("jñ", "jn"), ("r̥", "ri"), ("ṁ", "m")],
    ANY_LANGUAGE: [("jñ", "jn"), ("r̥", "ri")],
}
_COMMON_RULES: _Rules = [
    ("^māṁ$", "maa"),
    ("ṁ", "n"),
    ("r̥", "ri"),
    ("l̥", "li"),
    ("c(?!c)", "ch"),
    ("(?<=[sśd])v", "w"),
]
_PLAIN_LETTERS = str.maketrans(
    dict(zip("āīūēōṅñṇṉṭḍṛṟḷẏ", "aiueonnnntdrrly", strict=True)) | {"ś": "sh", "ṣ": "sh", "ḻ": "zh"}
)


def romanise_text(text: str, language: str | None = None) -> str:
    """Return `text` with its Brahmic words in Latin letters and everything else unchanged.

    `language` is an ISO 639-1 code. Without it, Devanagari is read as Hindi; `"sa"` keeps every
    inherent vowel in any script.
    """
    numbered_text = _VERSE_NUMBER.sub(r" (\1)", text)
    punctuated_text = _SPACE_BEFORE_DANDA.sub("", numbered_text).translate(_DANDAS)
    return BRAHMIC_WORD.sub(lambda match: _romanise_word(match[0], language), punctuated_text)


@lru_cache(maxsize=20_000)
def _romanise_word(word: str, language: str | None) -> str:
    script = get_script(word)
    syllables = split_syllables(unicodedata.normalize("NFC", word))
    if not syllables:
        return ""
    if script is Script.GURMUKHI:
        _delete_final_short_vowel(syllables)
    keeps_vowels = language in _VOWEL_KEEPING_LANGUAGES
    if script in _SCHWA_DELETING_SCRIPTS and not keeps_vowels:
        _delete_schwas(syllables, script)

    inherent_vowel = "o" if script is Script.BENGALI and not keeps_vowels else "a"
    spelling = "".join(
        syllable.consonant
        + (inherent_vowel if syllable.has_inherent_vowel else syllable.vowel)
        + (_spell_nasal(syllable, following, script, language) if syllable.is_nasalised else "")
        + ("h" if syllable.has_visarga and following is None else "")
        for syllable, following in zip(syllables, [*syllables[1:], None], strict=True)
    )
    for pattern, replacement in (
        *_LANGUAGE_RULES.get(language, []),
        *_SCRIPT_RULES[script],
        *_COMMON_RULES,
    ):
        spelling = re.sub(pattern, replacement, spelling)
    return spelling.translate(_PLAIN_LETTERS)


def _spell_nasal(
    syllable: Syllable, following: Syllable | None, script: Script, language: str | None
) -> str:
    """Return "ṁ" for a nasalised final vowel, which the spelling rules then resolve."""
    is_read_as_m = script in _DRAVIDIAN_SCRIPTS
    if following is None:
        # In Marathi, a final anusvara only marks the inherent vowel as pronounced.
        is_sanskrit_ending = syllable.has_inherent_vowel and language != "mr"
        return "m" if is_read_as_m or is_sanskrit_ending else "ṁ"
    if following.consonant in _CONTINUANTS:
        return "m" if is_read_as_m or language in _VOWEL_KEEPING_LANGUAGES else "n"
    return "m" if following.consonant in _LABIALS else "n"


def _delete_final_short_vowel(syllables: list[Syllable]) -> None:
    """In Gurbani a final short i or u marks grammatical case and is not pronounced."""
    last = syllables[-1]
    if len(syllables) > 1 and syllables[-2].vowel and last.consonant and last.vowel in {"i", "u"}:
        last.vowel = ""


def _delete_schwas(syllables: list[Syllable], script: Script) -> None:
    """Delete the final inherent vowel, then, right to left, each one in the context VC_CV."""
    last = syllables[-1]
    has_sanskrit_ending = last.has_visarga or (last.has_inherent_vowel and last.is_nasalised)
    if len(syllables) == 1 or has_sanskrit_ending:
        return
    ends_in_cluster = not syllables[-2].vowel
    keeps_final_vowel = ends_in_cluster and (
        script is Script.BENGALI or last.consonant in _SONORANTS or len(syllables) == 2
    )
    if not keeps_final_vowel:
        _delete_schwa(last)
    # A final short vowel marks a Sanskrit word, which keeps the schwa before it: raghupati.
    last_index = len(syllables) - (3 if last.vowel in {"i", "u"} else 2)
    for index in range(last_index, 0, -1):
        previous, following = syllables[index - 1], syllables[index + 1]
        if previous.vowel and not previous.is_nasalised and following.consonant and following.vowel:
            _delete_schwa(syllables[index])


def _delete_schwa(syllable: Syllable) -> None:
    if syllable.has_inherent_vowel and not (syllable.is_nasalised or syllable.has_visarga):
        syllable.vowel = ""
        syllable.has_inherent_vowel = False
