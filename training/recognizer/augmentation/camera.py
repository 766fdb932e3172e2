"""What the lens, the sensor and image compression do to a line. Images hold brightness in 0..1."""

import math
from functools import cache

import torch
from torch import Tensor
from torch.nn import functional

from recognizer.augmentation.random_fields import blur_images, resample_images, sample_mask, sample_uniform

JPEG_BLOCK_SIZE = 8
# The crop's height in the source image. Only print is legible below 18 px.
SOURCE_HEIGHTS = (20, 25, 30, 38, 38, 48, 48, 48)
TINY_PRINT_HEIGHTS = (11, 12, 13, 14, 16, 18)
TINY_PRINT_PROBABILITY = 0.5


@cache
def create_dct_basis(device: torch.device) -> Tensor:
    indices = torch.arange(JPEG_BLOCK_SIZE, device=device)
    return functional.normalize(torch.cos(math.pi * indices[:, None] * (indices + 0.5) / JPEG_BLOCK_SIZE), dim=1)


def compress_images(images: Tensor) -> Tensor:
    """Quantizes 8x8 DCT blocks as JPEG does, at a random quality for each image."""
    batch_size, _, height, width = images.shape
    size = JPEG_BLOCK_SIZE
    padded = functional.pad(images, (0, -width % size, 0, -height % size), value=1)
    blocks = padded.reshape(batch_size, padded.shape[2] // size, size, -1, size).transpose(2, 3)
    basis = torch.kron(create_dct_basis(images.device), create_dct_basis(images.device))
    indices = torch.arange(size, device=images.device)
    steps = (2 + indices[:, None] + indices).flatten() * sample_uniform(images, 0.02, 0.19) ** 2
    restored = ((blocks.flatten(3) @ basis.T / steps).round() * steps) @ basis
    return restored.view(blocks.shape).transpose(2, 3).reshape(padded.shape)[:, :, :height, :width]


def blur_randomly(images: Tensor, strength: Tensor) -> Tensor:
    defocus = sample_uniform(images, 0, 1) * sample_mask(images, 0.45) * strength
    images = torch.lerp(images, blur_images(blur_images(images)), defocus)
    shaken = functional.avg_pool2d(images, (1, 5), stride=1, padding=(0, 2), count_include_pad=False)
    return torch.lerp(images, shaken, sample_uniform(images, 0, 1) * sample_mask(images, 0.06) * strength)


def reduce_resolution(images: Tensor, is_photo: Tensor) -> Tensor:
    """Shrinks each image to a source height, adds sensor noise and compression there, and enlarges it again."""
    _, _, height, width = images.shape
    tiny_mask = (1 - is_photo) * sample_mask(images, TINY_PRINT_PROBABILITY)
    noise_levels = sample_uniform(images, 0, 0.22) ** 2 * is_photo
    results = []
    for image, is_tiny, noise_level in zip(images.unsqueeze(1), tiny_mask, noise_levels, strict=True):
        heights = TINY_PRINT_HEIGHTS if is_tiny else SOURCE_HEIGHTS
        source_height = heights[torch.randint(len(heights), ())]
        source = resample_images(image, source_height, round(width * source_height / height))
        source = compress_images(source + torch.randn_like(source) * noise_level)
        results.append(resample_images(source, height, width))
    return torch.cat(results)


def adjust_tones(images: Tensor) -> Tensor:
    """The runtime stretches contrast and inverts dark mode; a minority of images cover the crops where it cannot."""
    images = torch.lerp(images, blur_images(images), sample_uniform(images, -1.2, 1) * sample_mask(images, 0.4))
    darkest = images.amin((2, 3), keepdim=True).clamp(max=0.6) * sample_mask(images, 0.7)
    black_level = darkest + sample_uniform(images, -0.05, 0.12)
    images = ((images - black_level) / (sample_uniform(images, 0.9, 1.04) - black_level)).clamp(0, 1)
    images = images ** sample_uniform(images, -0.3, 0.3).exp()
    lost_contrast = sample_uniform(images, 0, 0.6) * sample_mask(images, 0.12)
    images = images * (1 - lost_contrast) + lost_contrast * sample_uniform(images, 0.1, 1)
    return torch.lerp(images, 1 - images, sample_mask(images, 0.02))
