"""What the hand, the pen and the paper do to a line. `strength` arguments hold one value in 0..1 per image."""

import torch
from torch import Tensor
from torch.nn import functional

from recognizer.augmentation.random_fields import blur_images, sample_mask, sample_smooth_noise, sample_uniform


def create_coordinates(images: Tensor) -> tuple[Tensor, Tensor]:
    _, _, height, width = images.shape
    return torch.arange(width, device=images.device), torch.arange(height, device=images.device)[:, None]


def warp_elastically(coverage: Tensor, strength: Tensor) -> Tensor:
    _, _, height, width = coverage.shape
    offsets = strength * (
        sample_smooth_noise(coverage, 12, 10, channels=2) * sample_uniform(coverage, 0, 1.1)
        + sample_smooth_noise(coverage, 48, 56, channels=2) * sample_uniform(coverage, 0, 1.7)
    )
    x, y = create_coordinates(coverage)
    grid = torch.stack(((x + 0.5 + offsets[:, 0]) / width, (y + 0.5 + offsets[:, 1]) / height), dim=-1)
    return functional.grid_sample(coverage, 2 * grid - 1, align_corners=False)


def vary_ink(coverage: Tensor, strength: Tensor) -> Tensor:
    """Thickens or thins strokes, then fades them unevenly, as a pencil or a dry pen does."""
    blurred = blur_images(coverage)
    weight_change = sample_uniform(coverage, -1, 1) * strength * sample_mask(coverage, 0.6)
    coverage = torch.lerp(coverage, (2 * blurred).clamp(max=1), weight_change.clamp(min=0))
    coverage = torch.lerp(coverage, coverage * blurred, (-weight_change).clamp(min=0))
    coverage = coverage / coverage.amax((2, 3), keepdim=True).clamp(min=0.2)
    pressure = sample_smooth_noise(coverage, 12, 16) * sample_uniform(coverage, 0, 0.35)
    grain = sample_smooth_noise(coverage, 2, 2) * sample_uniform(coverage, 0, 0.4) * sample_mask(coverage, 0.4)
    return coverage * (1 - (pressure + grain).abs().clamp(max=0.75) * strength * sample_mask(coverage, 0.6))


def draw_parallel_lines(positions: Tensor, period: Tensor, half_width: Tensor) -> Tensor:
    distances = ((positions + period * sample_uniform(positions, 0, 1)) % period - period / 2).abs()
    return (half_width + 0.5 - distances).clamp(0, 1)


def draw_ruling(coverage: Tensor) -> Tensor:
    x, y = create_coordinates(coverage)
    is_squared = sample_mask(coverage, 0.55)
    period = sample_uniform(coverage, 20, 60) + 18 * (1 - is_squared)
    half_width = sample_uniform(coverage, 0.35, 1.2)
    slope = sample_uniform(coverage, -0.3, 0.3) ** 3
    horizontal = draw_parallel_lines(y + x * slope, period, half_width)
    vertical = draw_parallel_lines(x + y * sample_uniform(coverage, -0.08, 0.08), period, half_width)
    darkness = 0.1 + sample_uniform(coverage, 0, 1) ** 2 * (0.75 - 0.3 * is_squared)
    return torch.maximum(horizontal, vertical * is_squared) * darkness


def draw_paper(coverage: Tensor, strength: Tensor, ruling_probability: Tensor) -> Tensor:
    """Returns brightness in 0..1, with ruling, a table border, show-through and shadows."""
    x, y = create_coordinates(coverage)
    ruling = draw_ruling(coverage) * sample_mask(coverage, ruling_probability)
    border_row = sample_uniform(coverage, -5, 4) % coverage.shape[2] + x * sample_uniform(coverage, -0.005, 0.005)
    border = (1.5 - (y - border_row).abs()).clamp(0, 1) * (
        sample_uniform(coverage, 0.2, 1) * sample_mask(coverage, 0.15)
    )
    reverse_side = blur_images(coverage.flip(0, 3)) * (sample_uniform(coverage, 0, 0.2) * sample_mask(coverage, 0.12))
    shadow = sample_smooth_noise(coverage, 32, 90).abs() * sample_uniform(coverage, 0, 0.45) ** 2
    paper = (1 - torch.maximum(ruling, border)) * (1 - strength * (reverse_side + shadow).clamp(max=0.5))
    return paper * (1 - coverage * sample_uniform(coverage, 0.75, 1))
