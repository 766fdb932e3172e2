"""Command line: python -m recognizer COMMAND."""

from argparse import ArgumentParser, Namespace
from collections.abc import Callable
from dataclasses import fields
from pathlib import Path

import torch

from recognizer.bundle import create_bundle, load_bundle, save_bundle
from recognizer.evaluation import fit_temperature, predict_lines, score_predictions
from recognizer.export import export_model, load_model
from recognizer.lines import read_lines, write_lines
from recognizer.synthesis.mixture import LineMixture
from recognizer.train import Trainer, TrainingOptions, select_device
from recognizer.validation import create_validation_sets, render_printed_test_line, synthesize_lines


def run_pack(arguments: Namespace) -> None:
    """Packs the training data and fonts into one bundle file."""
    save_bundle(create_bundle(arguments.data_directory, arguments.fonts_directory), arguments.bundle)


def run_synthesize(arguments: Namespace) -> None:
    """Writes augmented training lines, or with --printed-test the printed test set, with a labels.tsv."""
    bundle = load_bundle(arguments.bundle)
    mixture = LineMixture(bundle, arguments.seed)
    torch.manual_seed(arguments.seed)
    if arguments.printed_test:
        font_files = mixture.random.choices(bundle.fonts["test_print"], k=arguments.count)
        lines = [
            render_printed_test_line(mixture.generate_text("spanish_line"), font_file, mixture.random)
            for font_file in font_files
        ]
    else:
        lines = synthesize_lines(mixture.sample_line, arguments.count)
    write_lines(lines, arguments.output_directory)


def run_train(arguments: Namespace) -> None:
    """Continues from a .pt or .onnx model, or starts from the directory of the PP-OCRv4 weights."""
    options = TrainingOptions(**{field.name: getattr(arguments, field.name) for field in fields(TrainingOptions)})
    Trainer(load_model(arguments.model), load_bundle(arguments.bundle), options).train_model(arguments.output_directory)


def run_evaluate(arguments: Namespace) -> None:
    """Scores a .pt or .onnx model on a directory of 48 px lines with a labels.tsv."""
    model = load_model(arguments.model).to(select_device())
    print(score_predictions(predict_lines(model, read_lines(arguments.lines_directory))))


def run_export(arguments: Namespace) -> None:
    """Calibrates a model on the validation sets and writes recognizer.onnx and characters.json."""
    bundle, device = load_bundle(arguments.bundle), select_device()
    model = load_model(arguments.model).to(device)
    sets = create_validation_sets(bundle, LineMixture(bundle, 0), TrainingOptions.validation_count)
    temperature = fit_temperature(predict_lines(model, [line for lines in sets.values() for line in lines]))
    print(f"softmax temperature {temperature}")
    export_model(model, arguments.output_directory, temperature)


def create_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="python -m recognizer")
    commands = parser.add_subparsers(required=True)

    def add_command(name: str, handler: Callable[[Namespace], None], *path_names: str) -> ArgumentParser:
        command = commands.add_parser(name, help=handler.__doc__, description=handler.__doc__)
        command.set_defaults(handler=handler)
        for path_name in path_names:
            command.add_argument(path_name, type=Path)
        return command

    add_command("pack", run_pack, "data_directory", "fonts_directory", "bundle")
    synthesize = add_command("synthesize", run_synthesize, "bundle", "output_directory")
    synthesize.add_argument("--count", type=int, default=200)
    synthesize.add_argument("--seed", type=int, default=1)
    synthesize.add_argument("--printed-test", action="store_true")
    train = add_command("train", run_train, "bundle", "model", "output_directory")
    for field in fields(TrainingOptions):
        option = "--" + field.name.replace("_", "-")
        train.add_argument(option, type=type(field.default), default=field.default, help="default: %(default)s")
    add_command("evaluate", run_evaluate, "model", "lines_directory")
    add_command("export", run_export, "bundle", "model", "output_directory")
    return parser


if __name__ == "__main__":
    parsed_arguments = create_parser().parse_args()
    parsed_arguments.handler(parsed_arguments)
