"""Per-image random values and filters for batches shaped [batch, 1, height, width]."""

from functools import cache

import torch
from torch import Tensor
from torch.nn import functional


def sample_uniform(images: Tensor, low: float, high: float) -> Tensor:
    return images.new_empty((len(images), 1, 1, 1)).uniform_(low, high)


def sample_mask(images: Tensor, probability: float | Tensor) -> Tensor:
    return (sample_uniform(images, 0, 1) < probability).float()


def sample_smooth_noise(images: Tensor, cell_height: int, cell_width: int, channels: int = 1) -> Tensor:
    batch_size, _, height, width = images.shape
    cells = images.new_empty((batch_size, channels, height // cell_height + 2, width // cell_width + 2)).normal_()
    return resample_images(cells, height, width)


@cache
def create_resampling_matrix(source_size: int, target_size: int, device: torch.device) -> Tensor:
    """Anti-aliased Lanczos-2 weights, shaped [target_size, source_size]."""
    scale = source_size / target_size
    centres = (torch.arange(target_size, device=device)[:, None] + 0.5) * scale - 0.5
    distances = ((torch.arange(source_size, device=device) - centres) / max(scale, 1)).clamp(-2, 2)
    weights = distances.sinc() * (distances / 2).sinc()
    return weights / weights.sum(1, keepdim=True)


def resample_images(images: Tensor, height: int, width: int) -> Tensor:
    """Resizes by matrix products: CUDA's interpolation kernels loop over the batch serially."""
    rows = create_resampling_matrix(images.shape[2], height, images.device)
    columns = create_resampling_matrix(images.shape[3], width, images.device)
    return rows @ (images @ columns.T)


def blur_images(images: Tensor) -> Tensor:
    return functional.avg_pool2d(images, 3, stride=1, padding=1, count_include_pad=False)
