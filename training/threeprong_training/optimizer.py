"""Adam with per-channel step sizes, and an exponential average of the weights."""

import tensorflow as tf

from .network import Network

WARMUP_STEP_COUNT = 80
DECAY_FRACTION = 0.5
AVERAGING_RATE = 1 / 600
MAX_GRADIENT_NORM = 1.0


def compute_learning_rate(step: int, step_count: int, peak_rate: float) -> float:
    """Linear warm-up, a constant `peak_rate`, then linear decay to zero."""
    remaining_fraction = 1 - step / step_count
    return peak_rate * min(1.0, (step + 1) / WARMUP_STEP_COUNT, remaining_fraction / DECAY_FRACTION)


class Optimizer:
    def __init__(self, network: Network) -> None:
        self.variables = network.variables
        self.step_scales = [
            scale
            for layer in network.trainable_layers
            for scale in (layer.kernel_step_scale, layer.bias_step_scale)
        ]
        self.step = tf.Variable(0.0)
        self.means = [tf.Variable(tf.zeros_like(variable)) for variable in self.variables]
        self.squares = [tf.Variable(tf.zeros_like(variable)) for variable in self.variables]
        self.averages = [tf.Variable(variable) for variable in self.variables]
        self.state = [self.step, *self.variables, *self.means, *self.squares, *self.averages]
        self.apply_gradients = tf.function(self._apply_gradients, autograph=False)

    def _apply_gradients(self, shards: list[list[tf.Tensor]], learning_rate: tf.Tensor) -> None:
        self.step.assign_add(1)
        rate = learning_rate * tf.sqrt(1 - 0.99**self.step) / (1 - 0.9**self.step)
        # The average spans about a ninth of the steps so far, until it reaches its full length.
        averaging_rate = tf.maximum(AVERAGING_RATE, 9 / (self.step + 8))
        summed = [tf.add_n(parts) for parts in zip(*shards, strict=True)]
        scaled = [total * scale for total, scale in zip(summed, self.step_scales, strict=True)]
        gradients, _ = tf.clip_by_global_norm(scaled, MAX_GRADIENT_NORM)
        for index, gradient in enumerate(gradients):
            mean = self.means[index].assign(0.9 * self.means[index] + 0.1 * gradient)
            square = self.squares[index].assign(0.99 * self.squares[index] + 0.01 * gradient**2)
            update = rate * self.step_scales[index] * mean * tf.math.rsqrt(square + 1e-16)
            value = self.variables[index].assign_sub(update)
            self.averages[index].assign_add(averaging_rate * (value - self.averages[index]))

    def load_averaged_weights(self) -> None:
        for variable, average in zip(self.variables, self.averages, strict=True):
            variable.assign(average)
