"""Random text from grammar.toml and the reference word lists."""

import re
import string
import tomllib
from collections.abc import Callable, Mapping, Sequence
from itertools import accumulate
from pathlib import Path
from random import Random

from recognizer.charset import CHARACTERS, restrict_text

PLACEHOLDER = re.compile(r"\{(\w+)\}")
# Flattens word frequencies, so that the model learns letter shapes more than common words.
FREQUENCY_EXPONENT = 0.55
DIGIT_REPEAT_PROBABILITY = 0.25
RANDOM_ALPHABETS = (
    CHARACTERS.strip(),
    string.ascii_lowercase + "áéíóúüñ",
    string.ascii_uppercase + "ÁÉÍÓÚÑ",
    string.ascii_lowercase + "aeiou" * 3,
)
SLUG_ALPHABET = frozenset(string.ascii_lowercase)


def create_word_sampler(counts: Mapping[str, int], random: Random) -> Callable[[], str]:
    words = list(counts)
    cumulative_weights = list(accumulate(count**FREQUENCY_EXPONENT for count in counts.values()))
    return lambda: random.choices(words, cum_weights=cumulative_weights)[0]


class TextGenerator:
    def __init__(self, word_counts: Mapping[str, Mapping[str, int]], foreign_words: Sequence[str], random: Random):
        self.random = random
        grammar = tomllib.loads(Path(__file__).with_name("grammar.toml").read_text(encoding="utf-8"))
        self.rules: dict[str, list[str]] = {name: re.split(r"[|\n]", rule.strip()) for name, rule in grammar.items()}
        sample_word = create_word_sampler(word_counts["spanish-words"], random)
        self.generators: dict[str, Callable[[], str]] = {
            "given": create_word_sampler(word_counts["given-names"], random),
            "surname": create_word_sampler(word_counts["surnames"], random),
            "street": create_word_sampler(word_counts["street-names"], random),
            "comuna": create_word_sampler(word_counts["comunas"], random),
            "word": sample_word,
            "Word": lambda: sample_word().capitalize(),
            "foreign": lambda: " ".join(random.choices(foreign_words, k=random.randint(1, 5))),
            "Foreign": lambda: " ".join(random.choices(foreign_words, k=random.randint(1, 2))).capitalize(),
            "d": lambda: random.choice(string.digits),
            "letter": lambda: random.choice(string.ascii_lowercase),
            "capital": lambda: random.choice(string.ascii_uppercase),
            "count": lambda: str(int(100 ** random.random())),
            "day": lambda: f"{random.randint(1, 31):02}",
            "month": lambda: f"{random.randint(1, 12):02}",
            "empty": str,
            "digits": self.generate_digits,
            "slug": self.generate_slug,
            "random": lambda: "".join(random.choices(random.choice(RANDOM_ALPHABETS), k=random.randint(2, 9))),
        }

    def generate_text(self, rule_name: str) -> str:
        if rule_name in self.generators:
            return self.generators[rule_name]()
        return PLACEHOLDER.sub(lambda match: self.generate_text(match[1]), self.random.choice(self.rules[rule_name]))

    def generate_digits(self) -> str:
        """Favours repeated digits, which CTC tends to merge."""
        digits = self.random.choice(string.digits)
        for _ in range(self.random.randint(2, 9)):
            is_repeat = self.random.random() < DIGIT_REPEAT_PROBABILITY
            digits += digits[-1] if is_repeat else self.random.choice(string.digits)
        return digits

    def generate_slug(self) -> str:
        return restrict_text(self.generate_text(self.random.choice(("given", "surname"))).lower(), SLUG_ALPHABET)
