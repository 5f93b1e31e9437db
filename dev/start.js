// Starts the browser preview, Metro and the API server. Ctrl-C stops all three.
import path from 'node:path'

import { concurrently } from 'concurrently'

import { DATABASE_URL, ensureDatabase } from './database'

const {
  PREVIEW_PORT = '5173',
  RCT_METRO_PORT = '8081',
  BIND_ADDRESS = '127.0.0.1:8080',
  STORAGE_DIRECTORY = path.join(__dirname, '.data/contributions')
} = process.env

const PREVIEW = {
  name: 'preview',
  command: 'vite --config dev/vite.config.mjs',
  url: `http://localhost:${PREVIEW_PORT}`
}
const METRO = {
  name: 'metro',
  command: 'react-native start --no-interactive',
  url: `http://localhost:${RCT_METRO_PORT}`
}
const SERVER = {
  name: 'server',
  command: 'cargo run --locked --manifest-path server/Cargo.toml',
  env: { DATABASE_URL, BIND_ADDRESS, STORAGE_DIRECTORY },
  url: `http://${BIND_ADDRESS}`
}

async function listCommands() {
  try {
    await ensureDatabase(DATABASE_URL)
    return [PREVIEW, METRO, SERVER]
  } catch (error) {
    console.warn(`${error.message} The app starts without the server; only uploads need it.\n`)
    return [PREVIEW, METRO]
  }
}

async function startProcesses() {
  const commands = await listCommands()
  for (const { name, url } of commands) console.log(`${name.padEnd(8)} ${url}`)
  await concurrently(commands, { cwd: path.join(__dirname, '..'), prefixColors: ['auto'] }).result
}

// concurrently has already printed each failed command's output and exit code.
startProcesses().catch(() => {
  process.exitCode = 1
})
