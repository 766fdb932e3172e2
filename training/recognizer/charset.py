"""The recognizer's character set and the conversions between text and CTC classes."""

import string
import unicodedata
from collections.abc import Iterable
from itertools import groupby

BLANK_CLASS = 0
SYMBOLS = "!\"#$%&'()*+,-./:;<=>?@[]_~¿¡°±×€£≤≥µ•"
CHARACTERS = " " + string.digits + string.ascii_letters + "áéíóúüñÁÉÍÓÚÜÑäößç" + SYMBOLS
CLASS_COUNT = len(CHARACTERS) + 1

_CLASS_BY_CHARACTER = {character: index + 1 for index, character in enumerate(CHARACTERS)}
# Spanish has one accent, which people slant either way, so grave and circumflex accents count as acute.
_EQUIVALENTS = str.maketrans("àèìòùâêîôûÀÈÂ’«»–—º", 'áéíóúáéíóúÁÉÁ\'""--°')


def strip_accent(character: str) -> str:
    return unicodedata.normalize("NFKD", character)[0]


def restrict_text(text: str, alphabet: frozenset[str]) -> str:
    """Replaces each character outside `alphabet` with its base letter, or removes it."""
    if not alphabet.issuperset(text):
        candidates = (character if character in alphabet else strip_accent(character) for character in text)
        text = "".join(character for character in candidates if character in alphabet)
    return " ".join(text.split())


def normalize_label(text: str) -> str:
    return restrict_text(text.translate(_EQUIVALENTS).replace("œ", "oe"), frozenset(CHARACTERS))


def encode_text(text: str) -> list[int]:
    return [_CLASS_BY_CHARACTER[character] for character in text]


def decode_frames(frame_classes: Iterable[int]) -> str:
    """Greedy CTC decoding: merges repeated classes, then removes blanks."""
    return "".join(CHARACTERS[index - 1] for index, _ in groupby(frame_classes) if index != BLANK_CLASS)
