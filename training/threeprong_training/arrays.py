"""Array type aliases."""

from typing import Any, TypeAlias

from numpy.typing import NDArray

# OpenCV's stubs do not preserve dtypes, so the aliases document the contents instead.
Image: TypeAlias = NDArray[Any]  # uint8, (height, width, 3), RGB
Sprite: TypeAlias = NDArray[Any]  # uint8, (height, width, 4), RGBA with straight alpha
FloatArray: TypeAlias = NDArray[Any]
