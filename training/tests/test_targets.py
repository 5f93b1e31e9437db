import numpy as np
import pytest
import tensorflow as tf

from threeprong_training.losses import compute_box_loss, compute_score_loss
from threeprong_training.targets import Targets, build_targets

NO_BOXES = np.zeros((0, 5), np.float32)
# Columns 2 to 7 and rows 4 to 11 of the grid, centred on the cell in row 7 and column 4.
PLANT = np.array([[32, 64, 112, 176, 0]], np.float32)


def build_batch() -> Targets:
    return Targets(*(array[None] for array in build_targets(PLANT, NO_BOXES)))


def test_central_cell_holds_the_distances_to_the_edges() -> None:
    assert build_targets(PLANT, NO_BOXES).distances[7, 4].tolist() == [2.5, 3.5, 2.5, 3.5]


def test_crowd_is_positive_but_teaches_no_box() -> None:
    targets = build_targets(PLANT + np.array([0, 0, 0, 0, 1]), NO_BOXES)

    assert targets.instance_weights.max() == 1
    assert not targets.box_weights.any()


def test_ignored_plant_is_neither_positive_nor_negative() -> None:
    targets = build_targets(NO_BOXES, PLANT)

    assert not targets.instance_weights.any()
    assert (targets.negative_mask[7, 4], targets.negative_mask[17, 11]) == (0, 1)


def test_box_loss_is_zero_for_the_labelled_box() -> None:
    targets = build_batch()

    assert float(compute_box_loss(targets.distances, targets)) == pytest.approx(0)


def test_score_loss_prefers_logits_on_the_plant() -> None:
    targets = build_batch()
    logits = tf.constant(4 - 12 * targets.negative_mask[..., None])

    assert compute_score_loss(logits, targets) < 0.5 < compute_score_loss(-logits, targets)
