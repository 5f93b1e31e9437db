"""Training losses. Each function returns a sum over the batch."""

import tensorflow as tf

from .network import Prediction, pool_region_logits
from .targets import Targets

LABEL_SMOOTHING = 0.02
BOX_LOSS_WEIGHT = 2.0
GENUS_LOSS_WEIGHT = 0.3
MASKED_LOGIT = -30.0


def compute_cross_entropy(logits: tf.Tensor, label: float) -> tf.Tensor:
    return tf.nn.softplus(logits) - logits * label


def compute_soft_maximum(logits: tf.Tensor, mask: tf.Tensor) -> tf.Tensor:
    """Reduce rows and columns to a softmax-weighted mean of the cells where `mask` is set."""
    masked = tf.where(mask, logits, MASKED_LOGIT)
    weights = tf.stop_gradient(tf.exp(masked - tf.reduce_max(masked, (1, 2), keepdims=True)))
    return tf.reduce_sum(weights * masked, (1, 2)) / tf.reduce_sum(weights, (1, 2))


def compute_score_loss(cell_logits: tf.Tensor, targets: Targets) -> tf.Tensor:
    """Penalize every cell, and also the best region of each plant and of the background."""
    region_logits = pool_region_logits(cell_logits)
    weights = targets.instance_weights
    weight_sums = tf.reduce_sum(weights, (1, 2))
    is_present = tf.cast(weight_sums > 0, tf.float32)
    instance_shares = is_present / tf.sqrt(tf.maximum(tf.reduce_sum(is_present, 1, True), 1))
    positive_cells = tf.reduce_sum(
        weights * compute_cross_entropy(cell_logits, 1 - LABEL_SMOOTHING), (1, 2)
    ) / tf.maximum(weight_sums, 1e-6)
    positive_peaks = compute_cross_entropy(
        compute_soft_maximum(region_logits, weights > 0.3), 1 - LABEL_SMOOTHING
    )

    negative_mask = targets.negative_mask[..., None]
    negative_cells = tf.reduce_mean(
        negative_mask * compute_cross_entropy(cell_logits, LABEL_SMOOTHING / 10), (1, 2)
    )
    negative_peaks = tf.nn.softplus(compute_soft_maximum(region_logits, negative_mask > 0))
    positive_loss = tf.reduce_sum(instance_shares * (positive_cells + positive_peaks)) / 2
    return positive_loss + tf.reduce_sum(negative_cells + negative_peaks)


def compute_box_loss(distances: tf.Tensor, targets: Targets) -> tf.Tensor:
    """Return the L1 error of the four edges, relative to the labelled box's size."""
    sizes = targets.distances[..., :2] + targets.distances[..., 2:]
    errors = tf.abs(distances - targets.distances) / (tf.concat([sizes, sizes], -1) + 1)
    return tf.reduce_sum(targets.box_weights * tf.reduce_sum(errors, -1))


def compute_genus_loss(genus_logits: tf.Tensor, genus_labels: tf.Tensor) -> tf.Tensor:
    """Auxiliary loss that keeps the features sensitive to leaf shape. Label -1 is ignored."""
    one_hot_labels = tf.one_hot(genus_labels, genus_logits.shape[-1])
    cell_losses = -tf.reduce_sum(one_hot_labels * tf.nn.log_softmax(genus_logits), -1)
    label_counts = tf.reduce_sum(one_hot_labels, (1, 2, 3))
    return tf.reduce_sum(tf.reduce_sum(cell_losses, (1, 2)) / (label_counts + 10))


def compute_loss(prediction: Prediction, targets: Targets, genus_labels: tf.Tensor) -> tf.Tensor:
    return (
        compute_score_loss(prediction.cell_logits, targets)
        + BOX_LOSS_WEIGHT * compute_box_loss(prediction.distances, targets)
        + GENUS_LOSS_WEIGHT * compute_genus_loss(prediction.genus_logits, genus_labels)
    )
