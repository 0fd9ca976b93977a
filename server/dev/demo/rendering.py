"""Rendering of illustrations/. Imports no models, so that worker processes need no setup."""

from functools import cache
from io import BytesIO
from pathlib import Path
from string import Template

import resvg_py
import yaml

from ringsum.media.encoding import EncodedImage, encode_image

ILLUSTRATION_DIRECTORY = Path(__file__).parent / "illustrations"
IMAGE_WIDTH = 1080


def build_svg(name: str) -> str:
    """Return the SVG document for `name`, which has the form "scene/palette"."""
    scene_name, palette_name = name.split("/")
    palette = _load_palettes()[palette_name]
    scene = _load_template(f"scenes/{scene_name}.svg").substitute(palette)
    return _load_template("canvas.svg").substitute(palette, scene=scene)


def render_svg(svg: str) -> EncodedImage:
    png = resvg_py.svg_to_bytes(svg_string=svg, width=IMAGE_WIDTH, skip_system_fonts=True)
    return encode_image(BytesIO(png))


@cache
def _load_palettes() -> dict[str, dict[str, str]]:
    return dict(yaml.safe_load((ILLUSTRATION_DIRECTORY / "palettes.yaml").read_bytes()))


def _load_template(relative_path: str) -> Template:
    return Template((ILLUSTRATION_DIRECTORY / relative_path).read_text(encoding="utf-8"))
