"""Deformation, lighting, motion and sensor effects, applied to frames of every class alike."""

import cv2
import numpy as np

from ..arrays import FloatArray, Image


def create_noise_field(rng: np.random.Generator, image: Image, cell_count: int) -> FloatArray:
    """Return smooth unit noise of `image`'s size with `cell_count` features across its width."""
    height, width = image.shape[:2]
    coarse = rng.standard_normal((cell_count * height // width + 1, cell_count), np.float32)
    return cv2.resize(coarse, (width, height), interpolation=cv2.INTER_CUBIC)


def shift_colors(image: Image, rng: np.random.Generator) -> Image:
    hue_shift = rng.normal(0, 4)
    levels = np.arange(256)
    hues = (levels + hue_shift) % 180
    if rng.random() < 0.1:  # Autumn: green hues move to yellow.
        hues = np.interp(levels, [0, 22, 75, 95, 255], [0, 22, rng.uniform(26, 38), 95, 255])
    table = np.dstack([hues, levels * rng.lognormal(0, 0.22), levels]).clip(0, 255)
    hsv = cv2.LUT(cv2.cvtColor(image, cv2.COLOR_RGB2HSV), table.astype(np.uint8))
    return cv2.cvtColor(hsv, cv2.COLOR_HSV2RGB)


def bend_leaves(image: Image, rng: np.random.Generator) -> Image:
    """Displace pixels by a smooth field, too little to move a box but enough to vary a shape."""
    cell_count = int(rng.integers(4, 10))
    amplitude = np.float32(rng.uniform(0.04, 0.11) * image.shape[1] / cell_count)
    rows, columns = np.indices(image.shape[:2], np.float32)
    source_x = columns + amplitude * create_noise_field(rng, image, cell_count)
    source_y = rows + amplitude * create_noise_field(rng, image, cell_count)
    return cv2.remap(image, source_x, source_y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REFLECT)


def add_dappled_sun(image: Image, rng: np.random.Generator) -> Image:
    field = create_noise_field(rng, image, int(rng.integers(4, 16)))
    sunlight = ((field - rng.uniform(0, 0.7)) * rng.uniform(1.5, 5) + 0.5).clip(0, 1)
    shade_gain, sun_gain = rng.uniform(0.4, 0.85), rng.uniform(1.15, 1.8)
    gain = shade_gain + (sun_gain - shade_gain) * sunlight
    return cv2.multiply(image, cv2.merge([gain, gain, gain]), dtype=cv2.CV_8U)


def add_motion_blur(image: Image, rng: np.random.Generator) -> Image:
    angle, half_length = rng.uniform(0, np.pi), rng.uniform(1, 3.5)
    offsets = np.linspace(-half_length, half_length, 32)
    kernel = np.zeros((9, 9), np.float32)
    rows, columns = (np.rint(4 + offsets * axis(angle)).astype(int) for axis in (np.sin, np.cos))
    np.add.at(kernel, (rows, columns), 1 / len(offsets))
    return cv2.filter2D(image, -1, kernel)


def adjust_exposure(image: Image, rng: np.random.Generator) -> Image:
    gains = rng.lognormal(0, 0.12) * rng.lognormal(0, 0.05, 3)
    black_level = 0.0
    condition = rng.random()
    if condition < 0.1:  # Deep shade: dark and blue.
        gains *= rng.uniform(0.3, 0.6) * np.array([0.92, 1, 1.1])
    elif condition < 0.2:  # Print or glare: raised blacks.
        black_level = rng.uniform(0.05, 0.25)
    levels = (np.arange(256)[None, :, None] / 255) ** rng.lognormal(0, 0.18)
    table = (black_level + (1 - 1.3 * black_level) * levels * gains).clip(0, 1) * 255
    return cv2.LUT(image, table.astype(np.uint8))


def apply_camera_effects(image: Image, rng: np.random.Generator) -> Image:
    if rng.random() < 0.35:
        image = bend_leaves(image, rng)
    if rng.random() < 0.15:
        image = add_dappled_sun(image, rng)
    blur_choice = rng.random()
    if blur_choice < 0.17:
        image = add_motion_blur(image, rng)
    elif blur_choice < 0.27:
        image = cv2.GaussianBlur(image, (0, 0), rng.uniform(0.4, 1.1))
    image = adjust_exposure(image, rng)
    if rng.random() < 0.25:
        noise = rng.standard_normal(image.shape, np.float32) * np.float32(rng.uniform(1, 7))
        image = cv2.add(image, noise, dtype=cv2.CV_8U)
    return image
