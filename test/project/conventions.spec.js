import fs from 'node:fs'
import path from 'node:path'

import packageJson from '../../package.json'
import releaseNotes from '../../RELEASE-NOTES.json'
import { i18n } from '../../src/i18n'

const ROOT_DIRECTORY = path.join(__dirname, '../..')

function listFiles(directory) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .map(name => path.join(directory, name))
    .filter(name => /\.jsx?$/.test(name))
}

const readFile = name => fs.readFileSync(path.join(ROOT_DIRECTORY, name), 'utf8')
const appFiles = listFiles('src').filter(name => !name.includes('.spec.'))

test('no project file has a web variant that a bundler could swap in', () => {
  expect([...appFiles, ...listFiles('dev')].filter(name => name.includes('.web.'))).toEqual([])
})

test('the app never tests for the web platform', () => {
  expect(appFiles.filter(name => /'web'|\bweb:/.test(readFile(name)))).toEqual([])
})

test('every literal translation key in the app exists', () => {
  const keys = appFiles.flatMap(name =>
    [...readFile(name).matchAll(/\bt\(\s*'([\w.-]+)'/g)].map(match => match[1])
  )

  expect(keys.length).toBeGreaterThan(100)
  expect(keys.filter(key => !i18n.exists(key, { count: 1 }))).toEqual([])
})

test('every dependency is pinned to an exact version', () => {
  const versions = Object.values({ ...packageJson.dependencies, ...packageJson.devDependencies })

  expect(versions.filter(version => !/^\d+\.\d+\.\d+$/.test(version))).toEqual([])
})

test('the release notes start with the current version', () => {
  expect(Object.keys(releaseNotes)[0]).toBe(packageJson.version)
})
