"""A training frame under construction, and the compositing of layers onto it."""

from dataclasses import dataclass, field

import cv2
import numpy as np

from ..arrays import FloatArray, Image
from ..geometry import CELL_SIZE, GRID_HEIGHT, GRID_WIDTH, INPUT_HEIGHT, INPUT_WIDTH

INPUT_SIZE = (INPUT_WIDTH, INPUT_HEIGHT)
MIN_VISIBLE_FRACTION = 0.35
MIN_BOX_PIXELS = 26
NO_PHOTO = -1


def create_empty_boxes() -> FloatArray:
    return np.zeros((0, 5), np.float32)


@dataclass
class Layer:
    """Pixels to paste. `boxes` rows are (left, top, right, bottom, is_crowd)."""

    image: Image
    alpha: Image
    boxes: FloatArray = field(default_factory=create_empty_boxes)
    photo_index: int = NO_PHOTO


@dataclass
class Frame:
    """`ignored_boxes` are plants too small or too hidden to count as positive or negative.

    `photo_indices` holds the index of the photo that was pasted over each cell.
    """

    image: Image
    boxes: FloatArray = field(default_factory=create_empty_boxes)
    ignored_boxes: FloatArray = field(default_factory=create_empty_boxes)
    photo_indices: FloatArray = field(
        default_factory=lambda: np.full((GRID_HEIGHT, GRID_WIDTH), NO_PHOTO, np.int32)
    )


def transform_boxes(boxes: FloatArray, matrix: FloatArray) -> FloatArray:
    """Map boxes through a 2 x 3 affine `matrix`, treating each plant as a rounded rectangle."""
    centres = (boxes[:, :2] + boxes[:, 2:4]) / 2 @ matrix[:, :2].T + matrix[:, 2]
    radii = (boxes[:, 2:4] - boxes[:, :2]) / 2
    extents = np.linalg.norm(radii[:, None, :] * matrix[:, :2], ord=2.1, axis=2)
    return np.hstack([centres - extents, centres + extents, boxes[:, 4:]]).astype(np.float32)


def warp_image(image: Image, matrix: FloatArray, oversampling: float, border: int) -> Image:
    """Warp to the input size as the app does: by point-sampling a frame of higher resolution.

    `oversampling` is that frame's resolution relative to the input's.
    """
    frame_scale = np.sqrt(abs(np.linalg.det(matrix[:, :2]))) * oversampling
    if frame_scale < 0.85:
        resized = cv2.resize(image, None, None, frame_scale, frame_scale, cv2.INTER_AREA)
        image, matrix = resized, matrix / [frame_scale, frame_scale, 1]
    is_point_sampled = oversampling > 1.5 and frame_scale < 1.2
    flags = cv2.INTER_NEAREST if is_point_sampled else cv2.INTER_LINEAR
    return cv2.warpAffine(image, matrix, INPUT_SIZE, flags=flags, borderMode=border)


def paste_layer(frame: Frame, layer: Layer, matrix: FloatArray, oversampling: float) -> None:
    """Composite `layer` through `matrix` and add its labels to `frame`."""
    image = warp_image(layer.image, matrix, oversampling, cv2.BORDER_REPLICATE)
    alpha = cv2.warpAffine(layer.alpha, matrix, INPUT_SIZE).astype(np.float32) / 255
    frame.image = cv2.blendLinear(image, frame.image, alpha, 1 - alpha)

    cell_alpha = alpha[CELL_SIZE // 2 :: CELL_SIZE, CELL_SIZE // 2 :: CELL_SIZE]
    frame.photo_indices[cell_alpha > 0.5] = layer.photo_index

    boxes = transform_boxes(layer.boxes, matrix)
    clipped = boxes.clip(0, [*INPUT_SIZE, *INPUT_SIZE, 1]).astype(np.float32)
    areas = (boxes[:, 2:4] - boxes[:, :2]).prod(axis=1)
    visible_areas = (clipped[:, 2:4] - clipped[:, :2]).prod(axis=1)
    is_usable = visible_areas > np.maximum(MIN_VISIBLE_FRACTION * areas, MIN_BOX_PIXELS**2)
    frame.boxes = np.vstack([frame.boxes, clipped[is_usable]])
    is_ignored = ~is_usable & (visible_areas > 0)
    frame.ignored_boxes = np.vstack([frame.ignored_boxes, clipped[is_ignored]])
