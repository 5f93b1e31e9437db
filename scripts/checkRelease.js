// Runs every step of a release build that needs no platform SDK, and checks its output in build/.
import { execFileSync } from 'node:child_process'
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import path from 'node:path'

import { uploadBaseUrl } from '../app.json'
import { validateUploadBaseUrl } from '../src/services/uploadBaseUrl'
import { findUnlinkedPackages, listNativePackages } from './release/autolinking'
import { findDevelopmentSources } from './release/bundleSources'

const ROOT = path.join(__dirname, '..')
const OUTPUT_DIRECTORY = path.join(ROOT, 'build/release')
const MODEL_ASSET_PATHS = {
  android: 'raw/assets_detector.tflite',
  ios: 'assets/assets/detector.tflite'
}
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe'
}

/** Runs the React Native CLI and returns its standard output. */
function runCli(command, options = {}) {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)])
  const cliPath = path.join(ROOT, 'node_modules/react-native/cli.js')
  return execFileSync(process.execPath, [cliPath, command, ...flags], {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: 'pipe'
  })
}

function assertEmpty(items, description) {
  if (items.length > 0) throw new Error(`${description}: ${items.join(', ')}`)
}

function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform)
  const bundlePath = path.join(directory, 'index.bundle')
  mkdirSync(directory, { recursive: true })
  runCli('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': directory,
    'max-workers': 2
  })

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'))
  assertEmpty(findDevelopmentSources(sources, ROOT), `The ${platform} bundle has development code`)

  const bundledModel = readFileSync(path.join(directory, MODEL_ASSET_PATHS[platform]))
  if (!bundledModel.equals(readFileSync(path.join(ROOT, 'assets/detector.tflite')))) {
    throw new Error(`The ${platform} bundle's model differs from assets/detector.tflite`)
  }

  const hermesc = path.join(
    ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_PATHS[process.platform]
  )
  execFileSync(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath])
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(1)
  console.log(`${platform}: ${sources.length} modules, ${megabytes} MB of Hermes bytecode`)
}

function checkAutolinking() {
  const packageNames = listNativePackages(ROOT)
  assertEmpty(findUnlinkedPackages(packageNames, JSON.parse(runCli('config'))), 'Not autolinked')
  console.log(`autolinking: ${packageNames.length} native packages on both platforms`)
}

function checkCodegen() {
  runCli('codegen', { platform: 'all', outputPath: path.join(OUTPUT_DIRECTORY, 'codegen') })
  console.log('codegen: generated for both platforms')
}

try {
  validateUploadBaseUrl(uploadBaseUrl, { isRelease: true })
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
  checkAutolinking()
  checkCodegen()
  checkBundle('android')
  checkBundle('ios')
} catch (error) {
  console.error(error.message)
  process.exitCode = 1
}
