"""Rendering of illustrations/. Imports no models, so that worker processes need no setup."""

import hashlib
import tempfile
from functools import cache
from pathlib import Path
from string import Template

import resvg_py
import yaml

from ringsum.media.encoding import EncodedImage, encode_image

ILLUSTRATION_DIRECTORY = Path(__file__).parent / "illustrations"
IMAGE_WIDTH = 960
# Rasterizing takes most of a first seed, so all databases on a machine share the results.
CACHE_DIRECTORY = Path(tempfile.gettempdir()) / "ringsum-illustrations" / str(IMAGE_WIDTH)


@cache
def build_svg(name: str) -> str:
    """Return the SVG document for `name`, which has the form "scene/palette"."""
    scene_name, palette_name = name.split("/")
    palette = _load_palettes()[palette_name]
    scene = _load_template(f"scenes/{scene_name}.svg").substitute(palette)
    return _load_template("canvas.svg").substitute(palette, scene=scene)


def render_svg(svg: str) -> EncodedImage:
    png_path = CACHE_DIRECTORY / f"{hashlib.sha256(svg.encode()).hexdigest()}.png"
    if not png_path.exists():
        png = resvg_py.svg_to_bytes(svg_string=svg, width=IMAGE_WIDTH, skip_system_fonts=True)
        _write_file_atomically(png_path, png)
    with png_path.open("rb") as source:
        return encode_image(source)


def _write_file_atomically(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with tempfile.NamedTemporaryFile(dir=path.parent, delete=False) as file:
        file.write(content)
    Path(file.name).replace(path)


@cache
def _load_palettes() -> dict[str, dict[str, str]]:
    return dict(yaml.safe_load((ILLUSTRATION_DIRECTORY / "palettes.yaml").read_bytes()))


def _load_template(relative_path: str) -> Template:
    return Template((ILLUSTRATION_DIRECTORY / relative_path).read_text(encoding="utf-8"))
