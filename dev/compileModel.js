import { loadAndCompile, Tensor } from '@litertjs/core'

/**
 * Compiles a model with uint8 inputs in the loaded LiteRT.js runtime, in Node or a browser. `run`
 * maps ArrayBuffers to ArrayBuffers, as on the phone.
 */
export async function compileModel(bytes) {
  const model = await loadAndCompile(bytes, { accelerator: 'wasm' })
  const inputShapes = model.getInputDetails().map(({ shape }) => Array.from(shape))

  async function run(buffers) {
    const inputs = buffers.map(
      (buffer, index) => new Tensor(new Uint8Array(buffer), inputShapes[index])
    )
    const outputs = await model.run(inputs)
    const outputBuffers = outputs.map(output => output.toTypedArray().slice().buffer)
    for (const tensor of [...inputs, ...outputs]) tensor.delete()
    return outputBuffers
  }

  return { inputShapes, run }
}
