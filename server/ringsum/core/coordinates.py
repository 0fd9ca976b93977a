"""Coordinates as editors paste them."""

import re
from itertools import pairwise

COORDINATE_PAIR = re.compile(r"(-?\d+[.,]\d+)(?:\s*[,;]\s*|\s+)(-?\d+[.,]\d+)")
# The (lat, lon) vertices of a simplified outline. It includes some towns just across the border.
BAVARIA_OUTLINE = (
    (47.50, 9.62), (47.62, 9.58), (47.70, 9.85), (47.72, 10.05), (48.10, 10.06),
    (48.36, 9.93), (48.49, 10.02), (48.56, 10.20), (48.72, 10.22), (48.75, 10.38),
    (48.95, 10.38), (49.18, 10.08), (49.46, 10.04), (49.46, 9.88), (49.68, 9.76),
    (49.72, 9.58), (49.73, 9.43), (49.62, 9.38), (49.55, 9.05), (49.80, 9.06),
    (49.86, 9.00), (50.07, 8.94), (50.16, 9.15), (50.13, 9.40), (50.26, 9.48),
    (50.28, 9.62), (50.44, 9.74), (50.58, 10.10), (50.42, 10.42), (50.35, 10.62),
    (50.42, 10.78), (50.39, 11.17), (50.50, 11.21), (50.54, 11.38), (50.42, 11.52),
    (50.44, 11.94), (50.32, 12.14), (50.11, 12.25), (49.98, 12.53), (49.77, 12.52),
    (49.45, 12.72), (49.35, 13.03), (49.12, 13.28), (48.96, 13.63), (48.77, 13.87),
    (48.49, 13.76), (48.53, 13.49), (48.30, 13.39), (48.21, 12.94), (48.10, 12.80),
    (47.93, 12.97), (47.84, 13.02), (47.74, 12.99), (47.69, 13.13), (47.44, 13.04),
    (47.52, 12.77), (47.62, 12.72), (47.59, 12.48), (47.66, 12.28), (47.58, 12.18),
    (47.56, 11.66), (47.38, 11.32), (47.38, 10.96), (47.51, 10.84), (47.53, 10.50),
    (47.36, 10.44), (47.25, 10.20), (47.37, 10.20), (47.42, 10.06), (47.52, 9.90),
)  # fmt: skip


def parse_coordinates(text: str) -> tuple[float, float]:
    """Return (lat, lon) from text such as "48.137, 11.575". Raises ValueError."""
    if match := COORDINATE_PAIR.fullmatch(text.strip(" ()")):
        lat, lon = (float(number.replace(",", ".")) for number in match.groups())
        if abs(lat) <= 90 and abs(lon) <= 180:
            return lat, lon
    raise ValueError(f"text={text!r} is not a pair of latitude and longitude")


def is_in_bavaria(lat: float, lon: float) -> bool:
    """Ray casting: an eastward ray from inside crosses an odd number of the outline's edges."""
    edges = pairwise([*BAVARIA_OUTLINE, BAVARIA_OUTLINE[0]])
    crossing_count = sum(
        lon < start_lon + (end_lon - start_lon) * (lat - start_lat) / (end_lat - start_lat)
        for (start_lat, start_lon), (end_lat, end_lon) in edges
        if (start_lat > lat) != (end_lat > lat)
    )
    return crossing_count % 2 == 1
