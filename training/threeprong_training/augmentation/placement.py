"""Random affine transforms from layer pixels to input pixels."""

import numpy as np

from ..arrays import FloatArray
from ..geometry import INPUT_HEIGHT, INPUT_WIDTH


def create_placement(
    rng: np.random.Generator,
    source_centre: FloatArray,
    target_centre: FloatArray,
    scale: float,
    stretch: float,
    angle: float,
) -> FloatArray:
    """Return a 2 x 3 matrix, mirrored at random. `stretch` is the view's horizontal distortion."""
    rotation = np.array([[np.cos(angle), -np.sin(angle)], [np.sin(angle), np.cos(angle)]])
    tilt = rng.lognormal(0, 0.2 if rng.random() < 0.15 else 0.07)
    source_scales = np.diag([rng.choice([-1, 1]) * tilt, 1 / tilt])
    linear = np.diag([scale * stretch, scale]) @ rotation @ source_scales
    return np.column_stack([linear, target_centre - linear @ source_centre])


def choose_angle(rng: np.random.Generator) -> float:
    """Return any angle, or a right angle, for which the labelled box stays exact."""
    return rng.uniform(0, 2 * np.pi) if rng.random() < 0.5 else int(rng.integers(4)) * np.pi / 2


def choose_stretch(rng: np.random.Generator) -> float:
    """Return the distortion of resizing a view, from a phone screen to a square, to the input."""
    view_aspect_ratio = rng.choice([0.46, 0.51, 0.56, 0.67, 0.75, 0.75, 0.75, 0.9])
    return float(INPUT_WIDTH / INPUT_HEIGHT / view_aspect_ratio)


def choose_tiles(rng: np.random.Generator) -> list[tuple[FloatArray, float]]:
    """Return the (centre, side length) of square tiles that hardly overlap, in random order."""
    layouts = [(2, 1), (3, 2), (3, 2), (4, 2)]
    row_count, column_count = layouts[rng.integers(len(layouts))]
    spacing = np.array([INPUT_WIDTH / column_count, INPUT_HEIGHT / row_count])
    tiles = []
    for index in rng.permutation(row_count * column_count)[: rng.integers(3, 7)]:
        side = spacing.min() * rng.uniform(0.7, 1.1)
        centre = (np.array([index % column_count, index // column_count]) + 0.5) * spacing
        tiles.append((centre + rng.uniform(-0.5, 0.5, 2) * (spacing - side).clip(10), side))
    return tiles
