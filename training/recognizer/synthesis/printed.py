"""Printed lines as they appear in chats, spreadsheets, documents and receipts."""

import io
from random import Random

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from recognizer.bundle import FontFile
from recognizer.lines import Array, resize_image
from recognizer.synthesis.ink import Ink, merge_placements
from recognizer.synthesis.typeset import FONT_SIZE, REGULAR_WEIGHT, convert_to_dots, load_typeface, typeset_print

EMOJI_BITMAP_SIZE = 109
HINTED_SIZES = (11, 12, 13, 15, 18)
DOT_MATRIX_SIZES = (12, 14)


def render_emoji(font_file: FontFile) -> list[Array]:
    """Returns each emoji's coverage on a light background and on a dark one."""
    font = ImageFont.truetype(io.BytesIO(font_file.content), EMOJI_BITMAP_SIZE)
    coverages = []
    for character in sorted(font_file.alphabet):
        for background in (0, 255):
            image = Image.new("RGB", (136, 128), (background,) * 3)
            ImageDraw.Draw(image).text((0, 0), character, font=font, embedded_color=True)
            coverages.append(np.abs(np.asarray(image.convert("L"), np.int16) - background).astype(np.uint8))
    return coverages


def draw_ticks(random: Random) -> Array:
    tick = np.array([(3, 19), (11, 28), (random.randint(22, 32), 3)])
    offsets = (0, random.randint(12, 30))[: random.choice((1, 2, 2))]
    canvas = np.zeros((32, 36 + offsets[-1]), np.uint8)
    polylines = [tick + np.array((offset, 0)) for offset in offsets]
    return cv2.polylines(canvas, polylines, False, (random.randint(110, 255),), random.randint(2, 4), cv2.LINE_AA)


def join_inks(left: Ink, right: Ink, gap: float, right_drop: float) -> Ink:
    """Places `right` after `left`, with its centre `right_drop` pixels lower."""
    top = (left.coverage.shape[0] - right.coverage.shape[0]) / 2 + right_drop
    placements = [(left.coverage, 0, 0), (right.coverage, round(left.coverage.shape[1] + gap), round(top))]
    return Ink(merge_placements(placements), f"{left.text} {right.text}".strip(), left.capital_height)


def scale_to_height(coverage: Array, height: float) -> Array:
    return resize_image(coverage, coverage.shape[1] * height / coverage.shape[0], height)


class PrintRenderer:
    def __init__(self, fonts: dict[str, list[FontFile]], random: Random) -> None:
        self.fonts = fonts
        self.random = random
        self.emoji = [coverage for font_file in fonts["emoji"] for coverage in render_emoji(font_file)]

    def render_plain(self, text: str, font_group: str) -> Ink:
        font_file = self.random.choice(self.fonts[font_group])
        weight = 650 if font_file.axes and self.random.random() < 0.3 else REGULAR_WEIGHT
        return typeset_print(text, load_typeface(font_file, FONT_SIZE, weight), self.random)

    def render_hinted(self, text: str) -> Ink:
        typeface = load_typeface(self.random.choice(self.fonts["interface"]), self.random.choice(HINTED_SIZES))
        return typeset_print(text, typeface, self.random)

    def render_dot_matrix(self, text: str) -> Ink:
        font_file = self.random.choice(self.fonts["interface"])
        typeface = load_typeface(font_file, self.random.choice(DOT_MATRIX_SIZES), mode="1")
        return convert_to_dots(typeset_print(text, typeface, self.random), self.random)

    def render_chat(self, text: str, timestamp: str) -> Ink:
        """Adds an emoji, a timestamp or delivery ticks. Only the timestamp is transcribed."""
        random = self.random
        ink = self.render_plain(text, "interface")
        unit = ink.capital_height
        if self.emoji and random.random() < 0.5:
            emoji = scale_to_height(random.choice(self.emoji), unit * random.uniform(1.3, 1.8))
            icon = Ink(np.tile(emoji, random.choice((1, 1, 1, 2))), "", unit)
            left, right = (ink, icon) if random.random() < 0.7 else (icon, ink)
            ink = join_inks(left, right, unit * random.uniform(0, 0.5), 0)
        if random.random() < 0.5:
            time = self.render_plain(timestamp, "interface")
            coverage = scale_to_height(time.coverage, time.coverage.shape[0] * random.uniform(0.62, 0.8))
            faded = Ink((coverage * random.uniform(0.45, 0.9)).astype(np.uint8), time.text, unit)
            ink = join_inks(ink, faded, unit * random.uniform(0.5, 1.6), unit * random.uniform(0.1, 0.55))
        if random.random() < 0.35:
            ticks = Ink(scale_to_height(draw_ticks(random), unit * random.uniform(0.6, 1.1)), "", unit)
            ink = join_inks(ink, ticks, unit * random.uniform(0.2, 0.5), unit * random.uniform(0, 0.3))
        return ink
