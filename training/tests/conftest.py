import numpy as np
import pytest

from threeprong_training.backbone import ConvolutionWeights
from threeprong_training.dataset import Photo
from threeprong_training.layers import create_random_weights

# (output channels, stride) of MobileNetV2's 17 blocks, narrowed so that the tests are quick.
BLOCKS = [(4, 1), (6, 2), (6, 1), (8, 2), *[(8, 1)] * 2, (10, 2), *[(10, 1)] * 6]
BLOCKS += [(12, 2), (12, 1), (12, 1), (14, 1)]


@pytest.fixture
def rng() -> np.random.Generator:
    return np.random.default_rng(0)


@pytest.fixture
def backbone(rng: np.random.Generator) -> list[ConvolutionWeights]:
    """Random weights in MobileNetV2's layout, with 8 zero stem channels like the pretrained one."""
    stem = create_random_weights(rng, (3, 3, 3, 32), bias=0.5)
    stem.kernel[..., ::4] = 0
    layers = [ConvolutionWeights(stem.kernel, stem.bias, stride=2)]
    width = 32
    for index, (output_width, stride) in enumerate(BLOCKS):
        if index > 0:
            layers.append(create_random_weights(rng, (1, 1, width, width), bias=0.2))
        kernel = create_random_weights(rng, (3, 3, width, 1), is_depthwise=True).kernel
        layers.append(ConvolutionWeights(kernel, np.full(width, 0.2, np.float32), stride, True))
        layers.append(create_random_weights(rng, (1, 1, width, output_width)))
        width = output_width
    return [*layers, create_random_weights(rng, (1, 1, width, 16))]


@pytest.fixture
def photos(rng: np.random.Generator) -> list[Photo]:
    """Dark noise in 15 groups of two. Each ginseng photo has a white square that its box fits."""
    result = []
    for index in range(30):
        category = ["ginseng", "lookalike", "forest_floor"][index // 10]
        image = rng.integers(0, 30, (128, 96, 3), np.uint8)
        boxes = np.zeros((0, 5), np.float32)
        if category == "ginseng":
            image[30:90, 20:80] = 255
            boxes = np.array([[20, 30, 80, 90, 0]], np.float32)
        result.append(Photo(f"{index}.png", category, "", f"group{index // 2}", "", image, boxes))
    return result
