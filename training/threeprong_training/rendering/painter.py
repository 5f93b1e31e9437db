"""A floating-point canvas that composites shapes with soft shadows."""

import cv2
import numpy as np

from ..arrays import FloatArray, Image

# Points are complex numbers, x + iy in pixels, so that multiplying by exp(i * angle) rotates them.
Color = tuple[float, float, float]


class Painter:
    def __init__(self, background: Image, rng: np.random.Generator) -> None:
        self.pixels = background.astype(np.float32)
        self.coverage: FloatArray = np.zeros(background.shape[:2], np.float32)
        self.rng = rng
        self.light_direction = complex(np.exp(1j * rng.uniform(0, 2 * np.pi)))

    def get_window(self, centre: complex, radius: float) -> FloatArray:
        """Return the points of the canvas within a square around `centre`. It may be empty."""
        height, width = self.coverage.shape
        columns = np.arange(
            max(0, int(centre.real - radius)), min(width, int(centre.real + radius))
        )
        rows = np.arange(max(0, int(centre.imag - radius)), min(height, int(centre.imag + radius)))
        return np.asarray(columns[None, :] + 1j * rows[:, None], np.complex64)

    def composite(
        self, window: FloatArray, colors: FloatArray, alpha: FloatArray, elevation: float
    ) -> None:
        """Paint `colors` over `window`, with the shadow of a shape `elevation` pixels above it."""
        top, left = int(window[0, 0].imag), int(window[0, 0].real)
        region = np.s_[top : top + window.shape[0], left : left + window.shape[1]]
        offset = -self.light_direction * elevation * 0.7
        translation = np.array([[1, 0, offset.real], [0, 1, offset.imag]])
        shadow = cv2.warpAffine(alpha.astype(np.float32), translation, alpha.shape[::-1])
        shadow = cv2.GaussianBlur(shadow, (0, 0), max(0.6, elevation * 0.7))
        below = self.pixels[region] * (1 - 0.55 * shadow[..., None])
        self.pixels[region] = below + (colors - below) * alpha[..., None]
        self.coverage[region] = np.maximum(self.coverage[region], alpha)

    def draw_stalk(self, start: complex, end: complex, width: float, color: Color) -> None:
        length = abs(end - start)
        window = self.get_window((start + end) / 2, length * 0.6 + width * 6)
        if not window.size:
            return
        local = (window - start) * length / (end - start)
        along = (local.real / length).clip(0, 1)
        curve = self.rng.normal(0, 0.025) * length * np.sin(np.pi * along)
        distance = np.abs(local - along * length - 1j * curve)
        shading = 1.1 - 0.45 * (distance / (width / 2 + 0.5)).clip(0, 1) ** 2
        alpha = (width / 2 + 0.5 - distance).clip(0, 1)
        self.composite(window, shading[..., None] * color, alpha, width * 1.2)

    def draw_berry(self, centre: complex, radius: float, color: Color) -> None:
        window = self.get_window(centre, radius * 2.5 + 2)
        if not window.size:
            return
        offset = (window - centre) / radius
        light_distance = np.abs(offset - self.light_direction * 0.4)
        colors = (1.1 - 0.42 * light_distance)[..., None] * color
        highlight = 150 * np.exp(-((light_distance / 0.2) ** 2))
        alpha = ((1 - np.abs(offset)) * radius + 0.5).clip(0, 1)
        self.composite(window, colors + highlight[..., None], alpha, radius * 0.4)

    def create_noise(self, shape: tuple[int, ...], feature_pixels: float) -> FloatArray:
        coarse_shape = (int(shape[0] / feature_pixels) + 2, int(shape[1] / feature_pixels) + 2)
        coarse = self.rng.standard_normal(coarse_shape, np.float32)
        return cv2.resize(coarse, (shape[1], shape[0]), interpolation=cv2.INTER_CUBIC)

    def to_image(self) -> Image:
        return np.asarray(self.pixels.clip(0, 255), np.uint8)
