from pathlib import Path

import pytest
import torch

from recognizer.bundle import Bundle
from recognizer.export import load_model
from recognizer.model import Recognizer
from recognizer.optimizer import Optimizer
from recognizer.train import Trainer, TrainingOptions, get_rate_factor


@pytest.mark.parametrize(("progress", "expected"), [(0, 1), (0.5, 1), (0.75, 0.5), (1.1, 0)])
def test_the_learning_rate_is_constant_and_then_decays(progress: float, expected: float) -> None:
    assert get_rate_factor(progress, decay_fraction=0.5) == expected


def test_the_optimizer_solves_an_ill_conditioned_regression() -> None:
    torch.manual_seed(0)
    inputs = torch.randn(64, 8) + 5
    expected = inputs @ torch.randn(8, 4)
    weight = torch.randn(8, 4, requires_grad=True)
    optimizer = Optimizer({weight: 1})
    for step_index in range(300):
        torch.autograd.backward((inputs @ weight - expected).square().mean())
        optimizer.apply_gradients(0.2 * (1 - step_index / 300))
    torch.testing.assert_close(inputs @ weight, expected, atol=0.05, rtol=0)


def test_training_saves_the_trained_weights(bundle: Bundle, tmp_path: Path) -> None:
    options = TrainingOptions(
        minutes=0.001, batch_columns=600, decay_fraction=0, process_count=1, report_count=1, validation_count=2
    )
    model = Recognizer()
    initial_weight = model.head.weight.detach().clone()
    Trainer(model, bundle, options).train_model(tmp_path)
    assert not torch.equal(model.head.weight, initial_weight)
    assert torch.equal(load_model(tmp_path / "best.pt").head.weight, model.head.weight)
