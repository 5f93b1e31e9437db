"""Reads the train split of a dataset directory. The test split is never opened."""

import csv
import json
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from .arrays import FloatArray, Image

POSITIVE_CATEGORIES = ("ginseng", "other_panax", "rendered_ginseng")
FOLD_COUNT = 5


@dataclass(frozen=True, eq=False)
class Photo:
    """`boxes` has one (left, top, right, bottom, is_crowd) row per plant, in pixels."""

    file: str
    category: str
    species: str
    group: str
    tags: str
    image: Image
    boxes: FloatArray

    @property
    def is_positive(self) -> bool:
        return self.category in POSITIVE_CATEGORIES


@dataclass(frozen=True)
class Split:
    training_photos: list[Photo]
    validation_photos: list[Photo]


def read_image(path: Path) -> Image:
    image = cv2.imread(str(path), cv2.IMREAD_COLOR_RGB)
    if image is None:
        raise ValueError(f"Cannot decode image {path}")
    return image


def read_boxes(path: Path) -> dict[str, list[list[float]]]:
    coco = json.loads(path.read_text())
    files = {image["id"]: image["file_name"] for image in coco["images"]}
    boxes = defaultdict(list)
    for annotation in coco["annotations"]:
        x, y, width, height = annotation["bbox"]
        box = [x, y, x + width, y + height, annotation["iscrowd"]]
        boxes[files[annotation["image_id"]]].append(box)
    return boxes


def load_train_photos(dataset_directory: Path) -> list[Photo]:
    boxes = read_boxes(dataset_directory / "boxes.json")
    with (dataset_directory / "manifest.csv").open(newline="") as manifest:
        rows = [row for row in csv.DictReader(manifest) if row["split"] == "train"]
    return [
        Photo(
            file=row["file"],
            category=row["category"],
            species=row["species"],
            group=row["group"],
            tags=row["tags"],
            image=read_image(dataset_directory / row["file"]),
            boxes=np.array(boxes.get(row["file"], []), np.float32).reshape(-1, 5),
        )
        for row in rows
    ]


def select_validation_groups(photos: list[Photo], fold_index: int, fold_count: int) -> set[str]:
    """Return every `fold_count`-th group, ordered so that each fold has each species' share."""
    strata = {photo.group: (photo.category, photo.species) for photo in photos}
    groups = sorted(strata, key=lambda group: (strata[group], group))
    return set(groups[fold_index::fold_count])


def split_photos(photos: list[Photo], should_hold_out_positives: bool) -> Split:
    """Hold out a fifth of the groups. Calibration needs only negatives, and positives are few."""
    groups = select_validation_groups(photos, 0, FOLD_COUNT)
    if not should_hold_out_positives:
        groups -= {photo.group for photo in photos if photo.is_positive}
    validation_photos = [photo for photo in photos if photo.group in groups]
    if all(photo.is_positive for photo in validation_photos):
        raise ValueError("The train split has too few groups of negatives to hold any out")
    return Split([photo for photo in photos if photo.group not in groups], validation_photos)
