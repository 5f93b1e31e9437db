import numpy as np
import pytest

from threeprong_training.calibration import compute_logit, fit_calibration


def test_under_one_percent_of_unseen_negatives_reach_the_threshold(
    rng: np.random.Generator,
) -> None:
    calibration = fit_calibration(rng.normal(5, 1, 200), rng.normal(-3, 2, 5000))

    unseen_logits = rng.normal(-3, 2, 50_000) * calibration.scale + calibration.offset

    assert 0.004 < (unseen_logits >= compute_logit(0.7)).mean() < 0.01


def test_median_positive_scores_098() -> None:
    calibration = fit_calibration(np.array([3, 4, 9]), np.array([-2, 0, 1]))

    assert 4 * calibration.scale + calibration.offset == pytest.approx(compute_logit(0.98))


def test_scale_stays_positive_for_an_untrained_network() -> None:
    assert fit_calibration(np.array([-1]), np.array([0, 1])).scale > 0
