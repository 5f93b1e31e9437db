"""Rendered training photos, above all of the look-alikes that the dataset lacks."""

import cv2
import numpy as np

from ..arrays import Image
from ..dataset import Photo
from .litter import render_litter
from .painter import Color, Painter
from .plants import (
    draw_berries,
    draw_buckeye,
    draw_creeper,
    draw_ginseng,
    draw_hickory,
    draw_sarsaparilla,
)

WIDTH, HEIGHT = 288, 384
LITTER_COUNT = 6
LOOKALIKES = [
    ("Aralia nudicaulis", draw_sarsaparilla),
    ("Parthenocissus quinquefolia", draw_creeper),
    ("Carya", draw_hickory),
    ("Aralia nudicaulis", draw_sarsaparilla),
    ("Parthenocissus quinquefolia", draw_creeper),
    ("Aesculus", draw_buckeye),
]


def choose_leaf_color(rng: np.random.Generator) -> Color:
    green = rng.uniform(115, 195)
    red_ratio = rng.uniform(0.95, 1.12) if rng.random() < 0.2 else rng.uniform(0.5, 0.75)
    return green * red_ratio, green, green * rng.uniform(0.32, 0.62)


def render_photo(index: int, background: Image, rng: np.random.Generator) -> Photo:
    """Render ginseng for every third `index`, and a look-alike otherwise."""
    painter = Painter(cv2.resize(background, (WIDTH, HEIGHT), interpolation=cv2.INTER_AREA), rng)
    centre = complex(WIDTH * rng.uniform(0.46, 0.54), HEIGHT * rng.uniform(0.42, 0.58))
    radius, color = WIDTH * rng.uniform(0.3, 0.48), choose_leaf_color(rng)
    boxes = np.zeros((0, 5), np.float32)
    if index % 3 == 0:
        category, species = "rendered_ginseng", "Panax quinquefolius"
        draw_ginseng(painter, centre, radius, color, int(rng.choice([2, 3, 3, 3, 4])))
        left, top, width, height = cv2.boundingRect((painter.coverage > 0.5).astype(np.uint8))
        boxes = np.array([[left, top, left + width, top + height, 0]], np.float32)
    else:
        category = "rendered_lookalike"
        species, draw_lookalike = LOOKALIKES[rng.integers(len(LOOKALIKES))]
        draw_lookalike(painter, centre, radius, color)
    if rng.random() < 0.35:
        draw_berries(painter, centre, radius)
    return Photo(f"rendered/{index}", category, species, "rendered", "", painter.to_image(), boxes)


def render_training_photos(photos: list[Photo], count: int, seed: int) -> list[Photo]:
    """Draw `count` plants, on procedural litter or on the forest floors among `photos`."""
    rng = np.random.default_rng([seed, count, 1, 1])
    litters = [render_litter(WIDTH, HEIGHT, rng.uniform(35, 70), rng) for _ in range(LITTER_COUNT)]
    floors = [photo.image for photo in photos if photo.category == "forest_floor"]
    rendered_photos = []
    for index in range(count):
        backgrounds = floors if rng.random() < 0.6 else litters
        rendered_photos.append(
            render_photo(index, backgrounds[rng.integers(len(backgrounds))], rng)
        )
    return rendered_photos
