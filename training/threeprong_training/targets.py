"""Converts a frame's boxes to per-cell training targets."""

from typing import NamedTuple

import numpy as np

from .arrays import FloatArray
from .geometry import CELL_SIZE, GRID_HEIGHT, GRID_WIDTH

MAX_INSTANCE_COUNT = 6
MIN_RADIUS_CELLS = 1.3


class Targets(NamedTuple):
    instance_weights: FloatArray  # (rows, columns, instances): peaks at each plant's centre
    negative_mask: FloatArray  # (rows, columns): 1 where the cell is clear of every plant
    distances: FloatArray  # (rows, columns, 4): cells to the left, top, right, bottom edge
    box_weights: FloatArray  # (rows, columns): sums to 1 for each plant with a usable box


def build_targets(boxes: FloatArray, ignored_boxes: FloatArray) -> Targets:
    """Rows of both arrays are (left, top, right, bottom, is_crowd) in input pixels."""
    y, x = np.mgrid[:GRID_HEIGHT, :GRID_WIDTH].astype(np.float32) + 0.5
    instance_weights = np.zeros((*x.shape, MAX_INSTANCE_COUNT), np.float32)
    negative_mask = np.ones_like(x)
    distances = np.ones((*x.shape, 4), np.float32)
    box_weights = np.zeros_like(x)

    for left, top, right, bottom in np.concatenate([boxes, ignored_boxes])[:, :4] / CELL_SIZE:
        negative_mask[(x > left - 1) & (x < right + 1) & (y > top - 1) & (y < bottom + 1)] = 0

    # Smaller plants are written last, so they own the cells that they share with larger ones.
    areas = (boxes[:, 2] - boxes[:, 0]) * (boxes[:, 3] - boxes[:, 1])
    for index, box in enumerate(boxes[np.argsort(-areas)][:MAX_INSTANCE_COUNT]):
        left, top, right, bottom = box[:4] / CELL_SIZE
        offset_x = (x - (left + right) / 2) / max((right - left) / 2, MIN_RADIUS_CELLS)
        offset_y = (y - (top + bottom) / 2) / max((bottom - top) / 2, MIN_RADIUS_CELLS)
        weights = (1 - (offset_x**2 + offset_y**2) / 0.7).clip(0)
        instance_weights[..., index] = weights
        if not box[4]:
            is_inside = weights > 0
            distances[is_inside] = np.dstack([x - left, y - top, right - x, bottom - y])[is_inside]
            box_weights[is_inside] = weights[is_inside] / weights.sum()
    return Targets(instance_weights, negative_mask, distances, box_weights)
