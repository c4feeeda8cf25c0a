from manjira.search.sort_keys import MAX_SORT_KEY_LENGTH, build_sort_key


def test_scripts_interleave():
    titles = ["आरती", "Bhajan", "గోవింద", "hanuman", "முருகன்", "Śiva", "Tulsi"]

    sort_keys = [build_sort_key(title) for title in titles]

    assert sort_keys == sorted(set(sort_keys))


def test_numbers_sort_by_value():
    assert build_sort_key("Aarti Vol 2") < build_sort_key("Aarti Vol 10")


def test_punctuation_is_ignored():
    assert build_sort_key('"Om" - Shanti!') == build_sort_key("Om Shanti")


def test_length_is_bounded():
    assert len(build_sort_key("ॐ " * 100)) == MAX_SORT_KEY_LENGTH
