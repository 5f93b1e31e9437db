import numpy as np
import pytest

from threeprong_training.augmentation.berries import find_red_pixels, paste_berries, recolor_berries
from threeprong_training.augmentation.canvas import Frame, Layer, paste_layer
from threeprong_training.augmentation.frames import FrameGenerator
from threeprong_training.augmentation.sources import PhotoSource
from threeprong_training.dataset import Photo
from threeprong_training.geometry import INPUT_HEIGHT, INPUT_WIDTH


def paste_photo(photo: Photo, matrix: list[list[float]]) -> Frame:
    frame = Frame(np.zeros((INPUT_HEIGHT, INPUT_WIDTH, 3), np.uint8))
    layer = Layer(photo.image, np.full(photo.image.shape[:2], 255, np.uint8), photo.boxes)
    paste_layer(frame, layer, np.array(matrix, float), oversampling=2)
    return frame


@pytest.mark.parametrize(
    "matrix",
    [[[1.5, 0, 10], [0, 2, 20]], [[0, -1, 150], [1, 0, 40]], [[-0.5, 0, 90], [0, 0.5, 0]]],
    ids=["stretched", "rotated", "mirrored"],
)
def test_box_follows_the_pasted_plant(photos: list[Photo], matrix: list[list[float]]) -> None:
    frame = paste_photo(photos[0], matrix)

    rows, columns = np.nonzero(frame.image[..., 0] > 128)
    expected_edges = [columns.min(), rows.min(), columns.max() + 1, rows.max() + 1]
    assert frame.boxes[0, :4] == pytest.approx(expected_edges, abs=1.5)


def test_plant_mostly_outside_the_frame_is_ignored(photos: list[Photo]) -> None:
    frame = paste_photo(photos[0], [[1, 0, -70], [0, 1, 0]])

    assert (len(frame.boxes), len(frame.ignored_boxes)) == (0, 1)


def test_negative_frames_contain_no_plant(photos: list[Photo], rng: np.random.Generator) -> None:
    generator = FrameGenerator(PhotoSource(photos))

    frames = [generator.generate_frame(rng, is_positive=False) for _ in range(20)]

    assert not any(len(frame.boxes) or len(frame.ignored_boxes) for frame in frames)


def test_high_scoring_negative_is_sampled_most(
    photos: list[Photo], rng: np.random.Generator
) -> None:
    source = PhotoSource(photos)
    photo_indices = np.arange(len(photos))
    for _ in range(10):
        source.record_scores(photo_indices, (photo_indices == 12).astype(float))

    sampled_indices = [source.choose_layer(rng, is_positive=False).photo_index for _ in range(100)]

    assert sampled_indices.count(12) > 40


def test_recoloring_removes_pasted_berries(photos: list[Photo], rng: np.random.Generator) -> None:
    sprite = np.full((10, 10, 4), (220, 20, 30, 255), np.uint8)

    with_berries = paste_berries(photos[10].image, sprite, rng)

    assert find_red_pixels(with_berries).any()
    assert not find_red_pixels(recolor_berries(with_berries)).any()
