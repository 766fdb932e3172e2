"""Frames ink as the text detector does: loose or tight margins, residual skew and parts of neighbouring lines."""

from random import Random

import cv2
import numpy as np

from recognizer.lines import LINE_HEIGHT, Array, resize_image
from recognizer.synthesis.ink import Ink

MIN_INK_COVERAGE = 50
NEIGHBOUR_PROBABILITY = 0.25
CELL_BORDER_PROBABILITY = 0.08


def shear_image(coverage: Array, slant: float, rise: float) -> Array:
    """Leans the letters right by `slant` (dx/dy) and lowers the line's right end by `rise` pixels."""
    height, width = coverage.shape
    matrix = np.array([[1, -slant, max(slant, 0) * height], [rise / width, 1, max(-rise, 0)]])
    return cv2.warpAffine(coverage, matrix, (width + int(abs(slant) * height) + 1, height + int(abs(rise)) + 1))


def trim_image(coverage: Array) -> Array:
    left, top, width, height = cv2.boundingRect((coverage > MIN_INK_COVERAGE).view(np.uint8))
    return coverage[top : top + height, left : left + width] if width else coverage


def paste_image(canvas: Array, coverage: Array, left: int, top: int) -> None:
    """Draws the part of `coverage` that falls inside `canvas`."""
    visible = coverage[max(-top, 0) :, max(-left, 0) :]
    region = canvas[max(top, 0) :, max(left, 0) :][: visible.shape[0], : visible.shape[1]]
    np.maximum(region, visible[: region.shape[0], : region.shape[1]], out=region)


def frame_image(coverage: Array, neighbour_overlap: float, random: Random) -> Array:
    """Centres `coverage` roughly in a 48 px crop. Neighbours reach at most `neighbour_overlap` pixels into its box."""
    height, width = coverage.shape
    left, right = (round(LINE_HEIGHT * random.triangular(0, 0.6, 0.2)) for _ in range(2))
    top = round((LINE_HEIGHT - height) * random.triangular(0, 1))
    canvas = np.zeros((LINE_HEIGHT, left + width + right), np.uint8)
    paste_image(canvas, coverage, left, top)
    for direction in (-1, 1):
        if random.random() < NEIGHBOUR_PROBABILITY:
            # At most 40% of a neighbour is visible. Mirroring keeps it from repeating the label.
            margin = top if direction < 0 else LINE_HEIGHT - top - height
            depth = round(min(margin + neighbour_overlap, 0.4 * height) * random.uniform(0.3, 1))
            neighbour_top = depth - height if direction < 0 else LINE_HEIGHT - depth
            paste_image(canvas, coverage[:, ::-1], left + round(random.gauss(0, width / 4)), neighbour_top)
    for margin, columns in ((left, canvas), (right, canvas[:, ::-1])):
        if margin > 4 and random.random() < CELL_BORDER_PROBABILITY:
            start = random.randrange(margin - 4)
            columns[:, start : start + random.randint(1, 3)] = random.randint(90, 255)
    return canvas


def crop_print(ink: Ink, random: Random) -> Array:
    coverage = trim_image(ink.coverage)
    scale = LINE_HEIGHT * random.triangular(0.45, 1.02, 0.75) / max(coverage.shape[0], 1.05 * ink.capital_height)
    stretch = random.lognormvariate(-0.02, 0.08) if random.random() < 0.85 else random.uniform(0.6, 1.3)
    coverage = resize_image(coverage, coverage.shape[1] * scale * stretch, coverage.shape[0] * scale)
    if random.random() < 0.3:
        free_height = max(LINE_HEIGHT - coverage.shape[0], 0)
        rise = min(free_height, 0.05 * coverage.shape[1]) * random.uniform(-0.7, 0.7)
        coverage = shear_image(coverage, random.gauss(0.01, 0.07), rise)
    return frame_image(coverage, -2, random)


def crop_handwriting(ink: Ink, random: Random) -> Array:
    rise = random.gauss(0, min(0.18 * ink.capital_height, 0.04 * ink.coverage.shape[1]))
    coverage = trim_image(shear_image(ink.coverage, random.gauss(0.03, 0.17), rise))
    scale = LINE_HEIGHT * random.triangular(0.52, 1.12, 0.85) / max(coverage.shape[0], 1.1 * ink.capital_height)
    stretch = random.lognormvariate(-0.03, 0.19)
    coverage = resize_image(coverage, coverage.shape[1] * scale * stretch, coverage.shape[0] * scale)
    return frame_image(coverage, 4, random)


def crop_real_line(coverage: Array, random: Random) -> Array:
    """Reframes an image that already has a margin."""
    rise = random.gauss(0, min(3, 0.03 * coverage.shape[1]))
    coverage = shear_image(coverage, random.gauss(0, 0.2), rise)
    scale = LINE_HEIGHT * random.triangular(0.66, 1.12, 1) / coverage.shape[0]
    stretch = random.lognormvariate(0, 0.18)
    coverage = resize_image(coverage, coverage.shape[1] * scale * stretch, coverage.shape[0] * scale)
    return frame_image(coverage, 12, random)
