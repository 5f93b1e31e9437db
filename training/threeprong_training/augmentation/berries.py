"""Moves red berries between photos, so that berries do not predict the class."""

import cv2
import numpy as np

from ..arrays import Image, Sprite
from ..dataset import Photo

MIN_CLUSTER_PIXELS = 60


def find_red_pixels(image: Image) -> Image:
    hsv = cv2.cvtColor(image, cv2.COLOR_RGB2HSV)
    orange_red = cv2.inRange(hsv, (0, 140, 90), (6, 255, 255))
    crimson = cv2.inRange(hsv, (170, 120, 90), (180, 255, 255))
    return cv2.bitwise_or(orange_red, crimson)


def extract_berry_sprites(photos: list[Photo]) -> list[Sprite]:
    """Cut the largest red cluster out of each photo tagged `berries`."""
    sprites = []
    for photo in photos:
        if "berries" not in photo.tags:
            continue
        mask = cv2.morphologyEx(find_red_pixels(photo.image), cv2.MORPH_CLOSE, np.ones((5, 5)))
        _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask)
        statistics[0] = 0
        label = statistics[:, cv2.CC_STAT_AREA].argmax()
        left, top, width, height, area = statistics[label]
        if area >= MIN_CLUSTER_PIXELS:
            alpha = cv2.blur((labels == label).astype(np.uint8) * 255, (3, 3))
            sprites.append(np.dstack([photo.image, alpha])[top : top + height, left : left + width])
    return sprites


def paste_berries(image: Image, sprite: Sprite, rng: np.random.Generator) -> Image:
    """Return a copy of `image` with `sprite` near its centre."""
    height, width = image.shape[:2]
    scale = min(height, width) * rng.uniform(0.05, 0.2) / max(sprite.shape[:2])
    sprite = cv2.resize(np.rot90(sprite, int(rng.integers(4))), None, fx=scale, fy=scale)
    top = int((height - sprite.shape[0]) * rng.beta(6, 6))
    left = int((width - sprite.shape[1]) * rng.beta(6, 6))
    result = image.copy()
    region = result[top : top + sprite.shape[0], left : left + sprite.shape[1]]
    alpha = sprite[..., 3:] / 255
    region[:] = sprite[..., :3] * alpha + region * (1 - alpha)
    return result


def recolor_berries(image: Image) -> Image:
    """Return a copy of `image` with its red berries turned an unripe green."""
    is_red = cv2.dilate(find_red_pixels(image), np.ones((5, 5))) > 0
    result = image.copy()
    result[is_red] = image[is_red].max(axis=1, keepdims=True) * np.array([0.5, 0.7, 0.35])
    return result
