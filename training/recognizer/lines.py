"""Labelled line images and the labels.tsv directory format."""

from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

LINE_HEIGHT = 48

type Array = NDArray[Any]


@dataclass(frozen=True)
class Line:
    """A uint8 image with its transcription. `group` identifies the writer, page or font."""

    image: Array
    text: str
    group: str = ""


def resize_image(image: Array, width: float, height: float) -> Array:
    interpolation = cv2.INTER_AREA if height < image.shape[0] else cv2.INTER_CUBIC
    return cv2.resize(image, (max(1, round(width)), max(1, round(height))), interpolation=interpolation)


def read_lines(directory: Path) -> list[Line]:
    rows = (directory / "labels.tsv").read_text(encoding="utf-8").splitlines()[1:]
    return [
        Line(np.asarray(Image.open(directory / file_name).convert("L")), text, group)
        for file_name, text, group in (row.split("\t") for row in rows)
    ]


def write_lines(lines: Iterable[Line], directory: Path) -> None:
    directory.mkdir(parents=True, exist_ok=True)
    rows = ["file\ttext\tgroup"]
    for index, line in enumerate(lines):
        file_name = f"{index:06}.png"
        Image.fromarray(line.image).save(directory / file_name)
        rows.append(f"{file_name}\t{line.text}\t{line.group}")
    (directory / "labels.tsv").write_text("\n".join(rows) + "\n", encoding="utf-8")
