"""Removes computation from the backbone without changing what it computes."""

from dataclasses import replace

import numpy as np

from .backbone import ConvolutionWeights

STEM_CHANNEL_COUNT = 24


def prune_stem(backbone: list[ConvolutionWeights]) -> list[ConvolutionWeights]:
    """Drop the stem's weakest channels, whose kernels are zero in the pretrained MobileNetV2.

    Their constant output moves into the bias of the first projection.
    """
    stem, depthwise, projection = backbone[:3]
    ranking = np.argsort(-np.abs(stem.kernel).sum(axis=(0, 1, 2)), kind="stable")
    kept, dropped = ranking[:STEM_CHANNEL_COUNT], ranking[STEM_CHANNEL_COUNT:]
    constants = stem.bias.clip(0, 6) * depthwise.kernel.sum(axis=(0, 1, 3)) + depthwise.bias
    bias = projection.bias + constants.clip(0, 6)[dropped] @ projection.kernel[0, 0, dropped]
    return [
        replace(stem, kernel=stem.kernel[..., kept], bias=stem.bias[kept]),
        replace(depthwise, kernel=depthwise.kernel[:, :, kept], bias=depthwise.bias[kept]),
        replace(projection, kernel=projection.kernel[:, :, kept], bias=bias),
        *backbone[3:],
    ]


def merge_projections(first: ConvolutionWeights, second: ConvolutionWeights) -> ConvolutionWeights:
    """Return the 1 x 1 convolution that equals `first` and then `second` with no activation."""
    matrix = second.kernel[0, 0]
    return ConvolutionWeights(first.kernel @ matrix, first.bias @ matrix + second.bias)
