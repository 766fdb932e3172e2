import numpy as np
import pytest
import torch
from torch.nn import functional

from recognizer.charset import CLASS_COUNT, encode_text
from recognizer.evaluation import Prediction, Score, compute_edit_distance, fit_temperature, score_predictions
from recognizer.lines import Line


def create_prediction(expected: list[str], actual: list[str]) -> Prediction:
    logits = 12.0 * functional.one_hot(torch.tensor([encode_text(text) for text in actual]), CLASS_COUNT)
    return Prediction(logits, [Line(np.zeros((48, 8), np.uint8), text) for text in expected])


@pytest.mark.parametrize(
    ("expected", "actual", "distance"),
    [("Muñoz", "Muñoz", 0), ("Muñoz", "Munoz", 1), ("9887", "987", 1), ("", "ab", 2), ("ab", "", 2)],
)
def test_edit_distance_counts_substitutions_deletions_and_insertions(expected: str, actual: str, distance: int) -> None:
    assert compute_edit_distance(expected, actual) == distance


def test_one_wrong_character_counts_against_characters_and_lines() -> None:
    prediction = create_prediction(expected=["12", "39"], actual=["12", "34"])
    assert score_predictions([prediction]) == Score(character_error_rate=0.25, line_accuracy=0.5)


def test_calibration_softens_an_overconfident_model() -> None:
    assert fit_temperature([create_prediction(expected=["12", "39"], actual=["12", "34"])]) > 1
