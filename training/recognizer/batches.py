"""Groups samples into batches of a few fixed widths."""

import math
from collections.abc import Iterator, Sequence
from random import Random
from typing import NamedTuple

import cv2
import numpy as np
import torch
from torch import Tensor

from recognizer.charset import encode_text
from recognizer.lines import LINE_HEIGHT
from recognizer.model import FRAME_STRIDE
from recognizer.synthesis.mixture import LineMixture, Sample

BUCKET_WIDTHS = (32, 48, 72, 104, 144, 200, 272, 368, 496, 672, 912, 1232)
# The runtime mostly reads unpadded lines, so most samples are stretched to the bucket width instead.
PADDING_PROBABILITY = 0.1
MIN_CHARACTER_WIDTH = 1.15 * FRAME_STRIDE
MIN_LINE_COLUMNS = 96


class Batch(NamedTuple):
    coverage: Tensor
    widths: Tensor
    media: Tensor
    labels: Tensor


def stack_samples(samples: Sequence[Sample], width: int) -> Batch:
    coverage = np.zeros((len(samples), 1, LINE_HEIGHT, width), np.uint8)
    labels = np.zeros((len(samples), width // FRAME_STRIDE), np.int64)
    for index, sample in enumerate(samples):
        coverage[index, 0, :, : sample.coverage.shape[1]] = sample.coverage
        labels[index, : len(sample.text)] = encode_text(sample.text)
    widths = torch.tensor([sample.coverage.shape[1] for sample in samples])
    media = torch.tensor([sample.medium.value for sample in samples])
    return Batch(torch.from_numpy(coverage), widths, media, torch.from_numpy(labels))


def fit_to_bucket(sample: Sample, random: Random) -> tuple[Sample, int]:
    width = sample.coverage.shape[1]
    if width <= BUCKET_WIDTHS[-1] and random.random() < PADDING_PROBABILITY:
        return sample, next(bucket for bucket in BUCKET_WIDTHS if bucket >= width)
    bucket_width = min(BUCKET_WIDTHS, key=lambda bucket: abs(math.log(bucket / width)))
    return Sample(cv2.resize(sample.coverage, (bucket_width, LINE_HEIGHT)), sample.text, sample.medium), bucket_width


def is_legible(sample: Sample) -> bool:
    return bool(sample.coverage.shape[1] >= MIN_CHARACTER_WIDTH * len(sample.text))


def generate_batches(mixture: LineMixture, batch_columns: int) -> Iterator[Batch]:
    """Yields batches of new samples without end. Each has about `batch_columns` pixel columns."""
    buckets: dict[int, list[Sample]] = {width: [] for width in BUCKET_WIDTHS}
    while True:
        sample, width = fit_to_bucket(mixture.sample_line(), mixture.random)
        if is_legible(sample):
            buckets[width].append(sample)
        if len(buckets[width]) * max(width, MIN_LINE_COLUMNS) >= batch_columns:
            yield stack_samples(buckets[width], width)
            buckets[width] = []
