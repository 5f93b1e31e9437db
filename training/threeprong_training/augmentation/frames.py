"""Composes training frames. Positives and negatives take the same paths, so seams are no clue."""

import cv2
import numpy as np

from ..arrays import FloatArray, Image
from ..geometry import INPUT_HEIGHT
from .camera_effects import apply_camera_effects
from .canvas import INPUT_SIZE, Frame, Layer, paste_layer, warp_image
from .placement import choose_angle, choose_stretch, choose_tiles, create_placement
from .sources import PhotoSource

FRAME_CENTRE = np.array(INPUT_SIZE) / 2
MOSAIC_SHARE = 0.4


def get_size(image: Image) -> FloatArray:
    return np.array(image.shape[1::-1], float)


def choose_focus(layer: Layer, rng: np.random.Generator) -> FloatArray:
    """Return the centre of one of the layer's plants, or a point near the layer's centre."""
    if len(layer.boxes):
        box = layer.boxes[rng.integers(len(layer.boxes))]
        return np.asarray((box[:2] + box[2:4]) / 2)
    return get_size(layer.image) * rng.normal(0.5, 0.06, 2)


class FrameGenerator:
    def __init__(self, source: PhotoSource) -> None:
        self.source = source

    def generate_frame(self, rng: np.random.Generator, is_positive: bool) -> Frame:
        stretch, oversampling = choose_stretch(rng), rng.uniform(1.3, 2.3)
        background = self.source.choose_background(rng)
        scale, angle = rng.uniform(0.35, 0.9), choose_angle(rng)
        centre = get_size(background) / 2
        matrix = create_placement(rng, centre, FRAME_CENTRE, scale, stretch, angle)
        frame = Frame(warp_image(background, matrix, oversampling, cv2.BORDER_REFLECT))
        place_layers = self.place_mosaic if rng.random() < MOSAIC_SHARE else self.place_close_view
        for layer, matrix in place_layers(rng, is_positive, stretch):
            paste_layer(frame, layer, matrix, oversampling)
        frame.image = apply_camera_effects(frame.image, rng)
        return frame

    def place_close_view(
        self, rng: np.random.Generator, is_positive: bool, stretch: float
    ) -> list[tuple[Layer, FloatArray]]:
        layer = self.source.choose_layer(rng, is_positive)
        size = get_size(layer.image)
        if rng.random() < 0.4:  # The whole photo, turned to portrait, about fills the frame.
            angle = np.pi * (rng.integers(2) + 0.5 * (size[0] > size[1]))
            zoom, focus, target = rng.uniform(0.97, 1.2), size / 2, FRAME_CENTRE
        else:
            angle, zoom = choose_angle(rng), np.exp(rng.uniform(np.log(0.55), np.log(1.6)))
            focus, target = choose_focus(layer, rng), FRAME_CENTRE * rng.uniform(0.65, 1.35, 2)
        scale = zoom * INPUT_HEIGHT / size.max()
        return [(layer, create_placement(rng, focus, target, scale, stretch, angle))]

    def place_mosaic(
        self, rng: np.random.Generator, is_positive: bool, stretch: float
    ) -> list[tuple[Layer, FloatArray]]:
        placements = []
        tiles = choose_tiles(rng)
        positive_count = rng.integers(1, len(tiles) // 2 + 2) if is_positive else 0
        for index, (centre, side) in enumerate(tiles):
            # Positives are pasted last, so that no negative hides one.
            layer = self.source.choose_layer(rng, bool(index >= len(tiles) - positive_count))
            size = get_size(layer.image)
            scale = side / np.sqrt(size.prod() * stretch)
            matrix = create_placement(rng, size / 2, centre, scale, stretch, choose_angle(rng))
            placements.append((layer, matrix))
        return placements
