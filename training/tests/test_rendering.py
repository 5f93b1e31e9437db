import numpy as np

from threeprong_training.rendering.litter import render_litter
from threeprong_training.rendering.training_photos import render_photo

BLACK_BACKGROUND = np.zeros((64, 48, 3), np.uint8)


def test_equal_seeds_render_equal_litter() -> None:
    first, second = (render_litter(60, 80, 30, np.random.default_rng(1)) for _ in range(2))

    assert first.std() > 5
    assert np.array_equal(first, second)


def test_box_of_rendered_ginseng_encloses_its_leaves(rng: np.random.Generator) -> None:
    photo = render_photo(0, BLACK_BACKGROUND, rng)

    rows, columns = np.nonzero(photo.image[..., 1] > 60)
    expected_edges = [columns.min(), rows.min(), columns.max() + 1, rows.max() + 1]
    assert np.allclose(photo.boxes[0, :4], expected_edges, atol=3)


def test_rendered_lookalike_is_a_negative_with_no_box(rng: np.random.Generator) -> None:
    photo = render_photo(1, BLACK_BACKGROUND, rng)

    assert photo.image.any()
    assert not photo.is_positive
    assert len(photo.boxes) == 0
