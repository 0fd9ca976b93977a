"""Text handling that the parsers share."""

import hashlib
import math
import re
import unicodedata
from functools import lru_cache

import charset_normalizer
from django.utils.text import Truncator
from django.utils.translation import gettext_noop

from ringsum.imports.limits import MAX_URL_LENGTH
from ringsum.imports.problems import ImportRefusedError

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# What "ä" and "ü" in a Macintosh or MS-DOS file become in Windows-1252, inside a word.
MISREAD_UMLAUT = re.compile(r"[A-Za-z][ŠŸ„][a-z]")
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f\xad\u200b\u200e\u200f\ud800-\udfff\ufeff]"
)


def decode_text(content: bytes) -> str:
    """Use the first of `ENCODINGS` in which `content` is valid, however unusual its text is."""
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    match = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    if match is None or (match.encoding == "cp1252" and MISREAD_UMLAUT.search(str(match))):
        raise ImportRefusedError(
            gettext_noop("The file is not a text file in UTF-8 or Windows encoding.")
        )
    return str(match)


def clean_paragraphs(text: str) -> str:
    """Normalize to NFC, drop invisible characters and keep at most one blank line in a row."""
    text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text))
    lines = (" ".join(line.split()) for line in text.splitlines())
    return re.sub(r"\n{3,}", "\n\n", "\n".join(lines)).strip()


def clean_line(text: str) -> str:
    return " ".join(clean_paragraphs(text).split())


def truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else Truncator(text).chars(max_length)


@lru_cache(maxsize=4096)
def fold_text(text: str) -> str:
    """Return lower-case words without accents or punctuation: "Nürnberg!" and "nuernberg" agree."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(re.findall(r"[^\W_]+", re.sub(r"(?<=[aou])e", "", unaccented)))


def build_key(*parts: object) -> str:
    """Return a fixed-length key, so that any upstream id fits an index."""
    return hashlib.sha256(repr([str(part) for part in parts]).encode()).hexdigest()[:32]


def is_web_url(url: str) -> bool:
    is_storable = len(url) <= MAX_URL_LENGTH and url.isprintable()
    return is_storable and bool(re.fullmatch(r"https?://[^\s/]+\S*", url))


def describe_error(error: Exception) -> str:
    """Return a library's message, shortened and without control characters."""
    return truncate_text(clean_line(str(error)), 200)
