"""Greedy-decoding error rates and probability calibration."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import batched

import torch
from torch import Tensor
from torch.nn import functional
from torch.nn.utils.rnn import pad_sequence

from recognizer.charset import decode_frames, encode_text, normalize_label
from recognizer.lines import LINE_HEIGHT, Line
from recognizer.model import Recognizer

BATCH_SIZE = 2
TEMPERATURES = [step / 20 for step in range(16, 41)]


@dataclass(frozen=True)
class Prediction:
    """The logits of one batch, with each row's line."""

    logits: Tensor
    lines: Sequence[Line]


@dataclass(frozen=True)
class Score:
    """Case, accents and punctuation count. `line_accuracy` ignores spaces."""

    character_error_rate: float
    line_accuracy: float

    def __str__(self) -> str:
        return f"CER {self.character_error_rate:.2%}, lines {self.line_accuracy:.1%}"


def compute_loss(log_probabilities: Tensor, labels: Tensor) -> Tensor:
    """Returns the CTC loss per frame. Padding frames count too, so the model learns to leave them blank."""
    batch_size, frame_count, _ = log_probabilities.shape
    frame_counts, label_lengths = torch.full((batch_size,), frame_count), labels.count_nonzero(dim=1).cpu()
    loss = functional.ctc_loss(
        log_probabilities.transpose(0, 1), labels, frame_counts, label_lengths, reduction="sum", zero_infinity=True
    )
    return loss / (batch_size * frame_count)


def compute_edit_distance(expected: str, actual: str) -> int:
    if expected == actual:
        return 0
    distances = list(range(len(actual) + 1))
    for row, expected_character in enumerate(expected, 1):
        previous, distances = distances, [row]
        for column, actual_character in enumerate(actual):
            substitution = previous[column] + (expected_character != actual_character)
            distances.append(min(substitution, previous[column + 1] + 1, distances[column] + 1))
    return distances[-1]


@torch.no_grad()
def predict_lines(model: Recognizer, lines: Sequence[Line]) -> list[Prediction]:
    model.eval()
    predictions = []
    for batch in batched(sorted(lines, key=lambda line: line.image.shape[1]), BATCH_SIZE):
        images = torch.zeros(len(batch), 1, LINE_HEIGHT, batch[-1].image.shape[1])
        for image, line in zip(images.numpy(), batch, strict=True):
            image[0, :, : line.image.shape[1]] = line.image / 127.5 - 1
        logits = model(images.to(model.head.weight.device))
        predictions.append(Prediction(logits, batch))
    return predictions


def score_predictions(predictions: Sequence[Prediction]) -> Score:
    pairs = [
        (normalize_label(line.text), decode_frames(frame_classes).strip())
        for prediction in predictions
        for line, frame_classes in zip(prediction.lines, prediction.logits.argmax(-1).tolist(), strict=True)
    ]
    error_count = sum(compute_edit_distance(expected, actual) for expected, actual in pairs)
    match_count = sum(expected.replace(" ", "") == actual.replace(" ", "") for expected, actual in pairs)
    return Score(error_count / sum(len(expected) for expected, _ in pairs), match_count / len(pairs))


def fit_temperature(predictions: Sequence[Prediction]) -> float:
    """Returns the softmax temperature under which the expected texts are most likely."""
    losses = dict.fromkeys(TEMPERATURES, 0.0)
    for prediction in predictions:
        logits = prediction.logits
        labels = pad_sequence([torch.tensor(encode_text(line.text)) for line in prediction.lines], batch_first=True)
        for temperature in TEMPERATURES:
            frame_loss = compute_loss((logits / temperature).log_softmax(-1), labels.long().to(logits.device))
            losses[temperature] += frame_loss.item() * logits.shape[0] * logits.shape[1]
    return min(TEMPERATURES, key=losses.__getitem__)
