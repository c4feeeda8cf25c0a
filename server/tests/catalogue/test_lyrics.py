import pytest

from manjira.catalogue.lyrics import get_opening_line, parse_lyrics
from tests.support.factories import create_test_song


@pytest.mark.parametrize(
    ("lyrics", "expected_lines"),
    [
        pytest.param("a\r\n\r\nb\n", [(None, "a"), (None, ""), (None, "b")], id="plain stanzas"),
        pytest.param("[Chorus]\na", [(None, "[Chorus]"), (None, "a")], id="plain brackets"),
        pytest.param("[ti:Title]\n[00:01.50]a\n[01:02]b", [(1.5, "a"), (62, "b")], id="LRC"),
        pytest.param("[00:01][00:09]a\n[00:05]b", [(1, "a"), (5, "b"), (9, "a")], id="refrain"),
        pytest.param("[offset:+500]\n[00:02.00]a", [(1.5, "a")], id="offset"),
        pytest.param("[00:01.00]<00:01.00>a <00:01.50>b", [(1, "a b")], id="word times"),
        pytest.param("[00:03]a\nb", [(3, "a"), (3, "b")], id="untimed continuation"),
    ],
)
def test_lyrics_are_parsed_into_lines(lyrics, expected_lines):
    assert [(line.start_sec, line.text) for line in parse_lyrics(lyrics)] == expected_lines


def test_opening_line_is_the_first_with_text():
    assert get_opening_line("[ar:Kabir]\n[00:00]\n[00:04]first\n[00:08]second") == "first"


def test_lyrics_come_with_latin_letters(api):
    song = create_test_song(lyrics="[00:02.00]नमन")

    assert api.get(f"/songs/{song.id}/lyrics").json() == {
        "isTimed": True,
        "lines": [{"startSec": 2, "text": "नमन", "latinText": "naman"}],
    }


def test_song_without_lyrics_is_404(api):
    assert api.get(f"/songs/{create_test_song().id}/lyrics").status_code == 404
