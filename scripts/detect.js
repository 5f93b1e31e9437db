import fs from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { DEFAULT_THRESHOLD, loadDetector } from './detector/detector'
import { readImage } from './detector/images'

const USAGE = 'Usage: npm run --silent detect -- [--json] PATH...'
const IMAGE_EXTENSION = /\.(jpe?g|png|webp)$/i

function expandPath(inputPath) {
  if (!fs.statSync(inputPath, { throwIfNoEntry: false })?.isDirectory()) return [inputPath]
  return fs
    .readdirSync(inputPath, { recursive: true })
    .filter(name => IMAGE_EXTENSION.test(name))
    .sort()
    .map(name => path.join(inputPath, name))
}

function formatText({ file, score, boxes }) {
  return `${score.toFixed(2)}  ${boxes.length} ${boxes.length === 1 ? 'box  ' : 'boxes'}  ${file}`
}

async function main() {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true
  })
  if (positionals.length === 0) throw new Error(USAGE)
  const files = positionals.flatMap(expandPath)
  if (files.length === 0) throw new Error(`No JPEG, PNG or WebP file in ${positionals.join(', ')}`)

  const detector = await loadDetector()
  const formatResult = values.json ? JSON.stringify : formatText
  for (const file of files) {
    let image
    try {
      image = await readImage(file)
    } catch (error) {
      console.error(`Cannot read ${file}: ${error.message}`)
      process.exitCode = 1
      continue
    }
    const { score, boxes } = await detector.detectImage(image)
    const visibleBoxes = boxes.filter(box => box.score >= DEFAULT_THRESHOLD)
    console.log(formatResult({ file, score, boxes: visibleBoxes }))
  }
}

main().catch(error => {
  console.error(error.message)
  process.exitCode = 1
})
