import { spawnSync } from 'node:child_process'
import path from 'node:path'

const PROJECT_DIRECTORY = path.join(__dirname, '../..')

export const SCENE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/scenes')

/** Runs an npm script as a user does, and returns its { status, stdout, stderr }. */
export function runScript(name, ...scriptArguments) {
  return spawnSync('npm', ['run', '--silent', name, '--', ...scriptArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8'
  })
}
