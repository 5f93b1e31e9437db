"""The training loop."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import numpy as np
import tensorflow as tf
from tqdm import tqdm

from .arrays import FloatArray
from .augmentation.frames import FrameGenerator
from .augmentation.sources import PhotoSource
from .losses import compute_loss
from .network import Network, normalize_pixels, pool_region_logits
from .optimizer import Optimizer, compute_learning_rate
from .targets import Targets, build_targets

SHARD_COUNT = 6
SHARD_SIZE = 4
CHECKPOINT_INTERVAL_STEPS = 100


@dataclass(frozen=True)
class Schedule:
    seed: int
    step_count: int
    peak_learning_rate: float


@dataclass(frozen=True)
class ShardResult:
    loss: float
    gradients: list[tf.Tensor]
    photo_indices: FloatArray
    negative_scores: FloatArray


def train_network(
    network: Network,
    source: PhotoSource,
    schedule: Schedule,
    checkpoint_directory: Path,
    thread_count: int,
) -> None:
    """Train from the latest checkpoint, and leave the averaged weights in `network`.

    A batch is split into shards that each run on one thread, which is faster than multithreaded
    operators. Each shard has its own random stream, so neither `thread_count` nor resuming
    changes the frames that the network sees.
    """

    @tf.function(autograph=False)  # type: ignore[untyped-decorator]
    def compute_gradients(
        images: tf.Tensor, targets: Targets, genus_labels: tf.Tensor
    ) -> tuple[tf.Tensor, list[tf.Tensor], tf.Tensor]:
        with tf.GradientTape() as tape:
            prediction = network(normalize_pixels(images))
            loss = compute_loss(prediction, targets, genus_labels) / (SHARD_COUNT * SHARD_SIZE)
        scores = tf.sigmoid(pool_region_logits(prediction.cell_logits))[..., 0]
        return loss, tape.gradient(loss, network.variables), scores * targets.negative_mask

    def run_shard(step: int, shard_index: int) -> ShardResult:
        rng = np.random.default_rng([schedule.seed, step, shard_index])
        frames = [generator.generate_frame(rng, index % 2 == 0) for index in range(SHARD_SIZE)]
        targets = [build_targets(frame.boxes, frame.ignored_boxes) for frame in frames]
        photo_indices = np.stack([frame.photo_indices for frame in frames])
        loss, gradients, scores = compute_gradients(
            np.stack([frame.image for frame in frames]),
            Targets(*map(np.stack, zip(*targets, strict=True))),
            source.get_genus_labels(photo_indices),
        )
        return ShardResult(float(loss), gradients, photo_indices, scores.numpy())

    generator = FrameGenerator(source)
    optimizer = Optimizer(network)
    recent_scores = tf.Variable(source.recent_scores)
    checkpoint = tf.train.Checkpoint(state=optimizer.state, recent_scores=recent_scores)
    checkpoints = tf.train.CheckpointManager(checkpoint, str(checkpoint_directory), max_to_keep=1)
    checkpoints.restore_or_initialize()
    source.recent_scores = recent_scores.numpy()

    first_step = int(optimizer.step.numpy())
    steps = range(first_step, schedule.step_count)
    progress = tqdm(steps, initial=first_step, total=schedule.step_count, smoothing=0.02)
    losses = []
    with ThreadPoolExecutor(thread_count) as pool:
        for step in progress:
            shards = list(pool.map(partial(run_shard, step), range(SHARD_COUNT)))
            rate = compute_learning_rate(step, schedule.step_count, schedule.peak_learning_rate)
            optimizer.apply_gradients([shard.gradients for shard in shards], tf.constant(rate))
            for shard in shards:
                source.record_scores(shard.photo_indices, shard.negative_scores)
            losses.append(sum(shard.loss for shard in shards))
            progress.set_postfix(loss=f"{np.mean(losses[-50:]):.3f}", refresh=False)
            if (step + 1) % CHECKPOINT_INTERVAL_STEPS == 0 or step + 1 == schedule.step_count:
                recent_scores.assign(source.recent_scores)
                checkpoints.save()
    optimizer.load_averaged_weights()
