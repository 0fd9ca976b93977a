"""Coordinates as editors paste them."""

import re

COORDINATE_PAIR = re.compile(r"(-?\d+[.,]\d+)(?:\s*[,;]\s*|\s+)(-?\d+[.,]\d+)")


def parse_coordinates(text: str) -> tuple[float, float]:
    """Return (lat, lon) from text such as "48.137, 11.575". Raises ValueError."""
    if match := COORDINATE_PAIR.fullmatch(text.strip(" ()")):
        lat, lon = (float(number.replace(",", ".")) for number in match.groups())
        if abs(lat) <= 90 and abs(lon) <= 180:
            return lat, lon
    raise ValueError(f"text={text!r} is not a pair of latitude and longitude")


def is_in_bavaria(lat: float, lon: float) -> bool:
    """Test against the state's bounding box, which catches swapped and mistyped values."""
    return 47.26 <= lat <= 50.57 and 8.97 <= lon <= 13.85
