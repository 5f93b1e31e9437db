import { getGlobalLiteRtPromise, loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core'

async function loadRuntime(wasmDirectory) {
  // Emscripten's options. The runtime logs every accelerator that it probes; keep only its errors.
  globalThis.Module = { printErr: line => /^(INFO|WARNING):/.test(line) || console.error(line) }
  // loadLiteRt always tries WebGPU, which is not used here, and prints a stack trace if it is absent.
  const { warn } = console
  console.warn = (message, ...details) =>
    String(message).includes('WebGPU') || warn(message, ...details)
  try {
    await loadLiteRt(wasmDirectory)
  } finally {
    console.warn = warn
  }
}

/**
 * Compiles a model with uint8 inputs with LiteRT.js, in Node or a browser. `run` maps
 * ArrayBuffers to ArrayBuffers, as on the phone.
 */
export async function compileModel(bytes, wasmDirectory) {
  await (getGlobalLiteRtPromise() ?? loadRuntime(wasmDirectory))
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
