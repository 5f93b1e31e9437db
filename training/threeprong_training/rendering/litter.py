"""Draws a hardwood forest floor."""

import numpy as np

from ..arrays import Image
from .leaves import LeafShape, draw_leaf
from .painter import Painter

SOIL_COLOR = (34, 25, 18)
LEAF_COLORS = [(128, 88, 54), (112, 74, 46), (146, 112, 74), (96, 70, 50), (134, 82, 48)]
LEAF_SHAPES = [
    LeafShape(0.58, 0.45, 12, 0.015, vein_count=11),  # Beech
    LeafShape(0.5, 0.58, 4, 0.17, vein_count=4, has_lobes=True),  # Oak
    LeafShape(0.74, 0.38, 3.2, 0.13, vein_count=4),  # Maple
    LeafShape(0.42, 0.52, 20, 0.008),  # Hickory
]
LAYER_BRIGHTNESSES = (0.55, 0.75, 0.92)


def render_litter(width: int, height: int, leaf_length: float, rng: np.random.Generator) -> Image:
    painter = Painter(np.full((height, width, 3), SOIL_COLOR, np.uint8), rng)

    def choose_segment(length: float) -> tuple[complex, complex]:
        centre = complex(rng.uniform(0, width), rng.uniform(0, height))
        half = length / 2 * complex(np.exp(1j * rng.uniform(0, 2 * np.pi)))
        return centre - half, centre + half

    leaves_per_layer = int(3.2 * width * height / leaf_length**2)
    for brightness in LAYER_BRIGHTNESSES:
        for _ in range(leaves_per_layer // 40):
            start, end = choose_segment(leaf_length * rng.uniform(1, 3))
            painter.draw_stalk(start, end, leaf_length * rng.uniform(0.02, 0.05), (84, 68, 54))
        for _ in range(leaves_per_layer):
            base, tip = choose_segment(leaf_length * rng.uniform(0.6, 1.3))
            red, green, blue = rng.choice(LEAF_COLORS) * brightness * rng.lognormal(0, 0.12)
            shape = LEAF_SHAPES[rng.integers(len(LEAF_SHAPES))]
            draw_leaf(painter, base, tip, shape, (red, green, blue), 0.045, mottling=0.07)
    painter.pixels *= 1 + 0.11 * painter.create_noise((height, width), leaf_length * 2.5)[..., None]
    return painter.to_image()
