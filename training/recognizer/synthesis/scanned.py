"""Ink taken from photographs and scans of real handwriting."""

from collections.abc import Mapping, Sequence
from random import Random

import cv2
import numpy as np

from recognizer.lines import Array, resize_image
from recognizer.synthesis.crop import trim_image
from recognizer.synthesis.ink import Ink, Placement, merge_placements, sample_gaps
from recognizer.synthesis.pen import MARK_METRICS, PenStyle, draw_strokes
from recognizer.synthesis.pen_glyphs import PenAlphabet

PAPER_KERNEL = np.ones((15, 15), np.uint8)
MIN_CONTRAST = 20
DIGIT_HEIGHT = 42
X_HEIGHT = 26


def extract_coverage(image: Array, flatten_paper: bool = True) -> Array:
    """Converts a gray image to ink coverage. Ruling and grain remain, and so do shadows unless `flatten_paper`."""
    darkness = cv2.morphologyEx(image, cv2.MORPH_BLACKHAT, PAPER_KERNEL) if flatten_paper else 255 - image
    paper_level = int(np.median(darkness[::3, ::3]))
    gain = 255 / max(int(darkness.max()) - paper_level, MIN_CONTRAST)
    return cv2.addWeighted(darkness, gain, darkness, 0, -gain * paper_level)


def render_scanned_number(
    text: str, digit_images: Mapping[str, Sequence[Array]], alphabets: Sequence[PenAlphabet], random: Random
) -> Ink:
    """Composes scanned digits, with pen strokes for the other characters of `text`."""
    style = PenStyle(alphabets, random)
    stretch = random.uniform(0.7, 1.1)
    placements: list[Placement] = []
    cursor = 0.0
    for character, gap in zip(text, sample_gaps(text, random), strict=True):
        if character in digit_images:
            coverage = random.choice(digit_images[character])
            scale = DIGIT_HEIGHT * random.lognormvariate(0, 0.08) / coverage.shape[0]
            coverage = resize_image(coverage, coverage.shape[1] * scale * stretch, coverage.shape[0] * scale)
        elif character != " ":
            glyph = style.select_glyph(character)
            points, _ = style.place_glyph(character, glyph, 0)
            coverage = trim_image(draw_strokes(points * X_HEIGHT, glyph.stroke_lengths, 2))
        else:
            coverage = np.zeros((1, 1), np.uint8)
        height, width = coverage.shape
        centre = MARK_METRICS[character][0] * X_HEIGHT if character in MARK_METRICS else height / 2
        placements.append((coverage, round(cursor), round(random.gauss(-centre - height / 2, 2))))
        cursor += width + gap * X_HEIGHT
    return Ink(merge_placements(placements), text, DIGIT_HEIGHT)
