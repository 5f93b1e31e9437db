// Runs a Cargo command on the server with the development database: `node dev/cargo.js test`.
import { spawnSync } from 'node:child_process'
import path from 'node:path'

import { DATABASE_URL, ensureDatabase } from './database'

async function runCargo([command, ...options]) {
  await ensureDatabase(DATABASE_URL)
  const { status, error } = spawnSync('cargo', [command, '--locked', ...options], {
    cwd: path.join(__dirname, '../server'),
    env: { ...process.env, DATABASE_URL },
    stdio: 'inherit'
  })
  if (error) throw error
  process.exitCode = status ?? 1
}

runCargo(process.argv.slice(2)).catch(error => {
  console.error(error.message)
  process.exitCode = 1
})
