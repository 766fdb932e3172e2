"""What the lens, the sensor and image compression do to a line. Images hold brightness in 0..1."""

import math
from functools import cache

import torch
from torch import Tensor
from torch.nn import functional

from recognizer.augmentation.random_fields import blur_images, resample_images, sample_mask, sample_uniform

JPEG_BLOCK_SIZE = 8
# The crop's height in the source image, with the share of a batch that gets it. Only print is legible below 18 px.
SHARE_BY_SOURCE_HEIGHT = {11: 0.012, 13: 0.025, 15: 0.028, 19: 0.06, 24: 0.11, 30: 0.16, 38: 0.2, 48: 0.405}
TINY_PRINT_PROBABILITY = 0.4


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


def reduce_resolution(images: Tensor, is_print: Tensor, is_photo: Tensor) -> Tensor:
    """Shrinks each image to a source height, adds sensor noise and compression there, and enlarges it again."""
    batch_size, _, height, width = images.shape
    is_tiny = is_print * sample_mask(images, TINY_PRINT_PROBABILITY)
    order = (sample_uniform(images, 0, 1) - is_tiny * (2 - 0.4 * is_photo)).flatten().argsort()
    noise_levels = sample_uniform(images, 0, 0.26) ** 2 * is_photo
    result = images.clone()
    start = 0.0
    for source_height, share in SHARE_BY_SOURCE_HEIGHT.items():
        indices = order[round(start * batch_size) : round((start + share) * batch_size)]
        start += share
        if len(indices) > 0:
            source = resample_images(images[indices], source_height, round(width * source_height / height))
            source = compress_images(source + torch.randn_like(source) * noise_levels[indices])
            result.index_copy_(0, indices, resample_images(source, height, width))
    return result


def adjust_tones(images: Tensor) -> Tensor:
    """The runtime stretches contrast and inverts dark mode; a minority of images cover the crops where it cannot."""
    images = torch.lerp(images, blur_images(images), sample_uniform(images, -1.2, 1) * sample_mask(images, 0.4))
    darkest = images.amin((2, 3), keepdim=True).clamp(max=0.6) * sample_mask(images, 0.7)
    black_level = darkest + sample_uniform(images, -0.05, 0.12)
    images = ((images - black_level) / (sample_uniform(images, 0.9, 1.04) - black_level)).clamp(0, 1)
    images = images ** sample_uniform(images, -0.3, 0.3).exp()
    lost_contrast = sample_uniform(images, 0, 0.75) * sample_mask(images, 0.25)
    images = images * (1 - lost_contrast) + lost_contrast * sample_uniform(images, 0.1, 1)
    return torch.lerp(images, 1 - images, sample_mask(images, 0.04))
