"""Rendered text before cropping, and the letter spacing that all handwriting renderers share."""

from collections.abc import Sequence
from dataclasses import dataclass
from random import Random

import numpy as np

from recognizer.lines import Array

type Placement = tuple[Array, int, int]


@dataclass(frozen=True)
class Ink:
    coverage: Array
    text: str
    capital_height: float


def merge_placements(placements: Sequence[Placement]) -> Array:
    """Draws (coverage, left, top) items on the smallest canvas that holds them all."""
    if not placements:
        return np.zeros((1, 1), np.uint8)
    min_x = min(left for _, left, _ in placements)
    min_y = min(top for _, _, top in placements)
    width = max(left + coverage.shape[1] for coverage, left, _ in placements) - min_x
    height = max(top + coverage.shape[0] for coverage, _, top in placements) - min_y
    canvas = np.zeros((height, width), np.uint8)
    for coverage, left, top in placements:
        row, column = top - min_y, left - min_x
        region = canvas[row : row + coverage.shape[0], column : column + coverage.shape[1]]
        np.maximum(region, coverage, out=region)
    return canvas


def sample_gaps(text: str, random: Random) -> list[float]:
    """Returns the gap after each handwritten character, in x-heights. Word gaps grow with letter gaps."""
    letter_gap = random.uniform(0.3, 0.75) if random.random() < 0.12 else random.uniform(-0.05, 0.35)
    word_gap = random.uniform(0.4, 1.3) + max(letter_gap, 0)
    jitter = random.uniform(0.02, 0.1)
    return [
        word_gap * random.uniform(0.8, 1.3 if random.random() < 0.95 else 3)
        if character == " "
        else random.gauss(letter_gap, jitter) + (0.15 if character in ".,:" or following in ".,:" else 0)
        for character, following in zip(text, text[1:] + " ", strict=False)
    ]
