"""Maps the network's logits to the scores that the app's threshold slider compares."""

import math
from dataclasses import dataclass

import numpy as np

from .arrays import FloatArray

DEFAULT_THRESHOLD = 0.7
MEDIAN_POSITIVE_SCORE = 0.98
# The mean of the top 2% of negatives estimates the logit that about 0.7% of them exceed, with far
# less variance than that quantile itself.
TAIL_FRACTION = 0.02
MIN_LOGIT_GAP = 1.0


@dataclass(frozen=True)
class Calibration:
    """The exported logit is `scale` * logit + `offset`."""

    scale: float = 1.0
    offset: float = 0.0


def compute_logit(probability: float) -> float:
    return math.log(probability / (1 - probability))


def fit_calibration(positive_logits: FloatArray, negative_logits: FloatArray) -> Calibration:
    """Put the negatives' upper tail at 0.70 and the median positive at 0.98.

    `negative_logits` must come from photos that the network was not trained on.
    """
    tail_count = math.ceil(TAIL_FRACTION * len(negative_logits))
    threshold_logit = float(np.sort(negative_logits)[-tail_count:].mean())
    # A barely trained network has no gap, and must not get an inverted or enormous scale.
    gap = max(float(np.median(positive_logits)) - threshold_logit, MIN_LOGIT_GAP)
    scale = (compute_logit(MEDIAN_POSITIVE_SCORE) - compute_logit(DEFAULT_THRESHOLD)) / gap
    return Calibration(scale, compute_logit(DEFAULT_THRESHOLD) - scale * threshold_logit)
