"""New text in a real writer's hand, joined from slices of that writer's lines.

The real lines are English, French and German; splicing gives their letter shapes Spanish contexts.
"""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from random import Random

import cv2
import numpy as np

from recognizer.charset import restrict_text, strip_accent
from recognizer.lines import Array, resize_image
from recognizer.synthesis.ink import Ink, Placement, merge_placements
from recognizer.synthesis.scanned import extract_coverage

X_HEIGHT = 20
CAPITAL_HEIGHT = 30
MAX_SLICE_LENGTH = 4
ACCENTED_LETTERS = "áéíóúñ"
RELATIVE_WIDTHS = {**dict.fromkeys("iljI1.,:;'!()", 0.55), **dict.fromkeys("mwMW", 1.5)}
# The cost of moving a cut by a whole character pitch, in fully inked pixels.
CUT_DISTANCE_COST = 14


@dataclass(frozen=True)
class AlignedLine:
    """A real line with the column of each character's centre."""

    image: Array
    text: str
    centres: Array

    def find_cuts(self, coverage: Array) -> Array:
        """Returns len(text) + 1 columns: the line's ends, and the least inked column between each two characters."""
        widths = np.array([RELATIVE_WIDTHS.get(character, 1) for character in self.text])
        pitches = np.diff(self.centres)
        expected = self.centres[:-1] + pitches * widths[:-1] / (widths[:-1] + widths[1:])
        distances = (np.arange(coverage.shape[1]) - expected[:, None]) / np.median(pitches)
        costs = coverage.sum(axis=0) / 255 + CUT_DISTANCE_COST * distances**2
        return np.concatenate(([0], np.sort(costs.argmin(axis=1)), [coverage.shape[1]]))

    @cached_property
    def layout(self) -> tuple[Array, list[int], int]:
        """The coverage at a common letter size, its cut columns and its baseline row."""
        coverage = extract_coverage(self.image)
        rows = np.arange(coverage.shape[0])
        density = np.square(coverage.mean(axis=1)) * np.hanning(len(rows)) ** 0.5 + 1e-6
        centre = np.average(rows, weights=density)
        # A uniform band's height is sqrt(12) standard deviations.
        body_height = max(float(np.sqrt(12 * np.average((rows - centre) ** 2, weights=density))), 10)
        is_lowercase = 3 * sum(map(str.islower, self.text)) > len(self.text)
        scale = (X_HEIGHT if is_lowercase else CAPITAL_HEIGHT) / body_height
        scaled = resize_image(coverage, coverage.shape[1] * scale, coverage.shape[0] * scale)
        cuts = (self.find_cuts(coverage) * scale).astype(int).tolist()
        return scaled, cuts, round((centre + body_height / 2) * scale)


def draw_accent(letter: str, placement: Placement, random: Random) -> Placement:
    coverage, left, top = placement
    ink_top = top + int((coverage > 128).any(axis=1).argmax())
    tilde = [(1, 7), (5, random.randint(4, 6)), (9, 7), (14, random.randint(4, 7))]
    acute = [(6, 9), (random.randint(8, 13), random.randint(1, 4))]
    canvas = np.zeros((11, 16), np.uint8)
    cv2.polylines(
        canvas, [np.array(tilde if letter == "ñ" else acute)], False, (200,), random.randint(1, 2), cv2.LINE_AA
    )
    accent_top = max(ink_top, -X_HEIGHT - 2) - random.randint(9, 13)
    return cv2.blur(canvas, (2, 2)), left + (coverage.shape[1] - canvas.shape[1]) // 2, accent_top


class Splicer:
    """Splices the lines of one writer."""

    def __init__(self, lines: Sequence[AlignedLine]) -> None:
        self.lines = lines
        self.words = [word for line in lines for word in line.text.split()]
        characters = frozenset(" ".join(self.words))
        self.alphabet = characters | {letter for letter in ACCENTED_LETTERS if strip_accent(letter) in characters}

    @cached_property
    def occurrences(self) -> dict[str, list[tuple[AlignedLine, int]]]:
        """The line and start index of every word and short substring."""
        occurrences = defaultdict(list)
        for line in self.lines:
            for word in re.finditer(r"\S+", line.text):
                occurrences[word[0]].append((line, word.start()))
                for start in range(*word.span()):
                    for end in range(start + 1, min(start + MAX_SLICE_LENGTH, word.end()) + 1):
                        occurrences[line.text[start:end]].append((line, start))
        return dict(occurrences)

    def adapt_text(self, text: str) -> str:
        """Changes the case of, or removes, the characters that this writer never wrote."""
        recased = "".join(character if character in self.alphabet else character.swapcase() for character in text)
        return restrict_text(recased, self.alphabet) or self.words[0]

    def splice_text(self, text: str, random: Random) -> Ink:
        text = self.adapt_text(text)
        placements: list[Placement] = []
        cursor = 0
        word_gap = X_HEIGHT * random.uniform(0.45, 1.2)
        for remainder in text.split():
            while remainder:
                prefixes = (remainder[:length] for length in range(len(remainder), 0, -1))
                prefix = next((prefix for prefix in prefixes if prefix in self.occurrences), strip_accent(remainder[0]))
                line, start = random.choice(self.occurrences[prefix])
                coverage, cuts, baseline = line.layout
                left, right = cuts[start], cuts[start + len(prefix)]
                placements.append((coverage[:, left : right + 1], cursor, -baseline))
                if not remainder.startswith(prefix):
                    placements.append(draw_accent(remainder[0], placements[-1], random))
                cursor += right - left
                remainder = remainder[len(prefix) :]
            cursor += round(word_gap * random.uniform(0.8, 1.3))
        return Ink(merge_placements(placements), text, CAPITAL_HEIGHT)
