"""Locates the characters of real training lines with a partly trained model, so that they can be spliced."""

from collections import defaultdict
from collections.abc import Sequence

import numpy as np

from recognizer.charset import BLANK_CLASS, decode_frames
from recognizer.evaluation import predict_lines
from recognizer.lines import Array, Line
from recognizer.model import FRAME_STRIDE, Recognizer
from recognizer.synthesis.splicing import AlignedLine, Splicer

MIN_LINE_LENGTH = 3
MIN_ALPHABET_SIZE = 24
CENTRE_OFFSET = 0


def locate_characters(frame_classes: Array) -> Array:
    """Returns the pixel column in the middle of each non-blank run of frames."""
    edges = np.flatnonzero(np.diff(frame_classes, prepend=-1, append=-1))
    centres: Array = (edges[:-1] + edges[1:]) * FRAME_STRIDE / 2 + CENTRE_OFFSET
    return centres.compress(frame_classes[edges[:-1]] != BLANK_CLASS)


def create_splicers(model: Recognizer, lines: Sequence[Line]) -> list[Splicer]:
    """Uses the lines that `model` reads exactly, from the writers for whom they cover most of the alphabet."""
    lines_by_group = defaultdict(list)
    for prediction in predict_lines(model, lines):
        for line, frame_classes in zip(prediction.lines, prediction.logits.argmax(-1).cpu().numpy(), strict=True):
            if len(line.text) >= MIN_LINE_LENGTH and decode_frames(frame_classes.tolist()) == line.text:
                lines_by_group[line.group].append(AlignedLine(line.image, line.text, locate_characters(frame_classes)))
    splicers = map(Splicer, lines_by_group.values())
    return [splicer for splicer in splicers if len(splicer.alphabet) >= MIN_ALPHABET_SIZE]
