"""From photos and a backbone to a calibrated, quantized model."""

from pathlib import Path

import numpy as np

from .augmentation.frames import FrameGenerator
from .augmentation.sources import PhotoSource
from .backbone import ConvolutionWeights
from .calibration import Calibration, fit_calibration
from .dataset import Split
from .export import export_model
from .network import Network
from .rendering.training_photos import render_training_photos
from .trainer import Schedule, train_network
from .validation import compute_best_logits

RENDERED_PHOTOS_PER_REAL_PHOTO = 0.3
QUANTIZATION_FRAME_COUNT = 120


def build_model(
    split: Split,
    backbone: list[ConvolutionWeights],
    schedule: Schedule,
    checkpoint_directory: Path,
    thread_count: int,
) -> bytes:
    rng = np.random.default_rng(schedule.seed)
    photos = split.training_photos
    rendered_count = round(RENDERED_PHOTOS_PER_REAL_PHOTO * len(photos))
    source = PhotoSource(photos + render_training_photos(photos, rendered_count, schedule.seed))
    network = Network(backbone, rng)
    train_network(network, source, schedule, checkpoint_directory, thread_count)

    generator = FrameGenerator(source)
    sample_images = [
        generator.generate_frame(rng, index % 2 == 0).image
        for index in range(QUANTIZATION_FRAME_COUNT)
    ]
    uncalibrated_model = export_model(network, Calibration(), sample_images)
    positives = [photo for photo in photos if photo.category == "ginseng"]
    negatives = [photo for photo in split.validation_photos if not photo.is_positive]
    calibration = fit_calibration(
        compute_best_logits(uncalibrated_model, positives),
        compute_best_logits(uncalibrated_model, negatives),
    )
    return export_model(network, calibration, sample_images)
