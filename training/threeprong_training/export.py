"""Converts the trained network to an int8 TensorFlow Lite model."""

from collections.abc import Iterator

import numpy as np
import tensorflow as tf

from .arrays import FloatArray, Image
from .calibration import Calibration
from .geometry import INPUT_HEIGHT, INPUT_WIDTH
from .network import Network, normalize_pixels, pool_region_logits


def add_alpha_channel(image: Image) -> Image:
    return np.dstack([image, np.full(image.shape[:2], 255, np.uint8)])


def export_model(network: Network, calibration: Calibration, sample_images: list[Image]) -> bytes:
    """Return a model from uint8 RGBA pixels to float32 (logit, 4 distances) for each cell.

    `sample_images` are input-sized RGB images that set the activations' quantization ranges.
    """

    def detect(rgba_pixels: tf.Tensor) -> tf.Tensor:
        prediction = network(rgba_pixels)
        logits = prediction.cell_logits * calibration.scale + calibration.offset
        return tf.concat([pool_region_logits(logits), prediction.distances], -1)

    def generate_samples() -> Iterator[list[FloatArray]]:
        for image in sample_images:
            rgba = add_alpha_channel(image)
            # With 0 and 255 present, the input is quantized to exactly the pixel values.
            rgba[0, 0, 3] = 0
            yield [normalize_pixels(rgba[None]).numpy()]

    signature = tf.TensorSpec((1, INPUT_HEIGHT, INPUT_WIDTH, 4), tf.float32, "pixels")
    function = tf.function(detect, autograph=False).get_concrete_function(signature)
    converter = tf.lite.TFLiteConverter.from_concrete_functions([function])
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.representative_dataset = generate_samples
    converter.target_spec.supported_ops = [tf.lite.OpsSet.TFLITE_BUILTINS_INT8]
    converter.inference_input_type = tf.uint8
    return bytes(converter.convert())
