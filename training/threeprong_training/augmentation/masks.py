"""Alpha masks that decide how much of a photo is pasted."""

import cv2
import numpy as np

from ..arrays import Image

MIN_EXCESS_GREEN = 20


def create_edge_mask(image: Image, rng: np.random.Generator) -> Image:
    """Keep the whole photo, with either a hard or a feathered edge."""
    alpha = np.full(image.shape[:2], 255, np.uint8)
    if rng.random() < 0.5:
        return alpha
    feather = int(min(alpha.shape) * rng.uniform(0.03, 0.15)) + 1
    blurred = cv2.blur(alpha, (feather, feather), borderType=cv2.BORDER_CONSTANT)
    return cv2.addWeighted(blurred, 2, blurred, 0, -255)


def create_foliage_mask(image: Image) -> Image:
    """Keep the green and yellow pixels, which moves the plants onto another background."""
    excess_green = cv2.blur(cv2.transform(image, np.array([[-1.0, 2.0, -1.0]])), (3, 3))
    _, mask = cv2.threshold(excess_green, MIN_EXCESS_GREEN, 255, cv2.THRESH_BINARY)
    return cv2.blur(cv2.morphologyEx(mask, cv2.MORPH_CLOSE, np.ones((5, 5))), (3, 3))
