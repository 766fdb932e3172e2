"""Normalizes recorded pen strokes: the unit is the writer's x-height and each glyph starts at the origin."""

from dataclasses import dataclass

import cv2
import numpy as np

from recognizer.bundle import PenWriter, StrokeSample
from recognizer.charset import CHARACTERS
from recognizer.lines import Array

X_HEIGHT_LETTERS = "acemnorsuvwx"
SIMPLIFICATION_TOLERANCE = 0.012
MAX_SEGMENT_LENGTH = 0.4
# Symbols that the recordings lack, as straight strokes (x1, y1, x2, y2) in x-heights.
SYMBOL_STROKES: dict[str, list[tuple[float, float, float, float]]] = {
    "+": [(0, 0.45, 0.85, 0.45), (0.43, 0, 0.43, 0.9)],
    "/": [(0.65, 0, 0, 1.8)],
    "#": [(0.45, 0, 0.25, 1.5), (0.9, 0, 0.7, 1.5), (0.05, 0.5, 1.2, 0.5), (0, 1, 1.15, 1)],
    "=": [(0, 0, 0.85, 0), (0, 0.4, 0.85, 0.4)],
    "*": [(0, 0.15, 0.8, 0.65), (0, 0.65, 0.8, 0.15), (0.4, 0, 0.4, 0.8)],
    "_": [(0, 0, 1, 0)],
}


@dataclass(frozen=True)
class PenGlyph:
    """`points` concatenates the strokes; `stroke_lengths` gives the point count of each."""

    points: Array
    stroke_lengths: list[int]
    width: float
    height: float


type PenAlphabet = dict[str, list[PenGlyph]]


def simplify_stroke(points: Array) -> Array:
    """Drawing time is proportional to the point count."""
    return cv2.approxPolyDP(points.astype(np.float32), SIMPLIFICATION_TOLERANCE, closed=False)[:, 0]


def subdivide_stroke(points: Array) -> Array:
    """Halves long segments so that distortion can bend them, and repeats the last point so that dots are drawn."""
    starts, ends = points[:-1], points[1:]
    subdivided = np.stack((starts, (starts + ends) / 2), axis=1)
    is_long = np.linalg.norm(ends - starts, axis=1) > MAX_SEGMENT_LENGTH
    return np.concatenate((subdivided[np.column_stack((np.ones_like(is_long), is_long))], points[-1:], points[-1:]))


def create_glyph(strokes: StrokeSample, x_height: float) -> PenGlyph:
    polylines = [subdivide_stroke(simplify_stroke(stroke / x_height)) for stroke in strokes]
    points = np.concatenate(polylines).astype(np.float32)
    points -= points.min(axis=0)
    width, height = points.max(axis=0).tolist()
    return PenGlyph(points, [len(stroke) for stroke in polylines], width, max(height, 0.01))


def create_alphabet(writer: PenWriter) -> PenAlphabet:
    heights = [np.ptp(np.concatenate(sample)[:, 1]) for letter in X_HEIGHT_LETTERS for sample in writer[letter]]
    x_height = float(np.median(heights))
    alphabet = {
        character: [create_glyph(sample, x_height) for sample in samples]
        for character, samples in writer.items()
        if character in CHARACTERS
    }
    alphabet["°"] = [create_glyph(sample, 2.2 * x_height) for sample in writer["o"]]
    for character, segments in SYMBOL_STROKES.items():
        alphabet[character] = [create_glyph([np.reshape(ends, (2, 2)) for ends in segments], 1)]
    return alphabet
