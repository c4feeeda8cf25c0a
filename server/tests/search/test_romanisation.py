import unicodedata

import pytest
from hypothesis import given
from hypothesis import strategies as st

from manjira.search.romanisation import romanise_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("जय हनुमान ज्ञान गुन सागर", "jay hanuman gyan gun sagar"),
        ("আনন্দ মন", "anondo mon"),
        ("ਸਤਿ ਨਾਮੁ ਕਰਤਾ ਪੁਰਖੁ", "sat nam karta purakh"),
        ("વૈષ્ણવ જન", "vaishnav jan"),
        ("ଜଗନ୍ନାଥ", "jagannatha"),
        ("முருகன்", "murugan"),
        ("శరణం గణేశ", "sharanam ganesha"),
        ("ಭಾಗ್ಯದ ಲಕ್ಷ್ಮಿ", "bhagyada lakshmi"),
        ("അയ്യപ്പൻ", "ayyappan"),
    ],
)
def test_each_script_is_romanised(text, expected):
    assert romanise_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [("राम", "ram"), ("गणपति", "ganpati"), ("कृष्ण", "krishna"), ("आनंद", "anand"), ("न", "na")],
)
def test_hindi_deletes_only_unpronounced_schwas(text, expected):
    assert romanise_text(text, "hi") == expected


def test_sanskrit_keeps_every_vowel():
    assert romanise_text("ॐ नमः शिवाय गणपतये", "sa") == "om namah shivaya ganapataye"


def test_marathi_has_its_own_reading_of_conjuncts():
    assert romanise_text("ज्ञानेश्वर कृपा", "mr") == "dnyaneshwar krupa"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("அன்பு", "anbu"), ("கந்தன்", "kandhan"), ("பக்தி", "pakthi"), ("வெற்றி", "vetri")],
)
def test_tamil_stops_are_voiced_by_position(text, expected):
    assert romanise_text(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("शंकर", "shankar"),
        ("शंभु", "shambhu"),
        ("मंगलं", "mangalam"),
        ("माँ", "maa"),
        ("నరసింహ", "narasimha"),
        ("সংগীত", "songit"),
    ],
)
def test_anusvara_follows_its_context(text, expected):
    assert romanise_text(text) == expected


@pytest.mark.parametrize(
    ("text", "language", "expected"),
    [("हरिं गुरुं", "sa", "harim gurum"), ("माझं तुझें", "mr", "majha tujhe"), ("नहीं", "hi", "nahin")],
)
def test_final_anusvara_follows_the_language(text, language, expected):
    assert romanise_text(text, language) == expected


def test_verse_number_is_put_in_brackets():
    assert romanise_text("लोक उजागर ॥१॥") == "lok ujagar (1)"


def test_latin_text_is_unchanged():
    assert romanise_text("Śrī Rāma, 108 times! 🙏") == "Śrī Rāma, 108 times! 🙏"


def test_dandas_and_digits_are_converted():
    assert romanise_text("राम राम । १०८") == "ram ram. 108"


@pytest.mark.parametrize("text", ["கொடி", "গোপাল", "\u095bरा"])
def test_normalisation_forms_give_the_same_letters(text):
    assert romanise_text(unicodedata.normalize("NFD", text)) == romanise_text(text)


def test_joiners_do_not_split_a_word():
    assert romanise_text("लक्\u200dष्मी") == "lakshmi"


@given(st.text(st.characters(min_codepoint=0x0900, max_codepoint=0x0D7F)))
def test_any_brahmic_text_becomes_ascii(text):
    assert romanise_text(text).isascii()
