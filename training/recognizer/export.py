"""ONNX export and import. The exported file keeps every parameter by name, so it is also a checkpoint."""

import json
from pathlib import Path

import onnx
import torch
from onnx import numpy_helper
from onnxscript import optimizer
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


def export_model(model: Recognizer, output_directory: Path, temperature: float = 1.0) -> None:
    """Writes the model, with its logits divided by `temperature`, and its character set."""
    exported = SoftmaxRecognizer().eval()
    exported.load_state_dict(model.state_dict())
    for parameter in exported.head.parameters():
        parameter.data /= temperature
    program = torch.onnx.export(
        exported,
        (torch.zeros(2, 1, LINE_HEIGHT, 160),),
        input_names=["images"],
        output_names=["probabilities"],
        dynamic_shapes=({0: "batch", 3: "width"},),
        opset_version=OPSET_VERSION,
        optimize=False,  # The full optimizer renames weights, after which training could not resume.
        verbose=False,
    )
    assert program is not None
    # Folding the transposition of a linear weight would rename it.
    optimizer.fold_constants(program.model, should_fold=lambda node: node.op_type != "Transpose")
    optimizer.remove_unused_nodes(program.model)
    model_proto = program.model_proto
    for node in model_proto.graph.node:
        node.ClearField("metadata_props")  # Stack traces with local file paths.
    output_directory.mkdir(parents=True, exist_ok=True)
    onnx.save(model_proto, output_directory / MODEL_FILE)
    characters = json.dumps(list(CHARACTERS), ensure_ascii=False, indent=2)
    (output_directory / CHARACTERS_FILE).write_text(characters + "\n", encoding="utf-8")


def load_model(path: Path) -> Recognizer:
    """Loads an exported .onnx model, a .pt checkpoint or the directory of the PP-OCRv4 base weights."""
    if path.is_dir():
        return load_pretrained(path)
    model = Recognizer()
    if path.suffix != ".onnx":
        model.load_state_dict(torch.load(path, map_location="cpu"))
        return model
    initializers = {tensor.name: tensor for tensor in onnx.load(path).graph.initializer}
    for name, tensor in model.state_dict().items():
        tensor.copy_(torch.tensor(numpy_helper.to_array(initializers[name])))
    return model
