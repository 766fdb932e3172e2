"""The training loop. Its schedule follows the clock, so a run ends on time on any hardware."""

import math
import time
from dataclasses import dataclass
from pathlib import Path

import cv2
import torch
from torch import Tensor, nn
from torch.utils.data import DataLoader

from recognizer.alignment import create_splicers
from recognizer.batches import Batch, ChunkStream, ReplayPool
from recognizer.bundle import Bundle
from recognizer.evaluation import predict_lines, score_predictions
from recognizer.model import Recognizer
from recognizer.optimizer import Optimizer
from recognizer.step import EagerStep, GraphedStep
from recognizer.synthesis.mixture import LineMixture
from recognizer.validation import create_validation_sets

WARMUP_STEPS = 200
# Batch statistics depend on the bucket width, so training ends with the running statistics that inference uses.
FROZEN_NORM_RATE_FACTOR = 0.12
NORM_MOMENTUM = 0.01


@dataclass(frozen=True)
class TrainingOptions:
    minutes: float = 20.0
    learning_rate: float = 1.5e-3
    decay_fraction: float = 0.7
    batch_columns: int = 96_000
    reuse_factor: int = 3
    worker_count: int = 14
    report_count: int = 5
    validation_count: int = 512
    seed: int = 1


def select_device() -> torch.device:
    return torch.device("cuda" if torch.cuda.is_available() else "cpu")


def get_rate_factor(progress: float, decay_fraction: float) -> float:
    """Constant, then linear to zero over the last `decay_fraction` of the run."""
    remaining = max(1 - progress, 0)
    return remaining / decay_fraction if remaining < decay_fraction else 1.0


def configure_libraries(device: torch.device) -> None:
    cv2.setNumThreads(0)  # Each worker process has one core.
    if device.type == "cuda":
        torch.set_num_threads(1)
        torch.set_float32_matmul_precision("high")
        torch.backends.cuda.enable_cudnn_sdp(False)  # It compiles a kernel for each bucket width.


class Trainer:
    def __init__(self, model: Recognizer, bundle: Bundle, options: TrainingOptions, is_resumed: bool = False) -> None:
        self.options = options
        self.device = select_device()
        configure_libraries(self.device)
        self.model = model.to(self.device)
        nn.utils.convert_conv2d_weight_memory_format(model, torch.channels_last)
        mixture = LineMixture(bundle, options.seed)
        mixture.enable_splicing(create_splicers(model, mixture.real_lines) if is_resumed else [])
        torch.manual_seed(options.seed)
        stream = ChunkStream(mixture, options.batch_columns // options.reuse_factor)
        self.is_cuda = self.device.type == "cuda"
        self.chunks = iter(
            DataLoader(stream, None, num_workers=options.worker_count, prefetch_factor=8, pin_memory=self.is_cuda)
        )
        self.validation_sets = create_validation_sets(bundle, mixture, options.validation_count, self.device)
        torch.manual_seed(options.seed)
        self.optimizer = Optimizer(model)
        self.pools: dict[int, ReplayPool] = {}
        self.steps: dict[tuple[int, bool], EagerStep] = {}
        self.step_count = self.line_count = 0
        self.synthesis_wait = 0.0

    def draw_batch(self) -> Batch:
        start_time = time.monotonic()
        chunk = Batch(*next(self.chunks))
        self.synthesis_wait += time.monotonic() - start_time
        width = chunk.coverage.shape[3]
        if width not in self.pools:
            self.pools[width] = ReplayPool(chunk, self.device)
        self.pools[width].add_chunk(chunk)
        return self.pools[width].sample_batch(self.options.reuse_factor)

    def set_training_mode(self, is_norm_frozen: bool) -> None:
        self.model.train()
        for module in self.model.modules():
            if isinstance(module, nn.BatchNorm2d):
                module.train(not is_norm_frozen)
                module.momentum = NORM_MOMENTUM

    def run_step(self, progress: float) -> Tensor:
        batch = self.draw_batch()
        self.step_count += 1
        self.line_count += len(batch.labels)
        rate_factor = get_rate_factor(progress, self.options.decay_fraction)
        self.optimizer.learning_rate.fill_(
            self.options.learning_rate * min(rate_factor, self.step_count / WARMUP_STEPS)
        )
        is_norm_frozen = rate_factor < FROZEN_NORM_RATE_FACTOR
        self.set_training_mode(is_norm_frozen)
        key = (batch.coverage.shape[3], is_norm_frozen)
        if key not in self.steps:
            model, optimizer = self.model, self.optimizer
            self.steps[key] = GraphedStep(model, optimizer, batch) if self.is_cuda else EagerStep(model, optimizer)
        return self.steps[key].train_batch(batch)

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
        duration, start_time, best_error = 60 * self.options.minutes, time.monotonic(), math.inf
        for report_number in range(1, self.options.report_count + 1):
            report_time = start_time + duration * report_number / self.options.report_count
            losses: list[Tensor] = []
            while not losses or time.monotonic() < report_time:
                losses.append(self.run_step((time.monotonic() - start_time) / duration))
            print(
                f"{time.monotonic() - start_time:.0f} s ({self.synthesis_wait:.0f} s waiting for synthesis): "
                f"{self.step_count} steps, {self.line_count} lines, loss {torch.stack(losses).mean():.4f}"
            )
            torch.save(self.model.state_dict(), output_directory / "last.pt")
            if (error := self.validate_model()) < best_error:
                best_error = error
                torch.save(self.model.state_dict(), output_directory / "best.pt")
