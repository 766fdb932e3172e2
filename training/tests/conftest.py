"""A miniature bundle, built from Pillow's default font and generated strokes."""

import string

import numpy as np
import pytest
import torch
from PIL import Image, ImageDraw, ImageFont

from recognizer.bundle import Bundle, FontFile
from recognizer.lines import LINE_HEIGHT, Line

FONT_GROUPS = ("handwriting", "script", "capitals", "interface", "print", "validation_handwriting", "validation_print")
WORD_LISTS = ("spanish-words", "given-names", "surnames", "street-names", "comunas")

torch.set_num_threads(1)


def draw_line(text: str, group: str) -> Line:
    image = Image.new("L", (24 * len(text) + 8, LINE_HEIGHT), 230)
    ImageDraw.Draw(image).text((4, 4), text, 20, font_size=32)
    return Line(np.asarray(image), text, group)


@pytest.fixture(scope="session")
def bundle() -> Bundle:
    font = ImageFont.load_default(32)
    assert isinstance(font, ImageFont.FreeTypeFont)
    characters = string.ascii_letters + string.digits + ".,:-"
    font_file = FontFile("default", font.font_bytes, frozenset(characters + " "))
    generator = np.random.default_rng(0)
    lines = [
        draw_line("trained words", "pages:1"),
        draw_line("heldout", "pages:76"),
        *(draw_line(digit, "swiss-digits:1") for digit in string.digits),
    ]
    return Bundle(
        real_lines=lines,
        pen_writers={
            name: {character: [[generator.integers(0, 500, (6, 2))]] for character in characters} for name in "abc"
        },
        fonts={"emoji": [], **{group: [font_file] for group in FONT_GROUPS}},
        word_counts={name: {"Peñalolén": 3, "casa": 5} for name in WORD_LISTS},
    )
