"""ONNX export and import. The exported file keeps every parameter by name, so it is also a checkpoint."""

import json
from pathlib import Path

import onnx
import torch
from onnx import numpy_helper
from torch import Tensor

from recognizer.charset import CHARACTERS
from recognizer.lines import LINE_HEIGHT
from recognizer.model import Recognizer
from recognizer.pretrained import load_pretrained

MODEL_FILE = "recognizer.onnx"
CHARACTERS_FILE = "characters.json"
OPSET_VERSION = 18


class SoftmaxRecognizer(Recognizer):
    def forward(self, images: Tensor) -> Tensor:
        return super().forward(images).softmax(-1)


def write_onnx_file(model: SoftmaxRecognizer, path: Path) -> None:
    torch.onnx.export(
        model,
        (torch.zeros(1, 1, LINE_HEIGHT, 160),),
        path,
        input_names=["images"],
        output_names=["probabilities"],
        dynamic_axes={"images": {0: "batch", 3: "width"}, "probabilities": {0: "batch", 1: "frames"}},
        opset_version=OPSET_VERSION,
        dynamo=False,  # torch.export cannot trace an LSTM over a dynamic length.
        # Folding and deduplication rename weights, after which training could not resume.
        do_constant_folding=False,
        keep_initializers_as_inputs=True,
    )
    model_proto = onnx.load(path)
    del model_proto.graph.input[1:]  # ONNX Runtime does not optimize weights that are also inputs.
    onnx.save(model_proto, path)


def export_model(model: Recognizer, output_directory: Path, temperature: float = 1.0) -> None:
    """Writes the model, with its logits divided by `temperature`, and its character set."""
    exported = SoftmaxRecognizer().eval()
    exported.load_state_dict(model.state_dict())
    for parameter in (*exported.head.parameters(), exported.recurrent_head.output.weight):
        parameter.data /= temperature
    output_directory.mkdir(parents=True, exist_ok=True)
    write_onnx_file(exported, output_directory / MODEL_FILE)
    characters = json.dumps(list(CHARACTERS), ensure_ascii=False, indent=2)
    (output_directory / CHARACTERS_FILE).write_text(characters + "\n", encoding="utf-8")


def load_model(path: Path) -> Recognizer:
    """Loads an exported .onnx model, a .pt checkpoint or the directory of the base weights, in evaluation mode."""
    if path.is_dir():
        return load_pretrained(path).eval()
    model = Recognizer().eval()
    if path.suffix != ".onnx":
        model.load_state_dict(torch.load(path, map_location="cpu"))
        return model
    initializers = {tensor.name: tensor for tensor in onnx.load(path).graph.initializer}
    for name, tensor in model.state_dict().items():
        tensor.copy_(torch.tensor(numpy_helper.to_array(initializers[name])))
    return model
