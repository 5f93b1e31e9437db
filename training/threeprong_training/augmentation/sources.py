"""Draws random layers from the training photos."""

from collections import Counter

import numpy as np

from ..arrays import FloatArray, Image
from ..dataset import Photo
from ..network import GENUS_CLASS_COUNT
from .berries import extract_berry_sprites, paste_berries, recolor_berries
from .camera_effects import shift_colors
from .canvas import NO_PHOTO, Layer
from .masks import create_edge_mask, create_foliage_mask

POSITIVE_WEIGHTS = {"ginseng": 1.0, "other_panax": 0.3, "rendered_ginseng": 0.04}
NEGATIVE_WEIGHTS = {
    "lookalike": 1.6,
    "woodland_plant": 1.0,
    "forest_floor": 0.6,
    "non_plant": 0.5,
    "rendered_lookalike": 0.2,
}
BACKGROUND_WEIGHTS = {"forest_floor": 1.0, "woodland_plant": 0.04, "non_plant": 0.2}
PALMATE_GENERA = ("Parthenocissus", "Aesculus", "Carya", "Rubus", "Panax")
PALMATE_WEIGHT = 1.3
INITIAL_SCORE = 0.4
SCORE_UPDATE_RATE = 0.4
MINING_FLOOR = 0.15
CUTOUT_SHARE = 0.1
MIN_FOLIAGE_FRACTION = 0.2


def get_genus(photo: Photo) -> str:
    is_plant = photo.category not in ("forest_floor", "non_plant")
    return photo.species.split(" ")[0] if is_plant else ""


def compute_weights(photos: list[Photo], category_weights: dict[str, float]) -> FloatArray:
    weights = np.array([category_weights.get(photo.category, 0.0) for photo in photos])
    if not weights.any():
        raise ValueError(f"The train split has no photo in categories {list(category_weights)}")
    is_palmate = [get_genus(photo) in PALMATE_GENERA for photo in photos]
    return np.asarray(weights * np.where(is_palmate, PALMATE_WEIGHT, 1))


def choose_index(rng: np.random.Generator, weights: FloatArray) -> int:
    return int(rng.choice(len(weights), p=weights / weights.sum()))


class PhotoSource:
    """Samples negatives in proportion to their `recent_scores`, which mines the hard ones."""

    def __init__(self, photos: list[Photo]) -> None:
        self.photos = photos
        self.positive_weights = compute_weights(photos, POSITIVE_WEIGHTS)
        self.negative_weights = compute_weights(photos, NEGATIVE_WEIGHTS)
        self.background_weights = compute_weights(photos, BACKGROUND_WEIGHTS)
        self.recent_scores = np.full(len(photos), INITIAL_SCORE)
        self.berry_sprites = extract_berry_sprites(photos)
        genera = Counter(filter(None, map(get_genus, photos))).most_common(GENUS_CLASS_COUNT)
        labels = {genus: label for label, (genus, _) in enumerate(genera)}
        self.genus_labels = np.array([labels.get(get_genus(photo), -1) for photo in photos])

    def get_genus_labels(self, photo_indices: FloatArray) -> FloatArray:
        return np.where(photo_indices == NO_PHOTO, -1, self.genus_labels[photo_indices])

    def record_scores(self, photo_indices: FloatArray, cell_scores: FloatArray) -> None:
        """Move each photo's recent score towards the best score among the cells that show it."""
        for index in np.unique(photo_indices[photo_indices != NO_PHOTO]):
            score = cell_scores[photo_indices == index].max()
            self.recent_scores[index] += SCORE_UPDATE_RATE * (score - self.recent_scores[index])

    def choose_background(self, rng: np.random.Generator) -> Image:
        return self.photos[choose_index(rng, self.background_weights)].image

    def choose_layer(self, rng: np.random.Generator, is_positive: bool) -> Layer:
        mined_weights = self.negative_weights * (self.recent_scores + MINING_FLOOR)
        photo_index = choose_index(rng, self.positive_weights if is_positive else mined_weights)
        photo = self.photos[photo_index]
        image = photo.image
        if "berries" in photo.tags:
            image = recolor_berries(image) if rng.random() < 0.4 else image
        elif self.berry_sprites and rng.random() < (0.08 if is_positive else 0.25):
            sprite = self.berry_sprites[rng.integers(len(self.berry_sprites))]
            image = paste_berries(image, sprite, rng)
        alpha = create_edge_mask(image, rng)
        if rng.random() < CUTOUT_SHARE:
            foliage_mask = create_foliage_mask(photo.image)
            if foliage_mask.mean() > MIN_FOLIAGE_FRACTION * 255:
                alpha = np.minimum(alpha, foliage_mask)
        return Layer(shift_colors(image, rng), alpha, photo.boxes, photo_index)
