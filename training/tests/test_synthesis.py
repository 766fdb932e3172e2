from itertools import islice

import numpy as np

from recognizer.augmentation import augment_batch
from recognizer.batches import BUCKET_WIDTHS, generate_batches, stack_samples
from recognizer.bundle import Bundle
from recognizer.charset import normalize_label
from recognizer.synthesis.mixture import LineMixture
from recognizer.synthesis.text import PLACEHOLDER
from recognizer.validation import create_validation_sets


def test_every_grammar_placeholder_is_defined(bundle: Bundle) -> None:
    texts = LineMixture(bundle, 1).texts
    names = {name for rule in texts.rules.values() for name in PLACEHOLDER.findall("".join(rule))}
    assert names <= texts.rules.keys() | texts.generators.keys()


def test_the_same_seed_gives_the_same_lines(bundle: Bundle) -> None:
    first, second = LineMixture(bundle, 7), LineMixture(bundle, 7)
    for _ in range(50):
        np.testing.assert_array_equal(first.sample_line().coverage, second.sample_line().coverage)


def test_labels_from_every_source_are_normalized(bundle: Bundle) -> None:
    for sample_line in LineMixture(bundle, 1).weight_by_source:
        texts = [sample_line().text for _ in range(60)]
        assert texts == [normalize_label(text) for text in texts]


def test_validation_writers_are_never_drawn_for_training(bundle: Bundle) -> None:
    mixture = LineMixture(bundle, 1)
    assert [line.text for line in create_validation_sets(bundle, mixture, 2)["real"]] == ["heldout"]
    assert not any("heldout" in mixture.sample_line().text.lower() for _ in range(300))


def test_batches_have_bucket_widths(bundle: Bundle) -> None:
    batches = islice(generate_batches(LineMixture(bundle, 1), batch_columns=1000), 20)
    assert {batch.coverage.shape[3] for batch in batches} <= set(BUCKET_WIDTHS)


def test_augmented_images_are_in_range_and_zero_padded(bundle: Bundle) -> None:
    sample = LineMixture(bundle, 1).sample_print()
    width = sample.coverage.shape[1]
    images = augment_batch(stack_samples([sample] * 20, width + 16))
    assert 0.5 < images.abs().max() <= 1
    assert not images[..., width:].any()
