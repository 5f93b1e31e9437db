"""Reads the convolutions of a quantized MobileNetV2 classifier as float weights."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from ai_edge_litert import schema_py_generated as schema

from .arrays import FloatArray

CONVOLUTION_COUNT = 52
TENSOR_DTYPES = {schema.TensorType.UINT8: np.uint8, schema.TensorType.INT32: np.int32}


@dataclass(frozen=True)
class ConvolutionWeights:
    """`kernel` is (rows, columns, inputs, outputs); if depthwise, (rows, columns, inputs, 1)."""

    kernel: FloatArray
    bias: FloatArray
    stride: int = 1
    is_depthwise: bool = False


def dequantize_tensor(model: schema.ModelT, tensor_index: int) -> FloatArray:
    tensor = model.subgraphs[0].tensors[tensor_index]
    values = model.buffers[tensor.buffer].data.view(TENSOR_DTYPES[tensor.type])
    centred = values.astype(np.float64) - tensor.quantization.zeroPoint[0]
    return np.asarray(centred * tensor.quantization.scale[0], np.float32).reshape(tensor.shape)


def read_backbone(path: Path) -> list[ConvolutionWeights]:
    content = path.read_bytes()
    if content[4:8] != b"TFL3":
        raise ValueError(f"Backbone {path} is not a TensorFlow Lite file")
    model = schema.ModelT.InitFromPackedBuf(content)
    convolutions = []
    for operator in model.subgraphs[0].operators:
        options = operator.builtinOptions
        is_depthwise = isinstance(options, schema.DepthwiseConv2DOptionsT)
        if is_depthwise or isinstance(options, schema.Conv2DOptionsT):
            kernel = dequantize_tensor(model, operator.inputs[1]).transpose(1, 2, 3, 0)
            bias = dequantize_tensor(model, operator.inputs[2])
            convolutions.append(ConvolutionWeights(kernel, bias, options.strideH, is_depthwise))
    if len(convolutions) < CONVOLUTION_COUNT:
        raise ValueError(
            f"Backbone {path} has {len(convolutions)} convolutions, expected {CONVOLUTION_COUNT}"
        )
    return convolutions[:CONVOLUTION_COUNT]
