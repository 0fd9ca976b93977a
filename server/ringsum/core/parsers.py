from collections.abc import Mapping
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


class StrictJsonParser(JSONParser):
    """Also rejects lone surrogates and deep nesting, on which validation and rendering fail."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            body = orjson.loads(stream.read())
            # The encoder's depth limit of 255 is below Python's recursion limit; the decoder's
            # limit of 1024 is not.
            orjson.dumps(body)
        except (orjson.JSONDecodeError, orjson.JSONEncodeError) as error:
            raise ParseError(f"The request body is not valid JSON: {error}") from None
        return body
