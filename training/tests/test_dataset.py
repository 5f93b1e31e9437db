import json
from pathlib import Path

import cv2
import numpy as np
import pytest

from threeprong_training.backbone import read_backbone
from threeprong_training.dataset import Photo, load_train_photos, split_photos


@pytest.fixture
def dataset_directory(tmp_path: Path) -> Path:
    """One train photo, and a test row whose file does not exist."""
    cv2.imwrite(str(tmp_path / "a.png"), np.zeros((40, 30, 3), np.uint8))
    (tmp_path / "manifest.csv").write_text(
        "file,split,category,species,group,tags\na.png,train,ginseng,,a,\nb.png,test,ginseng,,b,\n"
    )
    annotation = {"image_id": 1, "bbox": [2, 4, 10, 20], "iscrowd": 0}
    coco = {"images": [{"id": 1, "file_name": "a.png"}], "annotations": [annotation]}
    (tmp_path / "boxes.json").write_text(json.dumps(coco))
    return tmp_path


def test_loads_only_the_train_split(dataset_directory: Path) -> None:
    assert [photo.file for photo in load_train_photos(dataset_directory)] == ["a.png"]


def test_converts_coco_boxes_to_edges(dataset_directory: Path) -> None:
    assert load_train_photos(dataset_directory)[0].boxes.tolist() == [[2, 4, 12, 24, 0]]


def test_names_a_photo_that_cannot_be_decoded(dataset_directory: Path) -> None:
    (dataset_directory / "a.png").write_text("not an image")

    with pytest.raises(ValueError, match=r"a\.png"):
        load_train_photos(dataset_directory)


def test_rejects_a_backbone_that_is_not_a_model(dataset_directory: Path) -> None:
    with pytest.raises(ValueError, match="not a TensorFlow Lite file"):
        read_backbone(dataset_directory / "a.png")


def test_no_group_is_in_both_training_and_validation(photos: list[Photo]) -> None:
    split = split_photos(photos, should_hold_out_positives=True)

    validation_groups = {photo.group for photo in split.validation_photos}
    assert len(validation_groups) == 3
    assert validation_groups.isdisjoint(photo.group for photo in split.training_photos)


def test_release_split_trains_on_every_positive(photos: list[Photo]) -> None:
    split = split_photos(photos, should_hold_out_positives=False)

    assert sum(photo.is_positive for photo in split.training_photos) == 10
