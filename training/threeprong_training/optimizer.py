"""Adam with per-channel step sizes, and an exponential average of the weights."""

import math

import tensorflow as tf

from .network import Network

WARMUP_FRACTION = 0.04
AVERAGING_FRACTION = 0.12
MAX_GRADIENT_NORM = 1.0


def compute_learning_rate(step: int, step_count: int, peak_rate: float) -> float:
    """Linear warm-up, then cosine decay to 5% of `peak_rate`."""
    progress = (step + 1) / step_count
    decay = 0.05 + 0.95 * (1 + math.cos(math.pi * progress)) / 2
    return peak_rate * min(1.0, progress / WARMUP_FRACTION) * decay


class Optimizer:
    def __init__(self, network: Network, step_count: int) -> None:
        self.variables = network.variables
        self.step_scales = [
            scale
            for layer in network.trainable_layers
            for scale in (layer.kernel_step_scale, layer.bias_step_scale)
        ]
        self.averaging_rate = min(1.0, 1 / (AVERAGING_FRACTION * step_count))
        self.step = tf.Variable(0.0)
        self.means = [tf.Variable(tf.zeros_like(variable)) for variable in self.variables]
        self.squares = [tf.Variable(tf.zeros_like(variable)) for variable in self.variables]
        self.averages = [tf.Variable(variable) for variable in self.variables]
        self.state = [self.step, *self.variables, *self.means, *self.squares, *self.averages]
        self.apply_gradients = tf.function(self._apply_gradients, autograph=False)

    def _apply_gradients(self, shards: list[list[tf.Tensor]], learning_rate: tf.Tensor) -> None:
        self.step.assign_add(1)
        rate = learning_rate * tf.sqrt(1 - 0.99**self.step) / (1 - 0.9**self.step)
        summed = [tf.add_n(parts) for parts in zip(*shards, strict=True)]
        scaled = [total * scale for total, scale in zip(summed, self.step_scales, strict=True)]
        gradients, _ = tf.clip_by_global_norm(scaled, MAX_GRADIENT_NORM)
        for index, gradient in enumerate(gradients):
            mean = self.means[index].assign(0.9 * self.means[index] + 0.1 * gradient)
            square = self.squares[index].assign(0.99 * self.squares[index] + 0.01 * gradient**2)
            update = rate * self.step_scales[index] * mean * tf.math.rsqrt(square + 1e-16)
            value = self.variables[index].assign_sub(update)
            self.averages[index].assign_add(self.averaging_rate * (value - self.averages[index]))

    def load_averaged_weights(self) -> None:
        for variable, average in zip(self.variables, self.averages, strict=True):
            variable.assign(average)
