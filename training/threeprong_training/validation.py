"""Scores photos with an exported model and summarizes the result."""

import numpy as np
from ai_edge_litert.interpreter import Interpreter

from .arrays import FloatArray, Image
from .calibration import DEFAULT_THRESHOLD, compute_logit
from .dataset import Photo
from .export import add_alpha_channel
from .geometry import sample_frame


def sample_photo(photo: Photo) -> Image:
    """Return the model input for the whole photo, turned to portrait as `npm run detect` does."""
    height, width = photo.image.shape[:2]
    return sample_frame(np.rot90(photo.image, -1) if width > height else photo.image)


def compute_best_logits(model: bytes, photos: list[Photo]) -> FloatArray:
    interpreter = Interpreter(model_content=model)
    interpreter.allocate_tensors()
    input_index = interpreter.get_input_details()[0]["index"]
    output_index = interpreter.get_output_details()[0]["index"]
    logits = []
    for photo in photos:
        interpreter.set_tensor(input_index, add_alpha_channel(sample_photo(photo))[None])
        interpreter.invoke()
        logits.append(interpreter.get_tensor(output_index)[..., 0].max())
    return np.array(logits)


def count_flagged_photos(photos: list[Photo], logits: FloatArray) -> dict[str, dict[str, int]]:
    """Count, for each category, the photos that reach the default threshold."""
    categories = np.array([photo.category for photo in photos])
    is_flagged = logits >= compute_logit(DEFAULT_THRESHOLD)
    return {
        str(category): {
            "flagged": int(is_flagged[categories == category].sum()),
            "total": int((categories == category).sum()),
        }
        for category in np.unique(categories)
    }
