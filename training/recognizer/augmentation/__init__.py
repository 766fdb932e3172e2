"""Turns batches of ink coverage into photographs and screenshots, on the training device."""

import torch
from torch import Tensor

from recognizer.augmentation.camera import adjust_tones, blur_randomly, reduce_resolution
from recognizer.augmentation.page import draw_paper, vary_ink, warp_elastically
from recognizer.augmentation.random_fields import sample_mask
from recognizer.batches import Batch
from recognizer.synthesis.mixture import Medium


def augment_batch(batch: Batch) -> Tensor:
    """Returns model input: images in -1..1, right-padded with 0."""
    coverage = batch.coverage / 255
    media = batch.media.view(-1, 1, 1, 1)
    is_print = (media == Medium.PRINT.value).float()
    is_real = (media == Medium.REAL_HANDWRITING.value).float()
    is_photo = 1 - is_print * sample_mask(coverage, 0.55)
    coverage = warp_elastically(coverage, is_photo * (1 - 0.8 * is_print))
    coverage = vary_ink(coverage, is_photo * (1 - 0.35 * is_real - 0.2 * is_print))
    images = draw_paper(coverage, is_photo, ruling_probability=0.65 - 0.3 * is_real - 0.62 * is_print)
    images = reduce_resolution(blur_randomly(images, is_photo), is_photo)
    # Real lines already carry their own paper and camera, so half of them stay as they are.
    images = torch.lerp(adjust_tones(images), 1 - batch.coverage / 255, sample_mask(images, 0.15 + 0.35 * is_real))
    columns = torch.arange(images.shape[3], device=images.device)
    return (2 * images - 1) * (columns < batch.widths.view(-1, 1, 1, 1))
