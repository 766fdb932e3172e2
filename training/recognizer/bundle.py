"""The data bundle: everything that training reads, in one file."""

import csv
import io
import json
import pickle
import tomllib
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from fontTools import subset
from fontTools.ttLib import TTFont

from recognizer.charset import CHARACTERS, normalize_label
from recognizer.lines import Array, Line, read_lines

EMOJI = "😀😁😂😅😉😊😍😘😎🙂🤗🤔🥰🥺😢🙈👍👌👏🙏🙌👋💪❤💕💖✨🎉🎁🔥✅📦🚚📍📞📱🏠🛍🌸⭐💰👗"

type StrokeSample = list[Array]
type PenWriter = dict[str, list[StrokeSample]]


@dataclass(frozen=True)
class FontFile:
    """`axes` holds the tag and default value of each variation axis."""

    name: str
    content: bytes
    alphabet: frozenset[str]
    axes: tuple[tuple[str, float], ...] = ()


@dataclass(frozen=True)
class Bundle:
    real_lines: list[Line]
    pen_writers: dict[str, PenWriter]
    fonts: dict[str, list[FontFile]]
    word_counts: dict[str, dict[str, int]]


def subset_font(path: Path, characters: str) -> FontFile:
    options = subset.Options(layout_features=[], name_IDs=[])
    options.drop_tables += ["GSUB", "GPOS", "GDEF", "STAT", "MVAR", "BASE", "MATH", "FFTM", "meta", "gasp"]
    subsetter = subset.Subsetter(options)
    subsetter.populate(text=characters)
    font = TTFont(path, lazy=True)
    subsetter.subset(font)
    content = io.BytesIO()
    font.save(content)
    axes = tuple((axis.axisTag, axis.defaultValue) for axis in font["fvar"].axes) if "fvar" in font else ()
    alphabet = frozenset(map(chr, font.getBestCmap())) & frozenset(characters)
    return FontFile(path.name, content.getvalue(), alphabet, axes)


def read_fonts(fonts_directory: Path) -> dict[str, list[FontFile]]:
    groups = tomllib.loads(Path(__file__).with_name("fonts.toml").read_text(encoding="utf-8"))
    paths = {path.name: path for path in fonts_directory.rglob("*.[ot]tf")}
    missing_names = [name for names in groups.values() for name in names if name not in paths]
    if missing_names:
        raise FileNotFoundError(f"fonts directory {fonts_directory} lacks {', '.join(missing_names)}")
    return {
        group: [subset_font(paths[name], EMOJI if group == "emoji" else CHARACTERS) for name in names]
        for group, names in groups.items()
    }


def read_real_lines(lines_directory: Path) -> list[Line]:
    lines = (line for directory in sorted(lines_directory.iterdir()) for line in read_lines(directory))
    return [Line(line.image, normalize_label(line.text), line.group) for line in lines]


def read_pen_writers(path: Path) -> dict[str, PenWriter]:
    return {
        name: {
            character: [[np.array(stroke, np.int16) for stroke in sample] for sample in samples]
            for character, samples in writer.items()
        }
        for name, writer in json.loads(path.read_text(encoding="utf-8")).items()
    }


def read_word_counts(path: Path) -> dict[str, int]:
    """Reads a reference CSV file, whose text is in the `word` or `name` column and whose last column is a count."""
    header, *rows = csv.reader(path.read_text(encoding="utf-8").splitlines())
    text_index = header.index("word" if "word" in header else "name")
    return {normalize_label(row[text_index]): int(row[-1]) for row in rows}


def create_bundle(data_directory: Path, fonts_directory: Path) -> Bundle:
    return Bundle(
        fonts=read_fonts(fonts_directory),
        real_lines=read_real_lines(data_directory / "training" / "lines"),
        pen_writers=read_pen_writers(data_directory / "training" / "pen-strokes.json"),
        word_counts={path.stem: read_word_counts(path) for path in (data_directory / "reference").glob("*.csv")},
    )


def save_bundle(bundle: Bundle, path: Path) -> None:
    path.write_bytes(pickle.dumps(bundle))


def load_bundle(path: Path) -> Bundle:
    """Unpickles `path`, so it must be a file that you created with the `pack` command."""
    bundle: Bundle = pickle.loads(path.read_bytes())
    return bundle
