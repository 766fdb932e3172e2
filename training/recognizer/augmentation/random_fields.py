"""Per-image random values and filters for batches shaped [batch, 1, height, width]."""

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


def resample_images(images: Tensor, height: int, width: int) -> Tensor:
    return functional.interpolate(images, (height, width), mode="bicubic", antialias=True)


def blur_images(images: Tensor) -> Tensor:
    """A 3x3 box filter. Sums of slices are several times faster than avg_pool2d on one channel."""
    padded = functional.pad(images, (1, 1, 1, 1), mode="replicate")
    rows = padded[:, :, :-2] + padded[:, :, 1:-1] + padded[:, :, 2:]
    return (rows[..., :-2] + rows[..., 1:-1] + rows[..., 2:]) / 9
