"""Draws one leaf blade with its margin, veins and shading."""

from dataclasses import dataclass

import numpy as np

from ..arrays import FloatArray
from .painter import Color, Painter


@dataclass(frozen=True)
class LeafShape:
    """Lengths are fractions of the blade's length, from its base."""

    width: float
    widest_at: float
    tooth_count: float = 0
    tooth_depth: float = 0
    teeth_start_at: float = 0.15
    vein_count: float = 8
    has_lobes: bool = False


def compute_half_width(along: FloatArray, shape: LeafShape) -> FloatArray:
    outline = np.sin(np.pi * along ** (np.log(0.5) / np.log(shape.widest_at))).clip(0)
    drawn_out_tip = 1 - 0.62 * np.exp(-(((along - 0.97) / 0.11) ** 2))
    return np.asarray(shape.width / 2 * outline**0.95 * drawn_out_tip)


def compute_margin(along: FloatArray, across: FloatArray, shape: LeafShape) -> FloatArray:
    phase = (along - 0.5 * np.abs(across)) * shape.tooth_count + 0.4 * (across > 0)
    teeth = np.sin(2 * np.pi * phase) / 2 if shape.has_lobes else phase % 1 - 0.5
    envelope = ((along - shape.teeth_start_at) * 8).clip(0, 1) * ((1 - along) * 7).clip(0, 1)
    return np.asarray(compute_half_width(along, shape) + teeth * envelope * shape.tooth_depth)


def draw_leaf(
    painter: Painter,
    base: complex,
    tip: complex,
    shape: LeafShape,
    color: Color,
    elevation: float = 0.06,
    mottling: float = 0.025,
) -> None:
    """`elevation` is the blade's height above what it shades, as a fraction of its length."""
    rng, length = painter.rng, abs(tip - base)
    window = painter.get_window((base + tip) / 2, length * (0.52 + 2 * elevation))
    if min(window.shape) < 2:
        return
    local = (window - base) / (tip - base)
    along = local.real.clip(0, 1)
    across = local.imag - rng.normal(0, 0.03) * np.sin(np.pi * along)
    margin = compute_margin(along, across, shape)
    alpha = ((margin - np.abs(across)) * length + 0.5).clip(0, 1) * (along > 0) * (along < 1)

    vein_phase = (along - 1.05 * np.abs(across) - 1.2 * across**2) * shape.vein_count
    vein_phase += 0.35 * (across > 0) + 0.04 * painter.create_noise(window.shape, length / 7)
    vein_distance = np.abs(vein_phase % 1 - 0.5) / shape.vein_count
    vein_width = max(0.004, 0.45 / length)
    midrib = np.exp(-((across / (vein_width * (2.4 - 1.6 * along))) ** 2))
    veins = np.maximum(midrib, 0.45 * np.exp(-((vein_distance / vein_width) ** 2)))

    # The blade folds along the midrib and bulges between the side veins.
    light = painter.light_direction * length / (tip - base)
    fold = np.tanh(across * 60) - 5 * across
    shading = 1 + rng.uniform(0.04, 0.13) * light.imag * fold + 0.2 * light.real * (along - 0.5)
    shading += 0.045 * np.sin(2 * np.pi * vein_phase + 1) * (np.abs(across) * 25).clip(0, 1)
    shading += mottling * painter.create_noise(window.shape, length / 4)
    shading += mottling * 0.8 * painter.create_noise(window.shape, max(1.5, length / 50))
    colors = shading[..., None] * color * rng.lognormal(0, 0.06)
    colors += veins[..., None] * (np.array(color) * 0.14 + (22, 20, 10))
    painter.composite(window, colors, alpha, elevation * length)
