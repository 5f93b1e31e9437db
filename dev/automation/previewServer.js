import { execFileSync, spawn } from 'node:child_process'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { stripVTControlCharacters } from 'node:util'

const ROOT_DIRECTORY = path.join(__dirname, '../..')
const VITE_PATH = path.join(ROOT_DIRECTORY, 'node_modules/.bin/vite')
const CONFIG_ARGUMENTS = ['--config', path.join(ROOT_DIRECTORY, 'dev/vite.config.mjs')]

const DEFAULT_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview')

export function buildPreview(buildDirectory = DEFAULT_BUILD_DIRECTORY) {
  const options = ['--outDir', buildDirectory, '--logLevel', 'error']
  execFileSync(VITE_PATH, ['build', ...CONFIG_ARGUMENTS, ...options], {
    stdio: 'inherit',
    env: { ...process.env, NODE_ENV: 'production' }
  })
}

/** Resolves to the first match of `pattern` in the lines of `stream`, and discards the rest. */
export async function waitForOutput(stream, pattern) {
  for await (const line of createInterface({ input: stream })) {
    const match = stripVTControlCharacters(line).match(pattern)
    if (match) {
      setImmediate(() => stream.resume())
      return match
    }
  }
  throw new Error(`The process ended without printing a line that matches ${pattern}`)
}

/** Serves a built preview on a free loopback port. `apiAddress` is the server's host and port. */
export async function servePreview({ buildDirectory = DEFAULT_BUILD_DIRECTORY, apiAddress } = {}) {
  const options = ['--outDir', buildDirectory, '--host', '127.0.0.1', '--port', '0']
  // Each instance has its own port, so several can run at once, which Vite refuses by default.
  const child = spawn(VITE_PATH, ['preview', ...CONFIG_ARGUMENTS, ...options, '--bypass-lock'], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, BIND_ADDRESS: apiAddress }
  })
  const [url] = await waitForOutput(child.stdout, /http:\/\/127\.0\.0\.1:\d+/)
  return { url, stop: () => child.kill() }
}
