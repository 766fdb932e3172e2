from pathlib import Path

import numpy as np
import onnxruntime
import pytest
import torch

from recognizer.export import MODEL_FILE, export_model, load_model
from recognizer.model import Recognizer

TEMPERATURE = 1.5


@pytest.fixture(scope="module")
def model() -> Recognizer:
    torch.manual_seed(0)
    model = Recognizer().requires_grad_(False).eval()
    # These start at zero, which would hide their part of the graph.
    for tensor in (model.recurrent_head.output.weight, *model.buffers()):
        tensor.normal_(std=0.1)
    return model


@pytest.fixture(scope="module")
def model_path(model: Recognizer, tmp_path_factory: pytest.TempPathFactory) -> Path:
    output_directory = tmp_path_factory.mktemp("export")
    export_model(model, output_directory, TEMPERATURE)
    return output_directory / MODEL_FILE


@pytest.mark.parametrize(("batch_size", "width"), [(1, 8), (1, 37), (3, 400)])
def test_onnx_runtime_matches_pytorch(model: Recognizer, model_path: Path, batch_size: int, width: int) -> None:
    images = torch.rand(batch_size, 1, 48, width) * 2 - 1
    [actual] = onnxruntime.InferenceSession(model_path).run(None, {"images": images.numpy()})
    np.testing.assert_allclose(actual, (model(images) / TEMPERATURE).softmax(-1).numpy(), rtol=1e-4)


def test_an_exported_model_loads_as_a_checkpoint(model: Recognizer, model_path: Path) -> None:
    images = torch.rand(1, 1, 48, 80)
    torch.testing.assert_close(load_model(model_path)(images), model(images) / TEMPERATURE)


def test_an_exported_model_holds_no_source_paths(model_path: Path) -> None:
    assert b"model.py" not in model_path.read_bytes()
