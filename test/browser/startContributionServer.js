import { spawn } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { waitForOutput } from '../../dev/automation'
import { DATABASE_URL, ensureDatabase, replaceDatabaseName, runQuery } from '../../dev/database'

/** Builds and starts the Rust server on a free port, with its own database and directory. */
export async function startContributionServer() {
  const databaseName = `threeprong_test_${randomUUID().slice(0, 8)}`
  const databaseUrl = replaceDatabaseName(DATABASE_URL, databaseName)
  const storageDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'threeprong-server-'))
  await ensureDatabase(databaseUrl)

  const child = spawn('cargo', ['run', '--locked', '--quiet'], {
    cwd: path.join(__dirname, '../../server'),
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      BIND_ADDRESS: '127.0.0.1:0',
      STORAGE_DIRECTORY: storageDirectory
    },
    stdio: ['ignore', 'pipe', 'inherit']
  })
  const [, address] = await waitForOutput(child.stdout, /listening on http:\/\/(\S+)/)

  return {
    address,
    listRows: () => runQuery(databaseUrl, 'SELECT * FROM contributions'),
    readImage: sha256 => fs.readFileSync(path.join(storageDirectory, 'images', `${sha256}.jpg`)),
    async stop() {
      child.kill()
      await once(child, 'exit')
      await runQuery(
        replaceDatabaseName(DATABASE_URL, 'postgres'),
        `DROP DATABASE ${databaseName} WITH (FORCE)`
      )
      fs.rmSync(storageDirectory, { recursive: true })
    }
  }
}
