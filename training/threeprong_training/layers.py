"""Convolution layers with batch normalization folded in."""

import numpy as np
import tensorflow as tf

from .backbone import ConvolutionWeights

BIAS_STEP_SCALE = 0.5


class Convolution:
    def __init__(self, weights: ConvolutionWeights, step_scale: float = 1.0) -> None:
        self.kernel = tf.Variable(weights.kernel, dtype=tf.float32)
        self.bias = tf.Variable(weights.bias, dtype=tf.float32)
        self.strides = [1, weights.stride, weights.stride, 1]
        self.is_depthwise = weights.is_depthwise
        # Folded kernels differ in magnitude by orders between channels, so the optimizer scales
        # each output channel's step by that channel's RMS.
        axes = (0, 1) if weights.is_depthwise else (0, 1, 2)
        channel_rms = np.sqrt(np.square(weights.kernel).mean(axis=axes, keepdims=True))
        self.kernel_step_scale = (step_scale * channel_rms).astype(np.float32)
        self.bias_step_scale = np.float32(step_scale * BIAS_STEP_SCALE)

    def __call__(self, features: tf.Tensor) -> tf.Tensor:
        convolve = tf.nn.depthwise_conv2d if self.is_depthwise else tf.nn.conv2d
        return tf.nn.bias_add(convolve(features, self.kernel, self.strides, "SAME"), self.bias)


def apply_block(features: tf.Tensor, block: list[Convolution]) -> tf.Tensor:
    """Apply an inverted residual block: ReLU6 after every convolution but the last."""
    output = features
    for convolution in block[:-1]:
        output = tf.nn.relu6(convolution(output))
    output = block[-1](output)
    return output + features if output.shape == features.shape else output


def create_random_weights(
    rng: np.random.Generator,
    shape: tuple[int, int, int, int],
    gain: float = 1.0,
    bias: float = 0.0,
    is_depthwise: bool = False,
) -> ConvolutionWeights:
    fan_in = shape[0] * shape[1] * (1 if is_depthwise else shape[2])
    kernel = rng.normal(0, gain / np.sqrt(fan_in), shape).astype(np.float32)
    biases = np.full(shape[2] if is_depthwise else shape[3], bias, np.float32)
    return ConvolutionWeights(kernel, biases, is_depthwise=is_depthwise)
