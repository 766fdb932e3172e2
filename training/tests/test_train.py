from pathlib import Path

import pytest
import torch

from recognizer.batches import stack_samples
from recognizer.bundle import Bundle
from recognizer.export import load_model
from recognizer.model import Recognizer
from recognizer.optimizer import Optimizer, orthogonalize_matrices
from recognizer.step import EagerStep
from recognizer.synthesis.mixture import Medium, Sample
from recognizer.train import Trainer, TrainingOptions, get_rate_factor


@pytest.mark.parametrize(("progress", "expected"), [(0, 1), (0.5, 1), (0.75, 0.5), (1.1, 0)])
def test_the_learning_rate_is_constant_and_then_decays(progress: float, expected: float) -> None:
    assert get_rate_factor(progress, decay_fraction=0.5) == expected


def test_orthogonalization_brings_singular_values_close_to_one() -> None:
    torch.manual_seed(0)
    singular_values = torch.linalg.svdvals(orthogonalize_matrices(100 * torch.randn(2, 64, 16)))
    assert (singular_values - 1).abs().max() < 0.35


def test_repeated_steps_on_one_batch_reduce_its_loss(bundle: Bundle) -> None:
    torch.manual_seed(0)
    lines = [line.decode_line() for line in bundle.real_lines[-2:]]
    batch = stack_samples([Sample(255 - line.image, line.text, Medium.PRINT) for line in lines], 32)
    model = Recognizer()
    optimizer = Optimizer(model)
    optimizer.learning_rate.fill_(1e-3)
    step = EagerStep(model, optimizer)
    losses = [step.train_batch(batch) for _ in range(6)]
    assert losses[-1] < losses[0] / 2


def test_training_saves_the_trained_weights(bundle: Bundle, tmp_path: Path) -> None:
    options = TrainingOptions(minutes=0.001, batch_columns=600, worker_count=1, report_count=1, validation_count=2)
    model = Recognizer()
    initial_weight = model.head.weight.detach().clone()
    Trainer(model, bundle, options).train_model(tmp_path)
    assert not torch.equal(model.head.weight, initial_weight)
    assert torch.equal(load_model(tmp_path / "best.pt").head.weight, model.head.weight)
