from recognizer.charset import BLANK_CLASS, decode_frames, encode_text, normalize_label, restrict_text


def test_spanish_text_is_unchanged_by_normalization() -> None:
    text = "¿Ñuñoa o Maipú? N° 12, +56 9 $4.500"
    assert normalize_label(text) == text


def test_foreign_accents_and_typographic_quotes_map_into_the_character_set() -> None:
    assert normalize_label("l’ère  naïve") == "l'ére naive"


def test_characters_outside_an_alphabet_lose_their_accent_or_are_removed() -> None:
    assert restrict_text("año # 1", frozenset("ano1 ")) == "ano 1"


def test_decoding_keeps_a_repeated_digit_only_across_a_blank() -> None:
    [nine] = encode_text("9")
    assert decode_frames([nine, nine, BLANK_CLASS, nine]) == "99"
