"""The training distribution: which sources are drawn, how often, and what is held out for validation."""

import zlib
from collections import defaultdict
from dataclasses import dataclass
from enum import IntEnum
from random import Random

import numpy as np

from recognizer.bundle import Bundle
from recognizer.charset import restrict_text
from recognizer.lines import LINE_HEIGHT, Array, Line
from recognizer.synthesis.crop import crop_handwriting, crop_print, crop_real_line, frame_image, trim_image
from recognizer.synthesis.ink import Ink
from recognizer.synthesis.pen import render_pen_line
from recognizer.synthesis.pen_glyphs import create_alphabet
from recognizer.synthesis.printed import PrintRenderer
from recognizer.synthesis.scanned import extract_coverage, render_scanned_number
from recognizer.synthesis.text import TextGenerator
from recognizer.synthesis.typeset import load_typeface, typeset_handwriting

VALIDATION_PERCENT = 5
DIGIT_SOURCE = "swiss-digits"
MAX_TEXT_LENGTH = 64


class Medium(IntEnum):
    PRINT = 0
    SYNTHETIC_HANDWRITING = 1
    REAL_HANDWRITING = 2


@dataclass(frozen=True)
class Sample:
    coverage: Array
    text: str
    medium: Medium


def is_validation_group(group: str) -> bool:
    return zlib.crc32(group.encode()) % 100 < VALIDATION_PERCENT


class LineMixture:
    def __init__(self, bundle: Bundle, seed: int) -> None:
        self.random = Random(seed)
        self.fonts = dict(bundle.fonts)
        self.printer = PrintRenderer(self.fonts, self.random)
        alphabets = [create_alphabet(writer) for writer in bundle.pen_writers.values()]
        self.pen_alphabets, self.validation_alphabets = alphabets[1:-1], [alphabets[0], alphabets[-1]]
        self.real_lines: list[Line] = []
        self.pending_real_lines: list[Line] = []
        self.validation_lines: list[Line] = []
        self.digit_images: dict[str, list[Array]] = defaultdict(list)
        for line in bundle.real_lines:
            if line.group.startswith(DIGIT_SOURCE):
                self.digit_images[line.text].append(trim_image(extract_coverage(line.image)))
            elif is_validation_group(line.group):
                self.validation_lines.append(line)
            else:
                self.real_lines.append(line)
        foreign_words = sorted({word for line in self.real_lines for word in line.text.split() if "ß" not in word})
        self.texts = TextGenerator(bundle.word_counts, foreign_words, self.random)
        self.weight_by_source = {
            self.sample_real_line: 39,
            self.sample_pen_line: 30,
            self.sample_scanned_number: 5,
            self.sample_handwriting_font: 12,
            self.sample_print: 13.5,
            self.sample_blank: 0.5,
        }

    def select_shard(self, shard_index: int, shard_count: int) -> None:
        """Divides the real lines and the large font groups between processes, so that they repeat no work."""
        self.real_lines = self.real_lines[shard_index::shard_count] or self.real_lines
        for group in ("handwriting", "script", "print"):
            self.fonts[group] = self.fonts[group][shard_index::shard_count] or self.fonts[group]

    def sample_line(self) -> Sample:
        return self.random.choices(list(self.weight_by_source), list(self.weight_by_source.values()))[0]()

    def generate_text(self, rule_name: str) -> str:
        change_case = self.random.choices((str, str.upper, str.lower, str.capitalize), (68, 18, 8, 6))[0]
        return change_case(self.texts.generate_text(rule_name))[:MAX_TEXT_LENGTH]

    def frame_handwriting(self, ink: Ink) -> Sample:
        return Sample(crop_handwriting(ink, self.random), ink.text, Medium.SYNTHETIC_HANDWRITING)

    def frame_print(self, ink: Ink) -> Sample:
        return Sample(crop_print(ink, self.random), ink.text, Medium.PRINT)

    def sample_real_line(self) -> Sample:
        if not self.pending_real_lines:
            self.pending_real_lines = self.random.sample(self.real_lines, len(self.real_lines))
        line = self.pending_real_lines.pop()
        coverage = extract_coverage(line.image, flatten_paper=self.random.random() < 0.6)
        return Sample(crop_real_line(coverage, self.random), line.text, Medium.REAL_HANDWRITING)

    def sample_pen_line(self) -> Sample:
        text = self.generate_text("line")
        return self.frame_handwriting(render_pen_line(text, self.pen_alphabets, self.random))

    def sample_scanned_number(self) -> Sample:
        text = restrict_text(self.generate_text("number_line"), frozenset(self.pen_alphabets[0]) | {" "})
        return self.frame_handwriting(render_scanned_number(text, self.digit_images, self.pen_alphabets, self.random))

    def sample_handwriting_font(self) -> Sample:
        group = self.random.choices(("handwriting", "script", "capitals"), (66, 30, 4))[0]
        text = self.generate_text("line")
        if group == "capitals":
            text = text.upper()
        elif group == "script" and text.isupper():
            text = text.title()  # A run of ornate capitals is illegible.
        typeface = load_typeface(self.random.choice(self.fonts[group]))
        return self.frame_handwriting(typeset_handwriting(text, typeface, self.random))

    def sample_print(self) -> Sample:
        text = self.generate_text("printed_line")
        match self.random.choices(("print", "interface", "hinted", "dot_matrix", "chat"), (46, 24, 13, 5, 12))[0]:
            case "hinted":
                return self.frame_print(self.printer.render_hinted(text))
            case "dot_matrix":
                return self.frame_print(self.printer.render_dot_matrix(text))
            case "chat":
                return self.frame_print(self.printer.render_chat(text, self.texts.generate_text("time")))
            case font_group:
                return self.frame_print(self.printer.render_plain(text, font_group))

    def sample_blank(self) -> Sample:
        coverage = np.zeros((LINE_HEIGHT, self.random.randint(24, 200)), np.uint8)
        return Sample(frame_image(coverage, 0, self.random), "", Medium.SYNTHETIC_HANDWRITING)
