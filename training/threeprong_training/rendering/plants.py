"""Draws ginseng and its look-alikes from above. `radius` is about half the plant's spread."""

from cmath import phase, rect
from dataclasses import replace
from itertools import pairwise
from math import pi

from .leaves import LeafShape, draw_leaf
from .painter import Color, Painter

GINSENG_LEAFLET = LeafShape(0.5, 0.6, 24, 0.014)
CREEPER_LEAFLET = LeafShape(0.42, 0.54, 7.5, 0.06, teeth_start_at=0.4, vein_count=7)
SARSAPARILLA_LEAFLET = LeafShape(0.5, 0.44, 30, 0.008)
HICKORY_LEAFLET = LeafShape(0.38, 0.56, 30, 0.008, vein_count=14)
BUCKEYE_LEAFLET = LeafShape(0.32, 0.56, 34, 0.008, vein_count=16)
STALK_COLOR = (122, 142, 72)
VINE_COLOR = (122, 78, 60)
BERRY_COLOR = (222, 32, 28)

# (angle from the leaf's axis, relative length, relative position along the axis) of each leaflet.
Leaflets = list[tuple[float, float, float]]
GINSENG_LEAFLETS: Leaflets = [(1.95, 0.48, 0), (0.92, 0.9, 0), (0, 1, 0)]
PALMATE_LEAFLETS: Leaflets = [(2.2, 0.78, 0), (1.08, 0.93, 0), (0, 1, 0)]
PINNATE_LEAFLETS: Leaflets = [(1.3, 0.75, -0.72), (1.05, 0.88, -0.18), (0, 1, 0.08)]


def draw_compound_leaf(
    painter: Painter,
    centre: complex,
    axis: complex,
    leaflets: Leaflets,
    shape: LeafShape,
    color: Color,
    stalklet: float = 0.01,
) -> None:
    """Mirror `leaflets` about `axis`, the vector from `centre` to the terminal leaflet's tip."""
    rng = painter.rng
    shape = replace(shape, width=shape.width * rng.uniform(0.92, 1.1))
    for angle, length, position in leaflets:
        for side in (-1, 1) if angle else (1,):
            vector = axis * rect(
                length * rng.uniform(0.92, 1.08), side * angle + rng.normal(0, 0.07)
            )
            origin = centre + axis * position
            base = origin + vector * stalklet * length
            painter.draw_stalk(origin, base + vector * 0.05, abs(axis) * 0.02, STALK_COLOR)
            draw_leaf(painter, base, base + vector, shape, color)


def draw_berries(painter: Painter, centre: complex, radius: float) -> None:
    for index in reversed(range(painter.rng.integers(7, 14))):
        offset = rect(radius * 0.027 * index**0.5, index * 2.4)
        painter.draw_berry(centre + offset, radius * 0.027, BERRY_COLOR)


def draw_whorl(
    painter: Painter, centre: complex, stalk_length: float, leaf_count: int
) -> list[complex]:
    """Draw `leaf_count` stalks that radiate from `centre`, and return their ends."""
    rng = painter.rng
    rotation = rng.uniform(0, 2 * pi)
    angles = [rotation + 2 * pi * i / leaf_count + rng.normal(0, 0.1) for i in range(leaf_count)]
    ends = [centre + rect(stalk_length * rng.uniform(0.9, 1.1), angle) for angle in angles]
    for end in ends:
        painter.draw_stalk(centre, end, stalk_length * 0.04, STALK_COLOR)
    return ends


def draw_ginseng(
    painter: Painter, centre: complex, radius: float, color: Color, prong_count: int = 3
) -> None:
    for end in draw_whorl(painter, centre, radius * (0.26 + 0.05 * prong_count), prong_count):
        axis = rect(radius * 0.54, phase(end - centre))
        draw_compound_leaf(painter, end, axis, GINSENG_LEAFLETS, GINSENG_LEAFLET, color, 0.11)


def draw_sarsaparilla(painter: Painter, centre: complex, radius: float, color: Color) -> None:
    for end in draw_whorl(painter, centre, radius * 0.62, 3):
        axis = rect(radius * 0.38, phase(end - centre))
        draw_compound_leaf(painter, end, axis, PINNATE_LEAFLETS, SARSAPARILLA_LEAFLET, color)


def draw_hickory(painter: Painter, centre: complex, radius: float, color: Color) -> None:
    leaflets: Leaflets = [(1.45, 0.5, -0.42), (0.95, 0.85, -0.05), (0, 1, 0)]
    for end in draw_whorl(painter, centre, radius * 0.5, int(painter.rng.integers(2, 5))):
        axis = rect(radius * painter.rng.uniform(0.4, 0.6), phase(end - centre))
        draw_compound_leaf(painter, end, axis, leaflets, HICKORY_LEAFLET, color)


def draw_buckeye(painter: Painter, centre: complex, radius: float, color: Color) -> None:
    for end in draw_whorl(painter, centre, radius * 0.5, int(painter.rng.choice([2, 4]))):
        axis = rect(radius * 0.5, phase(end - centre))
        draw_compound_leaf(painter, end, axis, PALMATE_LEAFLETS, BUCKEYE_LEAFLET, color)


def draw_creeper(painter: Painter, centre: complex, radius: float, color: Color) -> None:
    rng = painter.rng
    step = rect(radius * 0.5, pi / 2 + rng.normal(0, 0.15))
    half_count = int(rng.integers(1, 4))
    nodes = [centre + step * complex(i, rng.normal(0, 0.12)) for i in range(-5, 6)]
    for start, end in pairwise(nodes):
        painter.draw_stalk(start, end, radius * 0.022, VINE_COLOR)
    for index, node in enumerate(nodes[5 - half_count : 6 + half_count]):
        stalk = step * rect(rng.uniform(0.7, 1), (-1) ** index * rng.uniform(1.1, 1.7))
        painter.draw_stalk(node, node + stalk, radius * 0.014, VINE_COLOR)
        axis = rect(radius * rng.uniform(0.38, 0.5), phase(stalk) + rng.normal(0, 0.4))
        draw_compound_leaf(painter, node + stalk, axis, PALMATE_LEAFLETS, CREEPER_LEAFLET, color)
