"""The model's input size and the app's frame sampling (src/detection/sampling.js)."""

import numpy as np

from .arrays import FloatArray, Image

INPUT_HEIGHT = 288
INPUT_WIDTH = 192
CELL_SIZE = 16
GRID_HEIGHT = INPUT_HEIGHT // CELL_SIZE
GRID_WIDTH = INPUT_WIDTH // CELL_SIZE
SCREEN_ASPECT_RATIO = 9 / 19.5


def sample_frame(frame: Image) -> Image:
    """Resize `frame` to the input size by taking the pixel under each input pixel's centre."""
    height, width = frame.shape[:2]
    rows = ((np.arange(INPUT_HEIGHT) + 0.5) * height / INPUT_HEIGHT).astype(int)
    columns = ((np.arange(INPUT_WIDTH) + 0.5) * width / INPUT_WIDTH).astype(int)
    return np.asarray(frame[rows][:, columns])


def compute_iou(box: FloatArray, other_boxes: FloatArray) -> FloatArray:
    """Return the IoU of `box` with each of `other_boxes`, all as (left, top, right, bottom)."""
    overlap = np.minimum(box[2:], other_boxes[:, 2:]) - np.maximum(box[:2], other_boxes[:, :2])
    intersection = overlap.clip(0).prod(axis=1)
    areas = (box[2:] - box[:2]).prod() + (other_boxes[:, 2:] - other_boxes[:, :2]).prod(axis=1)
    return np.asarray(intersection / np.maximum(areas - intersection, 1e-9))
