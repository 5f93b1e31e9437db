from pathlib import Path
from unittest.mock import patch

import numpy as np
import pytest
import tensorflow as tf
from ai_edge_litert.interpreter import Interpreter

from threeprong_training import trainer
from threeprong_training.augmentation.sources import PhotoSource
from threeprong_training.backbone import ConvolutionWeights
from threeprong_training.calibration import Calibration
from threeprong_training.dataset import Photo
from threeprong_training.export import export_model
from threeprong_training.layers import Convolution, apply_block
from threeprong_training.network import Network, normalize_pixels, pool_region_logits
from threeprong_training.slimming import prune_stem
from threeprong_training.validation import compute_best_logits, sample_photo


def test_pruning_the_stem_keeps_the_first_blocks_output(
    backbone: list[ConvolutionWeights], rng: np.random.Generator
) -> None:
    pixels = rng.standard_normal((1, 16, 16, 3), np.float32)

    original, pruned = (
        apply_block(pixels, [Convolution(weights) for weights in layers[:3]])[0, 1:-1, 1:-1]
        for layers in (backbone, prune_stem(backbone))
    )

    assert np.allclose(pruned, original, atol=1e-4)


def test_exported_model_maps_raw_pixels_to_calibrated_logits(
    backbone: list[ConvolutionWeights], photos: list[Photo], rng: np.random.Generator
) -> None:
    network = Network(backbone, rng)
    images = [sample_photo(photo) for photo in photos[::10]]

    model = export_model(network, Calibration(scale=2, offset=1), images)

    input_details = Interpreter(model_content=model).get_input_details()[0]
    assert (input_details["dtype"], input_details["quantization"]) == (np.uint8, (1 / 128, 128))
    float_logits = pool_region_logits(network(normalize_pixels(np.stack(images))).cell_logits)
    expected_logits = 2 * tf.reduce_max(float_logits, (1, 2, 3)).numpy() + 1
    assert compute_best_logits(model, photos[::10]) == pytest.approx(expected_logits, abs=0.2)


def test_resumed_run_ends_with_the_weights_of_an_uninterrupted_run(
    backbone: list[ConvolutionWeights], photos: list[Photo], tmp_path: Path
) -> None:
    def train(run_name: str, thread_count: int, learning_rates: list[object]) -> Network:
        network = Network(backbone, np.random.default_rng(0))
        schedule = trainer.Schedule(seed=0, step_count=2, peak_learning_rate=0.01)
        with (
            patch.object(trainer, "CHECKPOINT_INTERVAL_STEPS", 1),
            patch.object(trainer, "compute_learning_rate", side_effect=learning_rates),
        ):
            source = PhotoSource(photos)
            trainer.train_network(network, source, schedule, tmp_path / run_name, thread_count)
        return network

    uninterrupted = train("uninterrupted", 1, [0.01, 0.005])
    with pytest.raises(InterruptedError):
        train("resumed", 2, [0.01, InterruptedError])
    resumed = train("resumed", 2, [0.005])

    assert resumed.logit_layer.bias.numpy() != -2
    for actual, expected in zip(resumed.variables, uninterrupted.variables, strict=True):
        assert np.allclose(actual, expected, atol=1e-5)
