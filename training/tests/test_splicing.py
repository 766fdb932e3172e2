from random import Random

import numpy as np

from recognizer.alignment import locate_characters
from recognizer.synthesis.splicing import AlignedLine, Splicer


def create_line() -> AlignedLine:
    """Three 10 px wide bars that stand for the letters of "ano"."""
    image = np.full((48, 60), 255, np.uint8)
    for left in (5, 25, 45):
        image[14:34, left : left + 10] = 0
    return AlignedLine(image, "ano", centres=np.array([6, 22, 50]))


def test_each_character_is_located_at_the_middle_of_its_frames() -> None:
    assert locate_characters(np.array([0, 7, 7, 0, 7, 9])).tolist() == [8, 18, 22]


def test_cuts_avoid_ink_when_the_centres_are_inexact() -> None:
    line = create_line()
    _, first_cut, second_cut, _ = line.find_cuts(255 - line.image)
    assert 15 <= first_cut < 25
    assert 35 <= second_cut < 45


def test_the_label_holds_only_what_the_writer_can_provide() -> None:
    assert Splicer([create_line()]).splice_text("Noah", Random(0)).text == "noa"


def test_a_missing_tilde_is_drawn_above_the_base_letter() -> None:
    splicer = Splicer([create_line()])
    plain, accented = (splicer.splice_text(text, Random(0)) for text in ("n", "ñ"))
    assert accented.text == "ñ"
    assert accented.coverage.sum() > plain.coverage.sum()
