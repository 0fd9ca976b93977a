"""Converts HTML to plain text."""

import html
import re
from html.parser import HTMLParser

from ringsum.imports.parsers.text import clean_paragraphs

BLOCK_TAGS = ("p", "div", "blockquote", "ul", "ol", "table", "h1", "h2", "h3", "h4", "h5", "h6")
SEPARATORS = dict.fromkeys(BLOCK_TAGS, "\n\n") | {
    "br": "\n",
    "li": "\n",
    "tr": "\n",
    "td": " ",
    "th": " ",
}
HIDDEN_TAGS = {"script", "style", "title"}
# A closing tag or a void element. "<KEIN ORT>" and "a < b" are plain text.
HTML_MARKUP = re.compile(r"</[a-z][a-z0-9]*>|<(br|hr|img|p)(\s[^<>]*)?/?>", re.IGNORECASE)
HTML_ENTITY = re.compile(r"&(#\d{1,7}|#x[0-9a-f]{1,6}|[a-z][a-z0-9]{1,30});", re.IGNORECASE)


class TextExtractor(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.parts: list[str] = []
        self._is_hidden = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self._is_hidden = tag in HIDDEN_TAGS
        self.parts.append(SEPARATORS.get(tag, ""))

    def handle_endtag(self, tag: str) -> None:
        self._is_hidden = False
        if tag in BLOCK_TAGS:
            self.parts.append(SEPARATORS[tag])

    def handle_data(self, data: str) -> None:
        if not self._is_hidden:
            self.parts.append(data)


def convert_to_plain_text(text: str) -> str:
    """Return the visible text of `text`, which may be HTML or already plain."""
    if not HTML_MARKUP.search(text):
        return clean_paragraphs(HTML_ENTITY.sub(lambda match: html.unescape(match[0]), text))
    extractor = TextExtractor()
    # HTMLParser raises AssertionError on an unknown marked section such as "<![x".
    extractor.feed(text.replace("<![", "<!"))
    extractor.close()
    return clean_paragraphs("".join(extractor.parts))
