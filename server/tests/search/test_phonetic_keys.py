import pytest
from hypothesis import given
from hypothesis import strategies as st

from manjira.search.phonetic_keys import build_phonetic_key, strip_honorifics


@pytest.mark.parametrize(
    "spellings",
    [
        ["krishna", "Krushna", "kṛṣṇa", "krsna", "krishn", "कृष्ण", "కృష్ణ", "ಕೃಷ್ಣ"],
        ["ganpati", "ganapathi", "गणपति", "ગણપતિ"],
        ["govind", "gobinda", "गोविंद", "ਗੋਬਿੰਦ"],
        ["lakshmi", "laxmi", "lakṣmī", "लक्ष्मी"],
        ["jai", "jay", "jaya", "जय"],
        ["gyan", "dnyan", "jñāna", "ज्ञान"],
        ["ayyappa", "aiyappa", "ஐயப்பா"],
        ["amrit", "amrta", "अमृत", "ਅੰਮ੍ਰਿਤ"],
        ["om", "aum", "ॐ"],
        ["sai", "साईं", "సాయి"],
        ["narasimha", "narsinh", "नरसिंह"],
    ],
)
def test_spellings_of_one_word_share_a_key(spellings):
    assert len({build_phonetic_key(spelling) for spelling in spellings}) == 1


@pytest.mark.parametrize(("first", "second"), [("sai", "jai"), ("ram", "rom"), ("कल", "किल")])
def test_different_words_have_different_keys(first, second):
    assert build_phonetic_key(first) != build_phonetic_key(second)


@pytest.mark.parametrize("text", ["Shri Ram", "Shreeram", "Ram ji", "Ramji", "श्री राम"])
def test_honorifics_are_optional(text):
    assert strip_honorifics(build_phonetic_key(text)) == build_phonetic_key("Ram")


def test_balaji_keeps_its_last_syllable():
    assert strip_honorifics(build_phonetic_key("Balaji")) == build_phonetic_key("Balaji")


def test_an_honorific_alone_is_kept():
    assert strip_honorifics(build_phonetic_key("Shri")) == build_phonetic_key("Shri")


@given(st.text())
def test_a_key_holds_only_alphanumeric_words(text):
    assert all(word.isalnum() for word in build_phonetic_key(text).split())
