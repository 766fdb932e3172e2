"""Line sets from writers and fonts that training never draws."""

import io
from collections.abc import Callable
from random import Random

import numpy as np
import torch
from PIL import Image, ImageDraw

from recognizer.augmentation import augment_batch
from recognizer.batches import is_legible, stack_samples
from recognizer.bundle import Bundle, FontFile
from recognizer.charset import restrict_text
from recognizer.lines import LINE_HEIGHT, Line, resize_image
from recognizer.synthesis.mixture import LineMixture, Sample
from recognizer.synthesis.pen import render_pen_line
from recognizer.synthesis.typeset import load_font, load_typeface, typeset_handwriting

VALIDATION_SEED = 20_000


def synthesize_lines(sample_line: Callable[[], Sample], count: int) -> list[Line]:
    samples = [sample for sample in (sample_line() for _ in range(count)) if is_legible(sample)]
    images = (augment_batch(stack_samples([sample], sample.coverage.shape[1]))[0, 0] for sample in samples)
    return [
        Line(((image + 1) * 127.5).round().byte().numpy(), sample.text, sample.medium.name.lower())
        for image, sample in zip(images, samples, strict=True)
    ]


def create_validation_sets(bundle: Bundle, mixture: LineMixture, count: int) -> dict[str, list[Line]]:
    """Returns `count` augmented lines per synthetic set and twice as many real ones. Reseeds `mixture` and PyTorch."""
    random = mixture.random
    random.seed(VALIDATION_SEED)
    torch.manual_seed(VALIDATION_SEED)
    alphabets = mixture.validation_alphabets

    def sample_pen_line(rule_name: str) -> Sample:
        return mixture.frame_handwriting(render_pen_line(mixture.generate_text(rule_name), alphabets, random))

    def sample_font_line() -> Sample:
        typeface = load_typeface(random.choice(bundle.fonts["validation_handwriting"]))
        return mixture.frame_handwriting(typeset_handwriting(mixture.generate_text("spanish_line"), typeface, random))

    def sample_print() -> Sample:
        text = mixture.generate_text("spanish_line")
        return mixture.frame_print(mixture.printer.render_plain(text, "validation_print"))

    return {
        "real": random.sample(mixture.validation_lines, min(2 * count, len(mixture.validation_lines))),
        "pen": synthesize_lines(lambda: sample_pen_line("spanish_line"), count),
        "phones": synthesize_lines(lambda: sample_pen_line("phone"), count),
        "fonts": synthesize_lines(sample_font_line, count),
        "print": synthesize_lines(sample_print, count),
    }


def render_printed_test_line(text: str, font_file: FontFile, random: Random) -> Line:
    """A JPEG screenshot crop, light or dark, with 16-40 px text. It shares no layout or augmentation with training."""
    text = restrict_text(text, font_file.alphabet)
    size = random.randint(16, 40)
    font = load_font(font_file, size, random.choice((400, 400, 700)))
    left, top, right, bottom = map(int, font.getbbox(text))
    margin = round(size * random.uniform(0.1, 0.3))
    dark, light = random.randint(0, 70), random.randint(200, 255)
    foreground, background = (dark, light) if random.random() < 0.7 else (light, dark)
    image = Image.new("L", (right - left + 4 * margin, bottom - top + 2 * margin), background)
    ImageDraw.Draw(image).text((2 * margin - left, margin - top), text, foreground, font)
    jpeg = io.BytesIO()
    image.save(jpeg, "JPEG", quality=random.randint(60, 95))
    pixels = resize_image(np.asarray(Image.open(jpeg)), image.width * LINE_HEIGHT / image.height, LINE_HEIGHT)
    return Line(pixels, text, font_file.name)
