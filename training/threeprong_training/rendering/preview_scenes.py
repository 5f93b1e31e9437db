"""Writes the scenes that the app's browser preview and tests use."""

import argparse
from collections.abc import Callable
from pathlib import Path

import cv2
import numpy as np

from ..arrays import Image
from .litter import render_litter
from .painter import Painter
from .plants import draw_berries, draw_creeper, draw_ginseng

WIDTH, HEIGHT = 960, 1280
CENTRE = complex(WIDTH / 2, HEIGHT * 0.46)
JPEG_QUALITY = 76
SUMMER_GREEN = (84, 146, 70)
# Training seeds its renderer with sequences of several numbers, so it never sees these scenes.
SCENE_SEED = 1000


def draw_summer_ginseng(painter: Painter) -> None:
    draw_ginseng(painter, CENTRE, 245, SUMMER_GREEN)
    draw_berries(painter, CENTRE, 245)


def draw_autumn_ginseng(painter: Painter) -> None:
    draw_ginseng(painter, CENTRE, 245, (200, 182, 66))


def draw_ginseng_patch(painter: Painter) -> None:
    draw_ginseng(painter, CENTRE + complex(-50, -195), 195, SUMMER_GREEN, prong_count=4)
    draw_berries(painter, CENTRE + complex(-50, -195), 195)
    draw_ginseng(painter, CENTRE + complex(65, 215), 180, (96, 152, 72))


SCENES: dict[str, Callable[[Painter], None]] = {
    "ginseng": draw_summer_ginseng,
    "ginseng-autumn": draw_autumn_ginseng,
    "ginseng-patch": draw_ginseng_patch,
    "virginia-creeper": lambda painter: draw_creeper(painter, CENTRE, 290, (68, 126, 64)),
    "forest-floor": lambda painter: None,
}


def render_scene(draw_plants: Callable[[Painter], None], seed: int) -> Image:
    rng = np.random.default_rng(seed)
    out_of_focus_floor = cv2.GaussianBlur(render_litter(WIDTH, HEIGHT, 135, rng), (0, 0), 1.1)
    painter = Painter(out_of_focus_floor, rng)
    draw_plants(painter)
    return painter.to_image()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    output_directory = parser.parse_args().output_directory
    output_directory.mkdir(parents=True, exist_ok=True)
    for index, (name, draw_plants) in enumerate(SCENES.items()):
        image = render_scene(draw_plants, SCENE_SEED + index)[..., ::-1]
        _, jpeg = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])
        (output_directory / f"{name}.jpg").write_bytes(jpeg.tobytes())
