"""MobileNetV2 with a dense head: one logit and one box for each 16 px cell."""

from dataclasses import replace
from typing import NamedTuple

import numpy as np
import tensorflow as tf

from .backbone import ConvolutionWeights
from .layers import Convolution, apply_block, create_random_weights
from .slimming import merge_projections, prune_stem

FROZEN_BLOCK_COUNT = 3
STRIDE_16_BLOCK_COUNT = 13
HEAD_WIDTH = 64
HEAD_STEP_SCALE = 5.0
GENUS_CLASS_COUNT = 32
DISTANCE_GAIN = 4.0


class Prediction(NamedTuple):
    cell_logits: tf.Tensor  # (batch, rows, columns, 1)
    distances: tf.Tensor  # (batch, rows, columns, 4): cells to the left, top, right, bottom edge
    genus_logits: tf.Tensor  # (batch, rows, columns, GENUS_CLASS_COUNT), for training only


def normalize_pixels(images: tf.Tensor) -> tf.Tensor:
    return (tf.cast(images, tf.float32) - 128) / 128


def pool_region_logits(cell_logits: tf.Tensor) -> tf.Tensor:
    """Average each 3 x 3 neighbourhood, so that one odd cell cannot trigger a detection."""
    return tf.nn.avg_pool2d(cell_logits, 3, 1, "SAME")


class Network:
    def __init__(self, backbone: list[ConvolutionWeights], rng: np.random.Generator) -> None:
        def create_head_layer(
            shape: tuple[int, int, int, int],
            gain: float = 1.0,
            bias: float = 0.0,
            is_depthwise: bool = False,
        ) -> Convolution:
            weights = create_random_weights(rng, shape, gain, bias, is_depthwise)
            return Convolution(weights, HEAD_STEP_SCALE)

        backbone = prune_stem(backbone)
        # The last block's projection is linear, so it can produce the head's width directly.
        narrowing = create_random_weights(rng, (1, 1, len(backbone[50].bias), HEAD_WIDTH), 0.6)
        layers = [Convolution(weights) for weights in backbone[:50]]
        layers.append(Convolution(merge_projections(backbone[50], narrowing), HEAD_STEP_SCALE / 2))
        self.stem = layers[0]
        # The app copies whole 32-bit pixels, so the exported stem has zero weights for alpha.
        rgba_kernel = np.pad(backbone[0].kernel, ((0, 0), (0, 0), (0, 1), (0, 0)))
        self.rgba_stem = Convolution(replace(backbone[0], kernel=rgba_kernel))
        self.blocks = [layers[1:3]] + [layers[index : index + 3] for index in range(3, 51, 3)]
        self.fine_projection = create_head_layer((1, 1, len(backbone[38].bias), HEAD_WIDTH), 0.3)
        self.head_block = [
            create_head_layer((5, 5, HEAD_WIDTH, 1), is_depthwise=True),
            create_head_layer((1, 1, HEAD_WIDTH, HEAD_WIDTH)),
        ]
        self.logit_layer = create_head_layer((1, 1, HEAD_WIDTH, 1), 0.5, bias=-2)
        self.distance_layer = create_head_layer((1, 1, HEAD_WIDTH, 4), 0.2, bias=1)
        self.genus_layer = create_head_layer((1, 1, HEAD_WIDTH, GENUS_CLASS_COUNT), 0.5)
        self.trainable_layers = [
            *(layer for block in self.blocks[FROZEN_BLOCK_COUNT:] for layer in block),
            self.fine_projection,
            *self.head_block,
            self.logit_layer,
            self.distance_layer,
            self.genus_layer,
        ]
        self.variables = [
            variable for layer in self.trainable_layers for variable in (layer.kernel, layer.bias)
        ]

    def __call__(self, normalized_pixels: tf.Tensor) -> Prediction:
        stem = self.rgba_stem if normalized_pixels.shape[-1] == 4 else self.stem
        fine = tf.nn.relu6(stem(normalized_pixels))
        for block in self.blocks[:STRIDE_16_BLOCK_COUNT]:
            fine = apply_block(fine, block)
        coarse = fine
        for block in self.blocks[STRIDE_16_BLOCK_COUNT:]:
            coarse = apply_block(coarse, block)
        upsampled = tf.image.resize(coarse, fine.shape[1:3])
        features = apply_block(tf.nn.relu6(self.fine_projection(fine) + upsampled), self.head_block)
        return Prediction(
            self.logit_layer(features),
            self.distance_layer(features) * DISTANCE_GAIN,
            self.genus_layer(features),
        )
