"""Trains the detector and writes detector.tflite and detector.json."""

import argparse
import ctypes
import hashlib
import json
import platform
import sys
from pathlib import Path

import cv2
import tensorflow as tf

from .backbone import read_backbone
from .dataset import load_train_photos, split_photos
from .pipeline import build_model
from .trainer import Schedule
from .validation import compute_best_logits, count_flagged_photos

PROJECT_DIRECTORY = Path(__file__).parents[1]
M_TRIM_THRESHOLD, M_MMAP_MAX = -1, -4


def parse_positive_integer(text: str) -> int:
    if not text.isdigit() or int(text) == 0:
        raise argparse.ArgumentTypeError(f"expected a positive integer, got {text!r}")
    return int(text)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(
        description=__doc__, formatter_class=argparse.ArgumentDefaultsHelpFormatter
    )
    add = parser.add_argument
    add("dataset_directory", type=Path, help="holds manifest.csv, boxes.json and the photos")
    add("backbone", type=Path, help="quantized MobileNetV2 1.0 .tflite classifier")
    add("--model-version", required=True, help="written to detector.json")
    add("--steps", type=parse_positive_integer, default=7000, help="batches of 24 frames")
    add("--learning-rate", type=float, default=0.006, help="peak, relative to each channel's RMS")
    add("--seed", type=int, default=0, help="seeds the head, the renderer and the augmentation")
    add("--threads", type=parse_positive_integer, default=4, help="does not affect the result")
    add("--validate-ginseng", action="store_true", help="hold out ginseng too, to measure recall")
    add("--runs-directory", type=Path, default=PROJECT_DIRECTORY / "runs", help="for checkpoints")
    add(
        "--output-directory",
        type=Path,
        default=PROJECT_DIRECTORY.parent / "assets",
        help="for the model",
    )
    return parser.parse_args()


def configure_runtime(thread_count: int) -> None:
    cv2.setNumThreads(0)
    tf.config.threading.set_intra_op_parallelism_threads(1)
    tf.config.threading.set_inter_op_parallelism_threads(thread_count)
    if platform.libc_ver()[0] == "glibc":
        # Keep freed activations in the heap. Otherwise every step faults their pages in again.
        libc = ctypes.CDLL(None)
        libc.mallopt(M_MMAP_MAX, 0)
        libc.mallopt(M_TRIM_THRESHOLD, 2**31 - 1)


def run_training(arguments: argparse.Namespace) -> None:
    backbone = read_backbone(arguments.backbone)
    split = split_photos(load_train_photos(arguments.dataset_directory), arguments.validate_ginseng)
    schedule = Schedule(arguments.seed, arguments.steps, arguments.learning_rate)
    # Only a run with the same settings and inputs may resume from a checkpoint.
    settings = (arguments.model_version, schedule, [photo.file for photo in split.training_photos])
    run_id = hashlib.sha256(repr(settings).encode() + arguments.backbone.read_bytes()).hexdigest()
    checkpoint_directory = arguments.runs_directory / run_id[:12]
    model = build_model(split, backbone, schedule, checkpoint_directory, arguments.threads)

    logits = compute_best_logits(model, split.validation_photos)
    metadata = {
        "version": arguments.model_version,
        "sha256": hashlib.sha256(model).hexdigest(),
        "backbone": arguments.backbone.name,
        "seed": schedule.seed,
        "steps": schedule.step_count,
        "learningRate": schedule.peak_learning_rate,
        "validation": count_flagged_photos(split.validation_photos, logits),
    }
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    (arguments.output_directory / "detector.tflite").write_bytes(model)
    (arguments.output_directory / "detector.json").write_text(json.dumps(metadata, indent=2) + "\n")
    print(json.dumps(metadata, indent=2))


def main() -> None:
    arguments = parse_arguments()
    configure_runtime(arguments.threads)
    try:
        run_training(arguments)
    except (OSError, ValueError) as error:
        sys.exit(f"train: {error}")
