"""The training loop. Its schedule follows the clock, so a run ends on time on any hardware."""

import math
import multiprocessing
import time
from dataclasses import dataclass
from pathlib import Path
from statistics import fmean

import cv2
import torch
from torch import Tensor, nn

from recognizer.augmentation import augment_batch
from recognizer.batches import Batch, generate_batches
from recognizer.bundle import Bundle
from recognizer.evaluation import compute_loss, predict_lines, score_predictions
from recognizer.model import Recognizer
from recognizer.optimizer import Optimizer
from recognizer.synthesis.mixture import LineMixture
from recognizer.validation import create_validation_sets

WARMUP_STEPS = 20
BATCHES_PER_STEP = 4
EARLY_BLOCK_COUNT = 4
MIN_PARAMETER_SCALE = 0.01
RECURRENT_PARAMETER_SCALE = 0.25


@dataclass(frozen=True)
class TrainingOptions:
    minutes: float = 60.0
    learning_rate: float = 3e-3
    decay_fraction: float = 0.9
    batch_columns: int = 2200
    process_count: int = 4
    report_count: int = 3
    validation_count: int = 100
    seed: int = 1


def select_device() -> torch.device:
    return torch.device("cuda" if torch.cuda.is_available() else "cpu")


def get_rate_factor(progress: float, decay_fraction: float) -> float:
    """Constant, then linear to zero over the last `decay_fraction` of the run."""
    remaining = max(1 - progress, 0)
    return remaining / decay_fraction if remaining < decay_fraction else 1.0


def get_expensive_layers(model: Recognizer) -> nn.ModuleList:
    """The first blocks and the depthwise kernels hold few parameters but take half of a CPU's backward pass."""
    depthwise = [module for module in model.modules() if isinstance(module, nn.Conv2d) and module.groups > 1]
    return nn.ModuleList((model.stem, model.blocks[:EARLY_BLOCK_COUNT], *depthwise))


def get_parameter_scales(model: Recognizer) -> dict[Tensor, float]:
    """A pretrained parameter moves in proportion to its RMS. The recurrent head starts untrained and moves faster."""
    return {
        parameter: RECURRENT_PARAMETER_SCALE
        if name.startswith("recurrent_head")
        else max(parameter.square().mean().sqrt().item(), MIN_PARAMETER_SCALE)
        for name, parameter in model.named_parameters()
    }


class Trainer:
    """On a CPU, single-threaded processes update shared weights without locks (Hogwild). A GPU uses one process."""

    def __init__(self, model: Recognizer, bundle: Bundle, options: TrainingOptions) -> None:
        cv2.setNumThreads(0)
        torch.set_num_threads(1)
        torch.set_flush_denormal(True)
        self.options = options
        self.device = select_device()
        self.process_count = options.process_count if self.device.type == "cpu" else 1
        self.expensive_layers = get_expensive_layers(model)
        nn.utils.convert_conv2d_weight_memory_format(model, torch.channels_last)
        self.model = model.to(self.device).share_memory()
        self.optimizer = Optimizer(get_parameter_scales(model))
        self.mixture = LineMixture(bundle, options.seed)
        self.validation_sets = create_validation_sets(bundle, self.mixture, options.validation_count)
        self.batches = generate_batches(self.mixture, options.batch_columns)
        self.line_count = multiprocessing.Value("q", 0)
        self.start_time = time.monotonic()

    def get_progress(self) -> float:
        return (time.monotonic() - self.start_time) / (60 * self.options.minutes)

    def prepare_process(self, process_index: int) -> None:
        seed = self.options.seed * self.process_count + process_index
        torch.manual_seed(seed)
        self.mixture.random.seed(seed)
        self.mixture.select_shard(process_index, self.process_count)

    def accumulate_gradients(self) -> float:
        batch = Batch._make(tensor.to(self.device) for tensor in next(self.batches))
        loss = compute_loss(self.model(augment_batch(batch)).log_softmax(-1), batch.labels)
        torch.autograd.backward(loss / BATCHES_PER_STEP)
        with self.line_count.get_lock():
            self.line_count.value += len(batch.labels)
        return loss.item()

    def run_step(self) -> float:
        """The expensive layers take their gradients from the step's first batch only."""
        self.model.train()
        losses = []
        for batch_index in range(BATCHES_PER_STEP):
            self.expensive_layers.requires_grad_(batch_index == 0)
            losses.append(self.accumulate_gradients())
        warmup_factor = (self.optimizer.step_count + 1) / WARMUP_STEPS
        rate_factor = min(warmup_factor, get_rate_factor(self.get_progress(), self.options.decay_fraction))
        self.optimizer.apply_gradients(self.options.learning_rate * rate_factor)
        return fmean(losses)

    def train_until(self, progress: float) -> float:
        """Returns the mean loss."""
        losses = [self.run_step()]
        while self.get_progress() < progress:
            losses.append(self.run_step())
        return fmean(losses)

    def run_worker(self, process_index: int) -> None:
        self.prepare_process(process_index)
        self.train_until(1)

    def validate_model(self) -> float:
        """Prints each validation set's score and returns the sum of their character error rates."""
        scores = {
            name: score_predictions(predict_lines(self.model, lines)) for name, lines in self.validation_sets.items()
        }
        print("  " + " | ".join(f"{name}: {score}" for name, score in scores.items()), flush=True)
        return sum(score.character_error_rate for score in scores.values())

    def train_model(self, output_directory: Path) -> None:
        """Writes last.pt at each report, and best.pt when the validation error is the lowest so far."""
        output_directory.mkdir(parents=True, exist_ok=True)
        for process_index in range(1, self.process_count):
            multiprocessing.get_context("fork").Process(
                target=self.run_worker, args=(process_index,), daemon=True
            ).start()
        self.prepare_process(0)
        best_error = math.inf
        for report_number in range(1, self.options.report_count + 1):
            loss = self.train_until(report_number / self.options.report_count)
            print(f"{self.get_progress():.0%}: {self.line_count.value} lines, loss {loss:.4f}", flush=True)
            torch.save(self.model.state_dict(), output_directory / "last.pt")
            if (error := self.validate_model()) < best_error:
                best_error = error
                torch.save(self.model.state_dict(), output_directory / "best.pt")
